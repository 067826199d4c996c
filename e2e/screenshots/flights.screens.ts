import type { Page } from "@playwright/test";

import {
  captureScreen,
  createPlan,
  expect,
  getSeededAccount,
  goOffline,
  openApp,
  pullRecords,
  test,
  updateRecord,
  upgradeToPro,
} from "../support";
import { overrideCapabilities } from "../support/capabilities";
import { createFlight, getVisibleText } from "../support/flights";

const GATE = { gate: "A12", terminal: "A" };
const TICKET = { confirmationCode: "GH4T9Z", seat: "14A" };

const LONG_TITLE = "Boston to Chicago for the regional sales kickoff with the whole Northeast team";

/** Captures Plan Detail once it shows `text`, then the lock screen and the timeline row. */
async function captureFlight(
  page: Page,
  trip: { id: string },
  state: string,
  text: string | RegExp,
) {
  const detailUrl = page.url();
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `flight-${state}`, { narrow: true });
  await page.evaluate(() => dispatchEvent(new Event("showLockScreen")));
  await page.screenshot({ path: `screenshots/live-activity-${state}.png` });
  await page.getByRole("dialog", { name: "Lock screen" }).click();

  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByRole("button", { name: /^\w+ to \w+, / }).first()).toBeVisible();
  await captureScreen(page, `flight-row-${state}`, { narrow: true });
  await page.goto(detailUrl);
}

test("delayed flight with a plan at risk", async ({ page }) => {
  const account = await getSeededAccount("pro");
  const { plans } = await pullRecords(account);
  const flight = plans.find(({ title }) => title === "Boston to Lisbon");
  await openApp(page, account, `/plans/${flight.id}`);
  await captureFlight(page, { id: flight.tripId }, "delayed", "This puts your car pickup at risk");
});

test("flight before takeoff", async ({ page, account }) => {
  const flight = await createFlight(await upgradeToPro(account), { departsIn: 40, fields: TICKET });
  await openApp(page, account, flight.url);
  await captureFlight(page, flight.trip, "scheduled", "of similar flights ran late");
  await flight.sendMessage("scheduled", { dep: { ...GATE, gate: "A5" } });
  await captureFlight(page, flight.trip, "on-time", "Terminal A · Gate A5");
  await flight.sendMessage("scheduled", { dep: GATE });
  await captureFlight(page, flight.trip, "gate-changed", /Gate was A5/);
  await flight.sendMessage("boarding");
  await captureFlight(page, flight.trip, "boarding", "Boarding now");
});

test("flight in the air and diverted", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: -120, fields: TICKET });
  await flight.sendMessage("departed", {
    delayMinutes: 20,
    dep: GATE,
    arr: { gate: "M4", terminal: "5" },
  });
  await openApp(page, account, flight.url);
  await captureFlight(page, flight.trip, "in-flight", /^In flight/);
  await flight.sendMessage("diverted", { delayMinutes: 20, arr: { iata: "DTW" } });
  await captureFlight(page, flight.trip, "diverted", "Diverted to Detroit");
});

test("flight landed and connecting", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: -170, fields: TICKET });
  await flight.sendMessage("landed", {
    delayMinutes: -8,
    dep: GATE,
    arr: { gate: "M4", terminal: "5" },
  });
  await openApp(page, account, flight.url);
  await captureFlight(page, flight.trip, "landed", /^Landed at/);
  const nextLeg = await createFlight(account, {
    trip: flight.trip,
    from: "ORD",
    to: "DEN",
    departsIn: 250,
  });
  await nextLeg.sendMessage("scheduled", { dep: { gate: "M17" } });
  await flight.sendMessage("landed", { delayMinutes: -8 });
  await captureFlight(page, flight.trip, "connecting", "Next: Chicago to Denver");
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
  await captureFlight(page, flight.trip, "cancelled", /You may be entitled to €600/);
});

test("stale flight", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: 20, fields: TICKET });
  await flight.sendMessage("boarding", { dep: GATE });
  await page.clock.install();
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, "Boarding now")).toBeVisible();
  await goOffline(page);
  await page.clock.fastForward("01:00:00");
  await captureFlight(page, flight.trip, "stale", /Times may have changed/);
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

test("cancelled booking with a long title", async ({ page, account }) => {
  const flight = await createFlight(account, { fields: { ...TICKET, title: LONG_TITLE } });
  await updateRecord(account, "plans", flight.planId, { status: "cancelled" });
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, "Booking cancelled")).toBeVisible();
  await captureScreen(page, "flight-booking-cancelled", { narrow: true });
});

test("flight tracking unavailable", async ({ page, account }) => {
  await overrideCapabilities(page, { flightTracking: false });
  const flight = await createFlight(account, { departsIn: 20_000, fields: TICKET });
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, /^Live status isn’t available/)).toBeVisible();
  await captureScreen(page, "flight-unavailable");
});
