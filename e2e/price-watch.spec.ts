import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  addCompanion,
  bookFlight,
  bookHotel,
  callApi,
  expect,
  getDay,
  goOffline,
  goOnline,
  openApp,
  pullRecords,
  quotePrice,
  test,
  type TestAccount,
  updateRecord,
  upgradeToPro,
} from "./support";

const HOUR_SECONDS = 3600;

function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_SECONDS * 1000).toISOString();
}

async function listPushTitles(pushId: string): Promise<string[]> {
  const pushes = await callApi<{ title: string }[]>(`GET /dev/pushes?pushId=${pushId}`);
  return pushes.map((push) => push.title);
}

/** Signs in a second device of `account`, which has no app running, and returns its push id. */
async function registerIdleDevice({ email, password }: TestAccount): Promise<string> {
  const session = await callApi<{ token: string }>("POST /auth/sign-in", {
    body: { email, password },
  });
  const pushId = randomUUID();
  await callApi("PUT /push/registration", { account: session, body: { pushId } });
  return pushId;
}

function listScheduledNotifications(page: Page): Promise<object[]> {
  return page.evaluate(() =>
    Object.values(JSON.parse(localStorage.getItem("scheduledNotifications") ?? "{}")),
  );
}

test("check 4: a free traveler sees an upgrade prompt, not prices", async ({ page, account }) => {
  const flight = await bookFlight(account);
  await callApi(`PUT /dev/prices/${flight.id}`, { body: { price: "250" } });

  await openApp(page, account, `/plans/${flight.id}`);

  await expect(page.getByText("Get money back if the price drops")).toBeVisible();
  await expect(page.getByText("$250")).toHaveCount(0);
  await page.getByRole("button", { name: "Upgrade to Pro" }).click();
  await expect(page).toHaveURL(/paywall/);
});

test("check 5: a fare of 250 against 300 paid shows 50 and a route", async ({ page, account }) => {
  await upgradeToPro(account);
  const pushId = await registerIdleDevice(account);
  const flight = await bookFlight(account);
  await openApp(page, account, "/alerts");

  await quotePrice(account, flight, "250");

  await page.getByRole("button", { name: /Unread, Get \$50 as travel credit/ }).click();
  await expect(page.getByText("You can get back")).toBeVisible();
  await expect(page.getByText("as travel credit", { exact: true })).toBeVisible();
  await expect(page.getByText("Open your booking with Delta.")).toBeVisible();
  await expect.poll(() => listPushTitles(pushId)).toEqual(["Get $50 as travel credit"]);
});

test("check 6: a hotel at 198 against 200 paid gives no alert", async ({ page, account }) => {
  await upgradeToPro(account);
  const hotel = await bookHotel(account);
  await openApp(page, account, `/plans/${hotel.id}`);

  await quotePrice(account, hotel, "198");

  await expect(page.getByText("€2 less")).toBeVisible();
  expect((await pullRecords(account)).priceAlerts).toEqual([]);
});

test("check 7: the reminder arrives 48 hours before the deadline", async ({ page, account }) => {
  await upgradeToPro(account);
  const pushId = await registerIdleDevice(account);
  await bookHotel(account, { freeCancelUntil: getInstantInHours(50) });
  await openApp(page, account, "/alerts");

  await callApi("POST /dev/clock/advance", { body: { seconds: 2 * HOUR_SECONDS } });

  await expect(page.getByText("Free cancellation ends soon")).toBeVisible();
  await expect.poll(() => listPushTitles(pushId)).toEqual(["Free cancellation ends soon"]);
});

test("a phone that scheduled the reminder itself gets no push for it", async ({
  page,
  account,
}) => {
  await upgradeToPro(account);
  const idlePushId = await registerIdleDevice(account);
  const freeCancelUntil = getInstantInHours(50);
  await bookHotel(account, { freeCancelUntil });
  const responses = Promise.all([
    page.waitForResponse("**/reminders/local"),
    page.waitForResponse("**/push/registration"),
  ]);
  await openApp(page, account, "/alerts");
  await responses;

  await callApi("POST /dev/clock/advance", { body: { seconds: 2 * HOUR_SECONDS } });

  await expect.poll(() => listPushTitles(idlePushId)).toHaveLength(1);
  expect(await listPushTitles(await page.evaluate(() => localStorage.pushId))).toEqual([]);
  const triggerAt = new Date(Date.parse(freeCancelUntil) - 48 * HOUR_SECONDS * 1000).toISOString();
  expect(await listScheduledNotifications(page)).toMatchObject([{ triggerAt }]);
});

test("an offline claim and its credit sync after the alert expired", async ({ page, account }) => {
  await upgradeToPro(account);
  const flight = await bookFlight(account);
  await quotePrice(account, flight, "250");
  await openApp(page, account, `/plans/${flight.id}`);
  await page.getByRole("button", { name: "See how to get $50 back" }).click();
  await goOffline(page);

  await page.getByRole("button", { name: "Mark as claimed" }).click();
  await page.getByLabel("Amount you got back (USD)").fill("48,50");
  await page.getByLabel("Credit code").fill("0062345");
  await page.getByLabel("Expires", { exact: true }).fill(getDay(300));
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("You got back", { exact: true })).toBeVisible();
  await quotePrice(account, flight, "300");
  await goOnline(page);

  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({
      priceAlerts: [{ status: "claimed", claimedAmount: "48.50" }],
      travelCredits: [{ airlineName: "Delta", code: "0062345", expiresOn: getDay(300) }],
    });
});

test("a double booking is shown until one is cancelled", async ({ page, account }) => {
  await upgradeToPro(account);
  const firstHotel = await bookHotel(account);
  const secondHotel = await bookHotel(account, { pricePaid: "170" });
  await openApp(page, account, `/plans/${secondHotel.id}`);
  await expect(page.getByText(/Cancel the first booking by/)).toBeVisible();

  await updateRecord(account, "plans", firstHotel.id, { status: "cancelled" });

  await expect(page.getByText("You have two bookings")).toHaveCount(0);
});

test("a companion sees no price watch on another member's booking", async ({ page, account }) => {
  await upgradeToPro(account);
  const flight = await bookFlight(account);
  const companion = await addCompanion(account, { id: flight.tripId });
  await quotePrice(account, flight, "250");

  await openApp(page, companion, `/plans/${flight.id}`);

  await expect(page.getByText("GH4T9Z")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Price watch" })).toHaveCount(0);
});
