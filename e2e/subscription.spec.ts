import type { Page } from "@playwright/test";

import {
  callApi,
  expect,
  expireSubscription,
  openApp,
  pullRecords,
  test,
  type TestAccount,
  upgradeToPro,
} from "./support";

const getSubscribeButton = (page: Page) => page.getByRole("button", { name: /^Subscribe for/ });
const getProHeading = (page: Page) => page.getByRole("heading", { name: /You’re on Pro/ });

function setOutcome(account: TestAccount, outcome: "refused" | "cancelled") {
  return callApi("POST /dev/billing/outcome", { account, body: { outcome } });
}

test("a monthly purchase makes the account pro", async ({ page, account }) => {
  await openApp(page, account, "/settings/subscription");

  await page.getByRole("button", { name: "Upgrade to Pro" }).click();
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await page.getByRole("button", { name: "Subscribe for $4.99 a month" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText(/Monthly · Renews on/)).toBeVisible();
});

test("a refused purchase leaves the account free", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(402);
  await setOutcome(account, "refused");
  await openApp(page, account, "/paywall");

  await getSubscribeButton(page).click();

  await expect(page.getByText(/The store declined the payment/)).toBeVisible();
  expect((await pullRecords(account)).account?.tier).toBe("free");
});

test("a cancelled purchase shows no error", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(409);
  await setOutcome(account, "cancelled");
  await openApp(page, account, "/paywall");

  const storeResponse = page.waitForResponse((response) => response.status() === 409);
  await getSubscribeButton(page).click();
  await storeResponse;

  await expect(getSubscribeButton(page)).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("restoring an earlier purchase makes the account pro", async ({ page, account }) => {
  await callApi("POST /dev/billing/purchase", { account, body: { productId: "pro_yearly" } });
  await openApp(page, account, "/paywall");

  await page.getByRole("button", { name: "Restore purchase" }).click();

  await expect(getProHeading(page)).toBeVisible();
});

test("a purchase whose validation was lost completes at the next launch", async ({
  page,
  account,
}) => {
  await page.route("**/subscription/receipt", (route) => route.abort("internetdisconnected"));
  await openApp(page, account, "/paywall");
  await getSubscribeButton(page).click();
  await expect(page.getByText("Your purchase is saved")).toBeVisible();

  await page.unroute("**/subscription/receipt");
  await page.reload();

  await expect(getProHeading(page)).toBeVisible();
});

test("a cancellation in the store shows the end date", async ({ page, account }) => {
  await openApp(page, await upgradeToPro(account), "/settings/subscription");

  await callApi("POST /dev/billing/cancel-renewal", { account });

  await expect(page.getByText(/Yearly · Ends on/)).toBeVisible();
});

test("an expired subscription returns to free on the open screen", async ({ page, account }) => {
  await openApp(page, await upgradeToPro(account), "/settings/subscription");
  await expect(page.getByText(/Renews on/)).toBeVisible();

  await expireSubscription(account);

  await expect(page.getByText(/Pro has ended/)).toBeVisible();
});

test("the worker downgrades a subscription that did not renew", async ({ page, account }) => {
  await openApp(page, account, "/paywall");
  await page.getByRole("radio", { name: /Monthly/ }).click();
  await getSubscribeButton(page).click();
  await expect(getProHeading(page)).toBeVisible();

  await callApi("POST /dev/clock/advance", { body: { seconds: 31 * 24 * 3600 } });

  await expect(getSubscribeButton(page)).toBeVisible();
});
