import type { Page } from "@playwright/test";

import type { PullResponse } from "@/libs/api/generated";

import {
  buildHotelEmail,
  captureScreen,
  createPlan,
  createTrip,
  expect,
  forwardEmail,
  openApp,
  test,
} from "../support";

/** Overwrites `fields` of every inbound email in the responses to a pull. */
async function overrideInboundEmails(page: Page, fields: object): Promise<void> {
  await page.route("**/sync/pull", async (route) => {
    const response = await route.fetch();
    const body: PullResponse = await response.json();
    const inboundEmails = body.inboundEmails.map((email) => ({ ...email, ...fields }));
    await route.fulfill({ response, json: { ...body, inboundEmails } });
  });
}

test("import inbox during the first sync", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(503);
  let releaseResponse = () => {};
  const responseReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route("**/sync/pull", async (route) => {
    await responseReleased;
    await route.fulfill({ status: 503, json: {} });
  });
  await openApp(page, account, "/imports");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "imports-loading");
  releaseResponse();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "imports-error");
});

test("queued import", async ({ page, account }) => {
  await forwardEmail(account, buildHotelEmail());
  await overrideInboundEmails(page, { parseStatus: "queued", outcome: null, planIds: [] });
  await openApp(page, account, "/imports");
  const importCard = page.getByRole("button", { name: /Reading/ });
  await expect(importCard).toBeVisible();
  await captureScreen(page, "imports-reading");
  await importCard.click();
  await expect(page.getByText("This usually takes a few seconds.")).toBeVisible();
  await captureScreen(page, "import-reading");
});

test("retried and rejected edit", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(503);
  consoleGuard.allowStatus(404);
  const plan = await createPlan(account, await createTrip(account));
  let failure = { status: 503, json: {} };
  await page.route("**/sync/mutations", (route) => route.fulfill(failure));
  await openApp(page, account, `/plans/${plan.id}`);
  await expect(page.getByRole("heading", { name: plan.title })).toBeVisible();
  await page.goto(`/sheets/move-to-day?planId=${plan.id}`);
  await page.getByRole("radio").nth(2).click();
  await page.getByRole("button", { name: "Move", exact: true }).click();
  await expect(page.getByText("Saved here. We’ll keep trying.")).toBeVisible();
  await captureScreen(page, "sync-retry", { narrow: true });

  failure = { status: 404, json: { code: "plan_not_found" } };
  await page.reload();
  await expect(page.getByText(/^Couldn’t save your changes/)).toBeVisible();
  await captureScreen(page, "sync-rejected", { narrow: true });
});

test("screen that throws", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowMessage(/^TypeError.*\n.*getImportTitle/);
  await forwardEmail(account, buildHotelEmail());
  // A null subject violates the API's schema, so the inbox throws while it renders.
  await overrideInboundEmails(page, { subject: null });
  await openApp(page, account, "/imports");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "error-recovery");
});

test("unknown link", async ({ page, account }) => {
  await openApp(page, account, "/unknown");
  await expect(page.getByText("This link doesn’t work")).toBeVisible();
  await captureScreen(page, "not-found");
});
