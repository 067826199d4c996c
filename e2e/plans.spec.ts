import type { Page } from "@playwright/test";

import {
  createPlan,
  createTrip,
  expect,
  goOffline,
  goOnline,
  openApp,
  pullRecords,
  test,
  type TestAccount,
} from "./support";
import { fillFields, pickFirstMatch } from "./support/plan-form";

const TRIP_DATES = { startDate: "2031-03-10", endDate: "2031-03-20" };

async function openNewPlanForm(page: Page, account: TestAccount, typeLabel: string) {
  const trip = await createTrip(account, TRIP_DATES);
  await openApp(page, account, `/trips/${trip.id}`);
  await page.getByRole("button", { name: "Add plan" }).first().click();
  await page.getByRole("radio", { name: typeLabel }).click();
}

async function saveForm(page: Page) {
  await page.getByRole("button", { name: "Save", exact: true }).click();
}

async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole("button", { name: "Plan options" }).click();
  await page.getByRole("menuitem", { name }).click();
}

async function listPlans(account: TestAccount) {
  const { plans } = await pullRecords(account);
  return plans.sort((left, right) => left.startsAt.localeCompare(right.startsAt));
}

test("a flight across the date line is added offline", async ({ page, account }) => {
  await openNewPlanForm(page, account, "Flight");
  await goOffline(page);

  await fillFields(page, { "Flight number": " dl0166" });
  await expect(page.getByText(/^Delta/)).toBeVisible();
  await pickFirstMatch(page, "From", "narita");
  await pickFirstMatch(page, "To", "sea");
  await fillFields(page, {
    "Start date": "2031-03-10",
    "Start time": "17:30",
    "End time": "10:25",
    "Total paid": " 1 284,40 ",
  });
  await pickFirstMatch(page, "Currency", "euro");
  await expect(page.getByText("Takes 8h 55m")).toBeVisible();
  await saveForm(page);
  await expect(page.getByRole("button", { name: /^Tokyo to Seattle, / })).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => listPlans(account))
    .toMatchObject([
      {
        carrierCode: "DL",
        flightNumber: "166",
        startsAt: "2031-03-10T08:30:00Z",
        endsAt: "2031-03-10T17:25:00Z",
        pricePaid: "1284.40",
        currency: "EUR",
      },
    ]);
});

test("the way back joins the booking and leaves the total on the first leg", async ({
  page,
  account,
}) => {
  await openNewPlanForm(page, account, "Flight");
  await pickFirstMatch(page, "From", "BOS");
  await pickFirstMatch(page, "To", "LIS");
  await fillFields(page, { "Confirmation code": "K7Q2PL", "Total paid": "900" });
  await page.getByRole("switch", { name: "Add another leg next" }).click();
  await saveForm(page);

  await expect(page.getByRole("heading", { name: "New leg" })).toBeVisible();
  await pickFirstMatch(page, "To", "BOS");
  await fillFields(page, { "Start date": "2031-03-20" });
  await saveForm(page);

  await expect.poll(() => listPlans(account)).toHaveLength(2);
  const [outbound, inbound] = await listPlans(account);
  expect(outbound).toMatchObject({ title: "Boston to Lisbon", pricePaid: "900.00" });
  expect(inbound).toMatchObject({
    title: "Lisbon to Boston",
    bookingId: outbound.bookingId,
    confirmationCode: "K7Q2PL",
  });
  expect(inbound.pricePaid).toBeUndefined();
});

const TYPE_CASES = [
  {
    typeLabel: "Hotel",
    input: {
      "Hotel name": "Casa do Miradouro",
      "End date": "2031-03-14",
      Address: "Rua das Flores 12",
      "Free cancellation ends": "2031-03-08",
      "Cancellation deadline time": "18:00",
      Room: "Double",
      Rate: "Flexible",
    },
    expected: {
      type: "hotel",
      title: "Casa do Miradouro",
      propertyName: "Casa do Miradouro",
      endDate: "2031-03-14",
      freeCancelUntil: "2031-03-08T23:00:00Z",
    },
    visibleTexts: ["4 nights", "Rua das Flores 12", "Double", "Flexible", "6:00 PM hotel time"],
  },
  {
    typeLabel: "Car",
    input: {
      "Rental company": "Sixt",
      "Pickup location": "Faro Airport",
      "Return location": "Porto Campanhã",
      "Start time": "10:00",
      "End date": "2031-03-13",
      "Car class": "Compact",
      Phone: "+351 210 000 000",
    },
    expected: { type: "car", title: "Sixt, Faro Airport", dropoffLocation: "Porto Campanhã" },
    visibleTexts: ["3 days · Compact", "Porto Campanhã", "+351 210 000 000"],
  },
  {
    typeLabel: "Train",
    input: {
      From: "Rossio",
      To: "Sintra",
      "Start time": "09:11",
      "End time": "09:51",
      Operator: "CP",
      "Train number": "18213",
      Coach: "3",
      Seat: "41B",
    },
    expected: { type: "train", title: "Rossio to Sintra", coachNumber: "3", seat: "41B" },
    visibleTexts: ["CP · 18213", "40m", "41B", "Trains aren’t tracked live"],
  },
  {
    typeLabel: "Dining",
    input: { Restaurant: "Ramiro", "Start time": "20:00", Travelers: "4", Notes: "Ask for Inês" },
    expected: { type: "restaurant", title: "Ramiro", startTime: "20:00", travelerCount: 4 },
    visibleTexts: ["8:00 PM", "Ask for Inês"],
  },
  {
    typeLabel: "Activity",
    input: { Name: "<b>Tram</b> 28", "Booked with": "Carris" },
    expected: { type: "activity", title: "<b>Tram</b> 28", date: "2031-03-10", provider: "Carris" },
    visibleTexts: ["<b>Tram</b> 28", "Any time", "Carris", "Added by you"],
  },
];

