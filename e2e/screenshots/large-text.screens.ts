import type { Page } from "@playwright/test";

import {
  captureScreen,
  createPlan,
  createTrip,
  expect,
  getSeededAccount,
  openApp,
  pullRecords,
  test,
} from "../support";

const TALL_HEIGHT = 1700;

test.beforeEach(({ page }) =>
  page.addInitScript(() => Object.assign(globalThis, { WAYLARK_FONT_SCALE: 2 })),
);

async function captureRoute(page: Page, name: string, url: string, height?: number) {
  await page.goto(url);
  await expect(page.getByRole("button").first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
  await captureScreen(page, `large-text-${name}`, { height });
}

test("signed-out screens at 200% text size", async ({ page }) => {
  await captureRoute(page, "welcome", "/welcome");
  await captureRoute(page, "sign-up", "/sign-up");
});

test("trips and plans at 200% text size", async ({ page }) => {
  const account = await getSeededAccount("pro");
  const { plans } = await pullRecords(account);
  const flight = plans.find(({ title }) => title === "Boston to Lisbon");
  const hotel = plans.find(({ title }) => title === "The Langham");
  await openApp(page, account);

  await captureRoute(page, "trips", "/", TALL_HEIGHT);
  await captureRoute(page, "timeline", `/trips/${flight?.tripId}`, TALL_HEIGHT);
  await captureRoute(page, "flight", `/plans/${flight?.id}`, TALL_HEIGHT);
  await captureRoute(page, "hotel", `/plans/${hotel?.id}`, TALL_HEIGHT);
  await captureRoute(page, "plan-form", `/sheets/plan?tripId=${flight?.tripId}`, TALL_HEIGHT);
  await page.goto(`/sheets/share-trip?tripId=${flight?.tripId}`);
  await expect(page.getByLabel("Invite by email")).toBeVisible();
  await captureScreen(page, "large-text-share-trip");
  await captureRoute(page, "documents", `/trips/${flight?.tripId}/documents`);
});

test("trip settings and banners at 200% text size", async ({ page, account }) => {
  const trip = await createTrip(account);
  const plan = await createPlan(account, trip);
  await openApp(page, account);

  await captureRoute(page, "banner", "/");
  await captureRoute(page, "trip-settings", `/trips/${trip.id}/settings`);
  await captureRoute(page, "trip-form", `/sheets/trip?tripId=${trip.id}`);
  await captureRoute(page, "move-to-day", `/sheets/move-to-day?planId=${plan.id}`);
});

test("alerts and settings at 200% text size", async ({ page }) => {
  const account = await getSeededAccount("pro");
  const { priceAlerts } = await pullRecords(account);
  await openApp(page, account);

  await captureRoute(page, "alerts", "/alerts", TALL_HEIGHT);
  await captureRoute(page, "claim", `/claims/${priceAlerts[0]?.id}`, TALL_HEIGHT);
  await captureRoute(page, "settings", "/settings", TALL_HEIGHT);
  await captureRoute(page, "imports", "/imports");
});

test("the paywall at 200% text size", async ({ page }) => {
  await openApp(page, await getSeededAccount("free"));

  await captureRoute(page, "paywall", "/paywall", TALL_HEIGHT);
});
