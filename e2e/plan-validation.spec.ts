// One table of inputs, checked against both the form's zod schema and the real API.
import type { PlanChanges } from "@/libs/api/generated";
import { createPlanFormSchema } from "@/libs/plans/form-schema";
import { getPlanChanges, toFormValues, toPlanFields } from "@/libs/plans/form-values";
import { searchCurrencies } from "@/libs/reference/currencies";
import { searchTimezones } from "@/libs/reference/timezones";

import { createAccount, createRecord, createTrip, expect, pullRecords, test } from "./support";

const BASE_FIELDS = {
  type: "activity",
  title: "Tram 28",
  date: "2027-06-10",
  timezone: "Europe/Lisbon",
} as const;
const FLIGHT = { type: "flight", carrierCode: "TP", flightNumber: "217" } as const;
const WESTWARD = { timezone: "Asia/Tokyo", endTimezone: "America/Los_Angeles" };
const KYIV = { startTime: "09:00", timezone: "Europe/Kyiv" };

/** A case without `refusedField` is accepted. `formField` is given where its name differs. */
type Case = [name: string, fields: PlanChanges, refusedField?: string, formField?: string];

const CASES: Case[] = [
  ["an untimed plan", {}],
  ["a blank title", { title: "  " }, "title"],
  ["a title of 200 emoji", { title: "🧳".repeat(200) }],
  ["a title of 201 characters", { title: "a".repeat(201) }, "title"],
  ["200 characters inside spaces", { address: ` ${"a".repeat(200)} ` }],
  ["an address of 201 characters", { address: "a".repeat(201) }, "address"],
  ["notes of 5,000 characters", { notes: "a".repeat(5000) }],
  ["notes of 5,001 characters", { notes: "a".repeat(5001) }, "notes"],
  ["a NUL character", { seat: "14\0A" }, "seat"],
  ["empty and multiline text", { seat: "", address: "Rua das Flores 12\nLisboa" }],
  ["February 31", { date: "2027-02-31" }, "date"],
  ["the year 1969", { date: "1969-12-31" }, "date"],
  ["the year 2101", { endDate: "2101-01-01" }, "endDate"],
  ["25:99", { startTime: "25:99" }, "startTime"],
  ["24:00", { endTime: "24:00" }, "endTime"],
  ["Europe/Kyiv", KYIV],
  ["Europe/Kiev", { ...KYIV, timezone: "Europe/Kiev" }],
  ["Asia/Kathmandu", { ...KYIV, timezone: "Asia/Kathmandu" }],
  ["an unknown zone", { timezone: "Mars/Olympus" }, "timezone"],
  ["a lowercase zone", { endTimezone: "europe/lisbon" }, "endTimezone"],
  ["an end equal to the start", { startTime: "10:00", endTime: "10:00" }],
  ["an end before the start", { startTime: "10:00", endTime: "09:59" }, "endTime"],
  ["an end day before the start day", { endDate: "2027-06-09" }, "endDate"],
  ["an end time with no start time", { endTime: "11:00" }],
  ["an arrival earlier by the clock", { ...WESTWARD, startTime: "17:30", endTime: "09:25" }],
  [
    "an arrival on the previous day",
    { ...WESTWARD, startTime: "00:30", endDate: "2027-06-09", endTime: "18:40" },
  ],
  [
    "an arrival later by the clock but earlier in fact",
    { startTime: "10:00", endTime: "11:00", endTimezone: "Asia/Tokyo" },
    "endTime",
  ],
  ["a time that occurs twice", { date: "2027-10-31", startTime: "01:30", endTime: "01:45" }],
  [
    "a skipped start that moves past the end",
    { date: "2027-03-28", startTime: "01:30", endTime: "02:10" },
    "endTime",
  ],
  ["a trip of 731 days", { date: "2029-06-01" }],
  ["a trip of 732 days", { date: "2029-06-02" }, "trip_too_long", "date"],
  ["an end that makes 732 days", { endDate: "2029-06-02" }, "trip_too_long", "endDate"],
  ["a price of zero", { pricePaid: "0", currency: "EUR" }],
  ["the largest price", { pricePaid: "999999999999.99", currency: "IDR" }],
  ["a price of 10^12", { pricePaid: "1000000000000", currency: "IDR" }, "pricePaid"],
  ["three decimals in dinars", { pricePaid: "12.345", currency: "KWD" }],
  ["four decimals", { pricePaid: "12.3456", currency: "KWD" }, "pricePaid"],
  ["a negative price", { pricePaid: "-5", currency: "EUR" }, "pricePaid"],
  ["a price in words", { pricePaid: "ten", currency: "EUR" }, "pricePaid"],
  ["a price with no currency", { pricePaid: "10" }, "currency"],
  ["a currency with no price", { currency: "EUR" }],
  ["an unknown currency", { pricePaid: "10", currency: "ABC" }, "currency"],
  ["99 travelers", { travelerCount: 99 }],
  ["100 travelers", { travelerCount: 100 }, "travelerCount"],
  ["no travelers", { travelerCount: 0 }, "travelerCount"],
  ["half a traveler", { travelerCount: 1.5 }, "travelerCount"],
  ["a deadline with seconds", { freeCancelUntil: "2027-06-08T22:59:59Z" }],
  ["a deadline in a repeated hour", { freeCancelUntil: "2027-10-31T01:30:00Z" }],
  [
    "a deadline in 2101",
    { freeCancelUntil: "2101-06-08T12:00:00Z" },
    "freeCancelUntil",
    "freeCancelDate",
  ],
  ["a flight with only a title", { type: "flight", reviewFields: ["flightNumber"] }],
  ["an unknown airline", { ...FLIGHT, carrierCode: "ZZZ" }],
  ["an all-digit airline code", { ...FLIGHT, carrierCode: "12", flightNumber: "3A" }],
  ["an airline with no number", { type: "flight", carrierCode: "5J" }],
  ["a number with no airline", { type: "flight", flightNumber: "217" }],
  ["a four-letter airline code", { ...FLIGHT, carrierCode: "TAPP" }, "carrierCode", "flightCode"],
  [
    "a five-digit flight number",
    { ...FLIGHT, flightNumber: "12345" },
    "flightNumber",
    "flightCode",
  ],
  ["flight number zero", { ...FLIGHT, flightNumber: "000" }, "flightNumber", "flightCode"],
  ["an unknown airport", { ...FLIGHT, depAirport: "QQQ" }],
  ["a four-letter airport code", { ...FLIGHT, arrAirport: "LPPT" }, "arrAirport"],
  ["a hotel with no name or check-out", { type: "hotel", status: "cancelled" }],
  ["a field of another type", { type: "car", roomType: "Double", depAirport: "LIS" }],
];