for (const { typeLabel, input, expected, visibleTexts } of TYPE_CASES) {
  test(`a plan of type ${expected.type} is saved and shown`, async ({ page, account }) => {
    await openNewPlanForm(page, account, typeLabel);
    await page.getByRole("button", { name: "More details" }).click();

    await fillFields(page, input);
    await saveForm(page);

    await expect.poll(() => listPlans(account)).toMatchObject([expected]);
    const [plan] = await listPlans(account);
    await page.goto(`/plans/${plan.id}`);
    for (const text of visibleTexts) {
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    }
  });
}

test.describe("with the phone in Berlin", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("opening and saving a late Los Angeles flight changes nothing", async ({
    page,
    account,
  }) => {
    const plan = await createPlan(account, await createTrip(account, TRIP_DATES), {
      type: "flight",
      title: "Los Angeles to New York",
      depAirport: "LAX",
      arrAirport: "JFK",
      startTime: "23:30",
      timezone: "America/Los_Angeles",
      endDate: "2031-03-11",
      endTime: "07:55",
      endTimezone: "America/New_York",
      bookedAt: "2030-12-01T10:15:42Z",
    });
    const [storedPlan] = await listPlans(account);
    await openApp(page, account, `/plans/${plan.id}`);

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await chooseMenuItem(page, "Edit");
      await saveForm(page);
    }
    // Edits are sent in order, so this one arrives after anything that those saves queued.
    await chooseMenuItem(page, "Edit");
    await fillFields(page, { Seat: "14A" });
    await saveForm(page);

    await expect
      .poll(() => listPlans(account))
      .toEqual([{ ...storedPlan, seat: "14A", updatedAt: expect.any(String) }]);
  });
});

for (const timezoneId of ["Etc/GMT+8", "Pacific/Tongatapu"]) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("renaming an untimed plan keeps its day", async ({ page, account }) => {
      const plan = await createPlan(account, await createTrip(account, TRIP_DATES));
      await openApp(page, account, `/sheets/plan?planId=${plan.id}`);

      await fillFields(page, { Name: "Ride tram 12" });
      await saveForm(page);

      await expect
        .poll(() => listPlans(account))
        .toMatchObject([{ title: "Ride tram 12", date: "2031-03-10" }]);
    });
  });
}

test("a plan with no trip creates one and opens it", async ({ page, account }) => {
  await openApp(page, account, "/sheets/plan?type=activity");

  await fillFields(page, { "Trip name": "Porto", Name: "Cellar tour", "Start date": "2031-04-02" });
  await saveForm(page);

  await expect(page.getByRole("button", { name: /^Cellar tour, / })).toBeVisible();
  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({
      trips: [{ name: "Porto", startDate: "2031-04-02" }],
      plans: [{ title: "Cellar tour" }],
    });
});

test("a deleted plan comes back with Undo", async ({ page, account }) => {
  const trip = await createTrip(account);
  await createPlan(account, trip);
  await openApp(page, account, `/trips/${trip.id}`);
  await page.getByRole("button", { name: /^Ride tram 28, / }).click();
  await chooseMenuItem(page, "Delete");
  await expect.poll(() => listPlans(account)).toEqual([]);

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", { name: /^Ride tram 28, / })).toBeVisible();
  await expect.poll(() => listPlans(account)).toHaveLength(1);
});

test("tapping the confirmation code copies it", async ({ page, account }) => {
  const plan = await createPlan(account, await createTrip(account), { confirmationCode: "K7Q2PL" });
  await openApp(page, account, `/plans/${plan.id}`);

  await page.getByRole("button", { name: "Copy Confirmation, K7Q2PL" }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("K7Q2PL");
});
