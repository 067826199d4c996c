import type { Page } from "@playwright/test";

import type { NewAssistantToken } from "@/libs/api/generated";

import {
  bookFlight,
  bookHotel,
  callApi,
  captureScreen,
  createRecord,
  expect,
  expireSubscription,
  getDay,
  getSeededAccount,
  goOffline,
  openApp,
  pullRecords,
  quotePrice,
  sendEmail,
  test,
  updateRecord,
  upgradeToPro,
} from "../support";
import { callTool } from "../support/assistants";
import { overrideCapabilities } from "../support/capabilities";

const LONG_TITLE =
  "Grand Hotel des Bains et du Casino de la Promenade des Anglais, Garden Pavilion";

async function captureText(page: Page, text: string, name: string, options = {}) {
  const element = page.getByText(text).last();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, name, options);
}

test("alerts and claims", async ({ page }) => {
  const account = await getSeededAccount("pro");
  const { priceAlerts } = await pullRecords(account);
  const findAlert = (title: string) => priceAlerts.find((alert) => alert.title === title);

  await openApp(page, account, "/alerts");
  await captureText(page, "Ready to claim", "alerts-populated", { narrow: true });
  await page.getByRole("radio", { name: /Savings/ }).click();
  await captureText(page, "You got $128 back", "alerts-savings");

  await page.goto(`/plans/${findAlert("Casa do Miradouro")?.planId}`);
  await captureText(page, "See how to get €48 back", "price-watch-saving", { narrow: true });
  await page.goto(`/claims/${findAlert("Casa Jacaranda")?.id}`);
  await captureText(page, "You got back", "claim-claimed");
  await page.goto(`/claims/${findAlert("Round trip to Chicago")?.id}`);
  await captureText(page, "You can get back", "claim-open", { narrow: true });
  await page.getByRole("button", { name: "Mark as claimed" }).click();
  await page.getByLabel("Amount you got back (USD)").fill("500");
  await page.getByRole("button", { name: "Save" }).click();
  await captureText(page, "more than the $300 you paid", "claim-form");
});

test("empty alerts and credits", async ({ page, account }) => {
  await page.addInitScript(() => localStorage.setItem("notificationPermission", "denied"));
  await openApp(page, account, "/alerts");
  await captureText(page, "No alerts yet", "alerts-empty");
  await page.goto("/credits");
  await captureText(page, "No travel credits", "credits-empty");

  for (const credit of [
    {
      airlineName: "Delta",
      amount: "126",
      usedAmount: "40",
      expiresOn: getDay(6),
      code: "0062345",
    },
    { airlineName: "Air Canada", amount: "74.50", currency: "CAD", expiresOn: getDay(200) },
    { airlineName: "Southwest", amount: "32", usedAmount: "32" },
  ]) {
    await createRecord(account, "travelCredits", { currency: "USD", ...credit });
  }
  await captureText(page, "Southwest", "credits-populated", { narrow: true });
  await page.getByRole("button", { name: /Delta/ }).click();
  await captureText(page, "Used so far", "credit-form");
  await page.goto("/sheets/credit");
  await page.getByRole("button", { name: "Save" }).click();
  await captureText(page, "New credit", "credit-form-error", { narrow: true });
  await page.goto("/sheets/credit?creditId=deleted");
  await captureText(page, "This credit was deleted", "credit-deleted");
  await page.goto("/claims/unsynced");
  await captureText(page, "This alert isn’t here yet", "claim-not-synced");
});

test("savings filter on the free tier", async ({ page, account }) => {
  await sendEmail({ from: "mia@work.example", to: account.forwardingAddress, text: "Unlisted." });
  await openApp(page, account, "/alerts");
  await page.getByRole("radio", { name: "Savings" }).click();
  await captureText(page, "See Waylark Pro", "alerts-free");
});

