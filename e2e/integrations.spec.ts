import type { Page } from "@playwright/test";

import {
  callApi,
  createAccount,
  createPlan,
  createTrip,
  expect,
  getDay,
  inviteToTrip,
  openApp,
  pullRecords,
  test,
  upgradeToPro,
  verifyEmail,
} from "./support";
import { callTool } from "./support/assistants";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function copyText(page: Page, buttonName: string): Promise<string> {
  await page.getByRole("button", { name: buttonName }).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test("the copied calendar link serves the plans until it is replaced", async ({
  page,
  account,
}) => {
  await createPlan(account, await createTrip(account), { title: "Ride tram 28" });
  await openApp(page, await upgradeToPro(account), "/settings/calendar");
  const firstUrl = await copyText(page, "Copy link");
  expect(await (await fetch(firstUrl)).text()).toContain("SUMMARY:Ride tram 28");

  await page.getByRole("button", { name: "Get a new link" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Get new link" }).click();
  await expect(page.getByText(/New link ready/)).toBeVisible();

  expect((await fetch(firstUrl)).status).toBe(404);
  expect((await fetch(await copyText(page, "Copy link"))).status).toBe(200);
});

test("a free account has an offer and an empty calendar", async ({ page, account }) => {
  await createPlan(account, await createTrip(account), { title: "Ride tram 28" });

  await openApp(page, account, "/settings/calendar");

  await expect(page.getByRole("button", { name: "Upgrade to Pro" })).toBeVisible();
  const feed = await (await fetch(account.calendarUrl)).text();
  expect(feed).toContain("BEGIN:VCALENDAR");
  expect(feed).not.toContain("VEVENT");
});

test("an assistant saves a trip, and is refused after revocation", async ({ page, account }) => {
  await openApp(page, account, "/settings/assistants");
  await page.getByRole("button", { name: "New connection" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Claude");
  await page.getByRole("button", { name: "Create", exact: true }).click();
  const secret = await copyText(page, "Copy token");

  await page.goto("/");
  await callTool(secret, "create_trip", { trip: { name: "Kyoto", startDate: getDay(30) } });
  await expect(page.getByText("Kyoto", { exact: true })).toBeVisible();

  await page.goto("/settings/assistants");
  await expect(page.getByText(/Last used/)).toBeVisible();
  await page.getByRole("button", { name: "Revoke Claude" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Revoke" }).click();
  await expect(page.getByText("Connection revoked")).toBeVisible();
  expect((await callTool(secret, "list_trips")).status).toBe(401);
});

test("a registered phone gets a push, and a tap opens its screen", async ({ page, account }) => {
  await verifyEmail(account);
  const owner = await createAccount({ displayName: "Mia Tanaka" });
  await verifyEmail(owner);
  const registration = page.waitForResponse("**/push/registration");
  await openApp(page, account, "/settings/notifications");
  const { pushId } = (await registration).request().postDataJSON();
  const listPushes = () => callApi<{ data: object }[]>(`GET /dev/pushes?pushId=${pushId}`);

  await inviteToTrip(owner, await createTrip(owner), account.email);
  await expect.poll(listPushes).toHaveLength(1);
  const [push] = await listPushes();
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent("notificationTap", { detail })),
    push?.data,
  );

  await expect(page.getByRole("heading", { name: "Trips", exact: true })).toBeVisible();
  await expect(page.getByText(/Mia Tanaka/)).toBeVisible();
});

test("notification toggles are saved to the account", async ({ page, account }) => {
  await openApp(page, account, "/settings/notifications");

  await page.getByRole("switch", { name: "Flight updates" }).click();
  await page.getByRole("switch", { name: "Price drops" }).click();

  await expect
    .poll(async () => (await pullRecords(account)).account?.mutedPushCategories)
    .toEqual(["flights", "savings"]);
});