let account;
test.beforeAll(async () => {
  account = await createAccount();
});

async function prepareCase(fields: PlanChanges) {
  const trip = await createTrip(account, { startDate: "2027-06-01", endDate: "2027-06-20" });
  return { trips: [trip], input: { ...BASE_FIELDS, tripId: trip.id, ...fields } };
}

function listRefusedFields(values, context): unknown[] {
  const { error } = createPlanFormSchema({ plans: [], ...context }).safeParse(values);
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

async function storePlan(fields: object) {
  const { id } = await createRecord(account, "plans", fields);
  return (await pullRecords(account)).plans.find((plan) => plan.id === id);
}

function expectUnchangedOnSave(initialPlan, trips) {
  const values = toFormValues(initialPlan);
  expect(listRefusedFields(values, { trips, initialPlan })).toEqual([]);
  expect(getPlanChanges(values, initialPlan)).toEqual({});
}

for (const [name, fields, refusedField, formField = refusedField] of CASES) {
  if (refusedField) {
    test(`form and server refuse ${name}`, async () => {
      const { trips, input } = await prepareCase(fields);

      expect(listRefusedFields(toFormValues(input), { trips })).toEqual([formField]);
      await expect(storePlan(input)).rejects.toThrow(new RegExp(`answered 422.*${refusedField}`));
    });
  } else {
    test(`form and server accept ${name}, and saving it again changes nothing`, async () => {
      const { trips, input } = await prepareCase(fields);
      const values = toFormValues(input);

      expect(listRefusedFields(values, { trips })).toEqual([]);
      await storePlan({ ...toPlanFields(values), tripId: input.tripId });
      expectUnchangedOnSave(await storePlan(input), trips);
    });
  }
}

test("a stored price with three decimals in dollars is not read as thousands", async () => {
  const { trips, input } = await prepareCase({ pricePaid: "1234.567", currency: "USD" });

  expectUnchangedOnSave(await storePlan(input), trips);
});

test("the server accepts every currency and time zone that the pickers offer", async () => {
  const { input } = await prepareCase({});
  const currencies = searchCurrencies("");
  const timezones = searchTimezones("", Infinity);
  expect(timezones.length).toBeGreaterThan(currencies.length);

  for (const [index, { id: timezone }] of timezones.entries()) {
    const currency = currencies[index % currencies.length].code;
    await createRecord(account, "plans", { ...input, timezone, currency });
  }
});