test("claim states", async ({ page, account }) => {
  await upgradeToPro(account);
  const terms = { provider: null, refundable: null, freeCancelUntil: null };
  const hotel = await bookHotel(account, { title: LONG_TITLE, ...terms });
  await quotePrice(account, hotel, "163.40");
  const [alert] = (await pullRecords(account)).priceAlerts;

  await openApp(page, account, `/claims/${alert?.id}`);
  await captureText(page, "You may get back up to", "claim-estimate", { narrow: true });
  await quotePrice(account, hotel, "200");
  await captureText(page, "This saving has expired", "claim-expired");
  await quotePrice(account, hotel, "163.40");
  await expect(page.getByText("How to claim it")).toBeVisible();
  await goOffline(page);
  await page.getByRole("button", { name: "Not worth it" }).click();
  await captureText(page, "Show the steps again", "claim-declined-offline");
});

test("replaced alert", async ({ page, account }) => {
  const hotel = await bookHotel(await upgradeToPro(account));
  await quotePrice(account, hotel, "170");
  const [alert] = (await pullRecords(account)).priceAlerts;
  await quotePrice(account, hotel, "120");
  await openApp(page, account, `/claims/${alert?.id}`);
  await captureText(page, "The price dropped further", "claim-replaced");
});

test("hotel suggested by an assistant", async ({ page, account }) => {
  const { secret } = await callApi<NewAssistantToken>("POST /assistant-tokens", {
    account: await upgradeToPro(account),
    body: { label: "Claude", canReadTrips: false },
  });
  const stay = { date: getDay(30), endDate: getDay(34), timezone: "Europe/Lisbon" };
  const price = { pricePaid: "200", currency: "EUR" };
  await callTool(secret, "create_trip", {
    trip: { name: "Lisbon", startDate: stay.date },
    plans: [{ type: "hotel", title: "Casa do Miradouro", ...stay, ...price }],
  });
  const [hotel] = (await pullRecords(account)).plans;
  await openApp(page, account, `/plans/${hotel?.id}`);
  await captureText(page, "Not booked yet?", "price-watch-suggestion");
});

test("price-watch card states", async ({ page, account }) => {
  const hotel = await bookHotel(account);
  const updateHotel = (fields: object) => updateRecord(account, "plans", hotel.id, fields);
  await callApi(`PUT /dev/prices/${hotel.id}`, { body: { failure: "down" } });
  await openApp(page, account, `/plans/${hotel.id}`);
  await captureText(page, "Upgrade to Pro", "price-watch-upgrade");

  await updateHotel({ pricePaid: null });
  await upgradeToPro(account);
  await captureText(page, "Add the price", "price-watch-no-price");
  await updateHotel({ pricePaid: "200" });
  await captureText(page, "Waiting for the first price", "price-watch-waiting");
  await callApi(`PUT /dev/prices/${hotel.id}`, { body: { price: null } });
  await captureText(page, "No matching price", "price-watch-no-match");
  await quotePrice(account, hotel, "200");
  await quotePrice(account, hotel, "214");
  const secondHotel = await bookHotel(account);
  await captureText(page, "You have two bookings", "price-watch-double-booking");
  await updateRecord(account, "plans", secondHotel.id, { status: "cancelled" });
  await expect(page.getByText("You have two bookings")).toHaveCount(0);
  await captureText(page, "€14 more", "price-watch-watching");

  const flight = await bookFlight(account, { carrierCode: "FR" });
  await quotePrice(account, flight, "240");
  await page.goto(`/plans/${flight.id}`);
  await captureText(page, "doesn’t pay back", "price-watch-nothing-recoverable");
  await page.goto(`/plans/${secondHotel.id}`);
  await captureText(page, "Price watch has ended", "price-watch-ended");
  await page.goto(`/plans/${hotel.id}`);
  await expireSubscription(account);
  await captureText(page, "Renew Pro", "price-watch-paused");
});

test("price watch unavailable", async ({ page, account }) => {
  await overrideCapabilities(page, { priceWatch: false });
  const hotel = await bookHotel(await upgradeToPro(account));
  await openApp(page, account, `/plans/${hotel.id}`);
  await captureText(page, "Price watch isn’t available", "price-watch-unavailable");
});
