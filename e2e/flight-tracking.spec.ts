import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import { callApi, expect, goOffline, openApp, test } from "./support";
import { createFlight, getVisibleText } from "./support/flights";

interface RecordedPush {
  pushId: string;
  title: string;
  data: { url?: string; liveActivity?: { "content-state": { props: string } } };
}

async function listPushes(pushId: string | null): Promise<RecordedPush[]> {
  const pushes = await callApi<RecordedPush[]>("GET /dev/pushes");
  return pushes.filter((push) => push.pushId === pushId);
}

const getGateChip = (page: Page, gate: string) => page.getByRole("img", { name: `Gate ${gate}` });

test("a gate change in the day-of window sends a push and shows the new gate", async ({
  page,
  account,
}) => {
  const pushId = `device-${randomUUID()}`;
  await page.addInitScript((value) => localStorage.setItem("pushId", value), pushId);
  const flight = await createFlight(account);
  await flight.sendMessage("scheduled", { dep: { gate: "A5" } });
  const registration = page.waitForResponse("**/push/registration");
  await openApp(page, account, flight.url);
  await registration;
  await expect(getGateChip(page, "A5")).toBeVisible();

  await flight.sendMessage("scheduled", { dep: { gate: "A12" } });

  await expect(getGateChip(page, "A12")).toBeVisible();
  await expect(getVisibleText(page, "Gate was A5")).toBeVisible();
  await expect
    .poll(async () => (await listPushes(pushId)).at(-1))
    .toMatchObject({ title: "Gate changed to A12", data: { url: flight.url } });
});

test("a delay updates the open timeline", async ({ page, account }) => {
  const flight = await createFlight(account);
  await openApp(page, account, `/trips/${flight.trip.id}`);
  await expect(getVisibleText(page, "Boston to Chicago")).toBeVisible();

  await flight.sendMessage("delayed", { delayMinutes: 45 });

  await expect(getVisibleText(page, "Delayed 45m")).toBeVisible();
});

test("a cancellation in the Alerts tab opens the flight with its refund notice", async ({
  page,
  account,
}) => {
  const flight = await createFlight(account);
  await openApp(page, account, "/alerts");
  await flight.sendMessage("cancelled");

  await page.getByRole("button", { name: /^Unread, Flight cancelled/ }).click();

  await expect(page.getByText("You may be entitled to a refund", { exact: true })).toBeVisible();
});

test("the countdown runs offline", async ({ page, account }) => {
  const flight = await createFlight(account, { departsIn: 100 });
  await page.clock.install();
  await openApp(page, account, flight.url);
  await expect(getVisibleText(page, /^Departs in 1h [34]\dm$/)).toBeVisible();
  await goOffline(page);

  await page.clock.fastForward("01:00:00");

  await expect(getVisibleText(page, /^Departs in [34]\dm$/)).toBeVisible();
});

test("the server updates the live activity that the app started", async ({ page, account }) => {
  const flight = await createFlight(account);
  const registration = page.waitForResponse("**/live-activity/activity-token");
  await openApp(page, account, flight.url);
  await registration;
  const token = await page.evaluate(() => localStorage.getItem("liveActivityToken"));

  await flight.sendMessage("scheduled", { dep: { gate: "A12" } });

  await expect
    .poll(async () => (await listPushes(token)).at(-1)?.data.liveActivity?.["content-state"].props)
    .toContain('"gate":"A12"');
});

test("the dev control replays a flight to its landing", async ({ page, account }) => {
  const flight = await createFlight(account);
  await openApp(page, account, flight.url);

  await callApi("POST /dev/flights/replay", {
    body: { flight: flight.designator, stepSeconds: 0.2 },
  });

  await expect(getVisibleText(page, /^Landed at/)).toBeVisible();
});
