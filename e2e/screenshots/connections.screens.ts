import type { NewAssistantToken } from "@/libs/api/generated";

import {
  callApi,
  captureScreen,
  expect,
  expireSubscription,
  goOffline,
  goOnline,
  openApp,
  test,
  upgradeToPro,
} from "../support";
import { callTool } from "../support/assistants";
import { overrideCapabilities } from "../support/capabilities";

test("paywall", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(402);
  const subscribeButton = page.getByRole("button", { name: /^Subscribe for/ });
  await openApp(page, account, "/paywall");
  await expect(subscribeButton).toBeVisible();
  await captureScreen(page, "paywall", { narrow: true });

  await callApi("POST /dev/billing/outcome", { account, body: { outcome: "refused" } });
  await subscribeButton.click();
  await expect(page.getByText(/declined/)).toBeVisible();
  await captureScreen(page, "paywall-refused");

  await goOffline(page);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "paywall-offline");
  await goOnline(page);
});

test("paywall after a purchase", async ({ page, account }) => {
  await page.route("**/subscription/receipt", (route) => route.abort("internetdisconnected"));
  await openApp(page, account, "/paywall");
  await page.getByRole("button", { name: /^Subscribe for/ }).click();
  await expect(page.getByText("Your purchase is saved")).toBeVisible();
  await captureScreen(page, "paywall-pending");

  await page.unroute("**/subscription/receipt");
  await page.getByRole("button", { name: "Try now" }).click();
  await expect(page.getByRole("button", { name: "Done" })).toBeVisible();
  await captureScreen(page, "paywall-pro");
});

test("paywall while the store is slow", async ({ page, account }) => {
  await page.route("**/dev/billing/products", () => {});
  await openApp(page, account, "/paywall");
  await expect(page.getByText("Waylark Pro")).toBeVisible();
  await captureScreen(page, "paywall-loading");
});

test("paywall while the store fails", async ({ page, account }) => {
  await page.route("**/dev/billing/products", (route) => route.abort("internetdisconnected"));
  await openApp(page, account, "/paywall");
  await expect(page.getByText(/Couldn’t load prices/)).toBeVisible();
  await captureScreen(page, "paywall-error");
});

test("paywall without billing", async ({ page, account }) => {
  await overrideCapabilities(page, { billing: false });
  await openApp(page, account, "/paywall");
  await expect(page.getByText(/isn’t available/)).toBeVisible();
  await captureScreen(page, "paywall-unavailable");
});

test("subscription", async ({ page, account }) => {
  await openApp(page, account, "/settings/subscription");
  await expect(page.getByText("Free", { exact: true })).toBeVisible();
  await captureScreen(page, "subscription-free");

  await upgradeToPro(account);
  await expect(page.getByText(/Renews on/)).toBeVisible();
  await captureScreen(page, "subscription-pro", { narrow: true });

  await callApi("POST /dev/billing/cancel-renewal", { account });
  await expect(page.getByText(/Ends on/)).toBeVisible();
  await captureScreen(page, "subscription-cancelled");

  await expireSubscription(account);
  await expect(page.getByText(/Pro has ended/)).toBeVisible();
  await captureScreen(page, "subscription-ended");
});

test("notifications", async ({ page, account }) => {
  await page.addInitScript(() => localStorage.setItem("notificationPermission", "denied"));
  await openApp(page, account, "/settings/notifications");
  await page.getByRole("switch", { name: "Shared trips" }).click();
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await captureScreen(page, "notifications-denied", { narrow: true });
});

test("notifications without push", async ({ page, account }) => {
  await page.addInitScript(() => localStorage.setItem("notificationPermission", "granted"));
  await overrideCapabilities(page, { push: false });
  await openApp(page, await upgradeToPro(account), "/settings/notifications");
  await expect(page.getByText(/Push alerts aren’t available/)).toBeVisible();
  await captureScreen(page, "notifications-unavailable");
});

test("notifications offline", async ({ page, account }) => {
  await page.addInitScript(() => localStorage.setItem("notificationPermission", "granted"));
  await openApp(page, account, "/settings/notifications");
  await goOffline(page);
  await expect(page.getByText(/to change these/)).toBeVisible();
  await captureScreen(page, "notifications-offline");
});

test("calendar", async ({ page, account }) => {
  await openApp(page, account, "/settings/calendar");
  await expect(page.getByRole("button", { name: "Upgrade to Pro" })).toBeVisible();
  await captureScreen(page, "calendar-free");

  await upgradeToPro(account);
  await expect(page.getByRole("button", { name: "Copy link" })).toBeVisible();
  await captureScreen(page, "calendar-pro", { narrow: true });

  await expireSubscription(account);
  await expect(page.getByText(/Your feed is empty/)).toBeVisible();
  await captureScreen(page, "calendar-ended");
});

test("new AI connection", async ({ page, account }) => {
  await openApp(page, account, "/settings/assistants");
  await expect(page.getByText("Plan with your assistant")).toBeVisible();
  await captureScreen(page, "assistants-empty");

  await page.getByRole("button", { name: "New connection" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Claude");
  await captureScreen(page, "assistants-new");

  await page.getByRole("button", { name: "Create", exact: true }).click();
  await page.getByRole("radio", { name: "Claude Code" }).click();
  await captureScreen(page, "assistants-token", { narrow: true });
});

test("AI connections offline", async ({ page, account }) => {
  await openApp(page, account, "/settings/assistants");
  await goOffline(page);
  await page.reload();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "assistants-offline");
});

test("AI connections that fail to load", async ({ page, account }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route("**/assistant-tokens", (route) =>
    failure.then(() => route.abort("internetdisconnected")),
  );
  await openApp(page, account, "/settings/assistants");
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await captureScreen(page, "assistants-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load your connections")).toBeVisible();
  await captureScreen(page, "assistants-error");
});

test("AI connections", async ({ page, account }) => {
  const createToken = (label: string, canReadTrips: boolean) =>
    callApi<NewAssistantToken>("POST /assistant-tokens", {
      account,
      body: { label, canReadTrips },
    });
  await createToken("The planning assistant on the shared family laptop in the kitchen", false);
  await callTool((await createToken("Claude", true)).secret, "list_trips");

  await openApp(page, account, "/settings/assistants");
  await expect(page.getByText(/Last used/)).toBeVisible();
  await captureScreen(page, "assistants-connected", { narrow: true });
});
