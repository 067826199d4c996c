import type { Page } from "@playwright/test";

import {
  captureScreen,
  createPlan,
  expect,
  getSeededAccount,
  goOffline,
  openApp,
  test,
  upgradeToPro,
} from "../support";
import { createFlight, getVisibleText } from "../support/flights";

const GATE = { gate: "A12", terminal: "A" };
const TICKET = { confirmationCode: "GH4T9Z", seat: "14A" };

/** Captures Plan Detail once it shows `text`, then the lock screen. */
async function captureFlight(page: Page, state: string, text: string | RegExp, narrow = false) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `flight-${state}`, { narrow });
  await page.evaluate(() => dispatchEvent(new Event("showLockScreen")));
  await page.screenshot({ path: `screenshots/live-activity-${state}.png` });
  await page.getByRole("dialog", { name: "Lock screen" }).click();
}

test("delayed flight with a plan at risk", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"), "/alerts");
  await page.getByRole("button", { name: /Gate changed to E11/ }).click();
  await captureFlight(page, "delayed", "This puts your car pickup at risk", true);
});

test("flight before takeoff", async ({ page, account }) => {
  const flight = await createFlight(await upgradeToPro(account), { fields: TICKET });
  await openApp(page, account, flight.url);
  await captureFlight(page, "scheduled", "of similar flights landed late", true);
  await flight.sendMessage("scheduled", { dep: { ...GATE, gate: "A5" } });
  await captureFlight(page, "on-time", "Terminal A · Gate A5");
  await flight.sendMessage("scheduled", { dep: GATE });
  await captureFlight(page, "gate-changed", /Gate was A5/);
  await flight.sendMessage("boarding");
  await captureFlight(page, "boarding", "Boarding now");
});

test("flight in the air and diverted", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: -120, fields: TICKET });
  await flight.sendMessage("departed", {
    delayMinutes: 20,
    dep: GATE,
    arr: { gate: "M4", terminal: "5" },
  });
  await openApp(page, account, flight.url);
  await captureFlight(page, "in-flight", /^In flight/);
  await flight.sendMessage("diverted", { arr: { iata: "DTW" } });
  await captureFlight(page, "diverted", "Diverted to Detroit");
});

test("flight landed and connecting", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: -170, fields: TICKET });
  await flight.sendMessage("landed", {
    delayMinutes: -8,
    dep: GATE,
    arr: { gate: "M4", terminal: "5" },
  });
  await openApp(page, account, flight.url);
  await captureFlight(page, "landed", /^Landed at/);
  const nextLeg = await createFlight(account, {
    trip: flight.trip,
    from: "ORD",
    to: "DEN",
    departsIn: 250,
  });
  await nextLeg.sendMessage("scheduled", { dep: { gate: "M17" } });
  await flight.sendMessage("landed", { delayMinutes: -8 });
  await captureFlight(page, "connecting", "Next: Chicago to Denver");
});

test("cancelled flight with refund notices", async ({ page, account }) => {
  const flight = await createFlight(account, {
    from: "LIS",
    to: "BOS",
    durationMinutes: 460,
    fields: TICKET,
  });
  const dinnerTime = flight.arrival.clone().add(3, "hours");
  await createPlan(account, flight.trip, {
    type: "restaurant",
    title: "Dinner at Neptune",
    date: dinnerTime.format("YYYY-MM-DD"),
    startTime: dinnerTime.format("HH:mm"),
  });
  await flight.sendMessage("cancelled");
  await openApp(page, account, flight.url);
  await captureFlight(page, "cancelled", /You may be entitled to €600/, true);
});

test("stale flight", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: 20, fields: TICKET });
  await flight.sendMessage("boarding", { dep: GATE });
  await page.clock.install();
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, "Boarding now")).toBeVisible();
  await goOffline(page);
  await page.clock.fastForward("01:00:00");
  await captureFlight(page, "stale", /Times may have changed/);
});

test("flight before the free window, and outside the prediction's data", async ({
  page,
  account,
}) => {
  const flight = await createFlight(account, {
    to: "LIS",
    departsIn: 20_000,
    durationMinutes: 390,
  });
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, "Live status starts 24 hours before departure.")).toBeVisible();
  await captureScreen(page, "flight-free");
  await upgradeToPro(account);
  await expect(getVisibleText(page, "Not enough data")).toBeVisible();
  await captureScreen(page, "flight-no-prediction");
});
