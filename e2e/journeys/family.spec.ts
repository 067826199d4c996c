import { MINUTE_MS } from "@/libs/time/units";

import { callApi, expect, pressButton, pullRecords, quotePrice, test } from "../support";
import { chooseFile, createPdfFile, getDocumentRow } from "../support/documents";
import { getVisibleText } from "../support/flights";
import { getPlanRow } from "../support/timeline";
import { CAR_EMAIL, FLIGHT_EMAIL, HOTEL_EMAIL } from "./emails/family";
import { importEmails, JOURNEY_TIMEOUT_MS, openTab, openTrip, signUp } from "./steps";

test("a family round trip, from sign-up to a delay on the day", async ({ page }) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const account = await signUp(page, "Dana Whitfield");
  await importEmails(account, FLIGHT_EMAIL, HOTEL_EMAIL, CAR_EMAIL);
  const { plans } = await pullRecords(account);
  const flight = plans.find(({ depAirport }) => depAirport === "BOS");
  if (!flight) throw new Error("FLIGHT_EMAIL gave no plan with depAirport BOS");

  await test.step("three emails make one trip", async () => {
    await expect(getVisibleText(page, /5 plans$/)).toBeVisible();
    await openTrip(page, "Honolulu");
    await expect(getVisibleText(page, "1h 25m layover in Seattle")).toBeVisible();
    await page.mouse.wheel(0, 2000);
    await expect(getPlanRow(page, "Land in Boston")).toBeVisible();
    await page.mouse.wheel(0, -2000);
  });

  await test.step("a boarding pass is kept offline", async () => {
    await getPlanRow(page, "Boston to Seattle").click();
    await pressButton(page, "Add document");
    await chooseFile(page, createPdfFile());
    await expect(getDocumentRow(page, "Boarding pass", "Ready offline")).toBeVisible();
  });

  await test.step("after an upgrade, a price drop is claimed", async () => {
    await pressButton(page, "Upgrade to Pro");
    await pressButton(page, /^Subscribe for/);
    await pressButton(page, "Done");
    await quotePrice(account, flight, "2960");
    await pressButton(page, "See how to get $240 back");
    await expect(getVisibleText(page, "Round trip to Honolulu")).toBeVisible();
    await pressButton(page, "Mark as claimed");
    await pressButton(page, "Save");
    await expect
      .poll(async () => (await pullRecords(account)).travelCredits)
      .toMatchObject([{ airlineName: "Delta", amount: "240.00" }]);
    await expect(getVisibleText(page, "Add the expiry date")).toBeVisible();
  });

  await test.step("a delay on the day puts the connection at risk", async () => {
    const nowMs = Date.parse(flight.startsAt) - 120 * MINUTE_MS;
    const seconds = Math.round((nowMs - Date.now()) / 1000);
    await callApi("POST /dev/clock/advance", { body: { seconds } });
    await page.clock.install({ time: nowMs });
    await page.goto("/");

    const buildDelayedEnd = (iata: string, sched: string) => ({
      iata,
      sched,
      est: new Date(Date.parse(sched) + 70 * MINUTE_MS).toISOString(),
    });
    await callApi("POST /dev/flights/messages", {
      body: {
        flight: "DL318",
        date: flight.date,
        dep: { ...buildDelayedEnd("BOS", flight.startsAt), gate: "A14" },
        arr: buildDelayedEnd("SEA", flight.endsAt),
        status: "delayed",
      },
    });

    await expect(page.getByRole("button", { name: /^Next: .*Delayed 1h 10m/ })).toBeVisible();
    await openTab(page, "Alerts");
    await pressButton(page, /^Unread, Delayed 1h 10m/);
    await expect(getVisibleText(page, "This puts your connection at risk")).toBeVisible();
  });
});
