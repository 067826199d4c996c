import { expect } from "@playwright/test";

import type { PlanRecord } from "@/libs/api/generated";

import type { TestAccount } from "./accounts";
import { callApi } from "./api";
import { getDay } from "./dates";
import { createPlan, createTrip, pullRecords } from "./records";

/** A Delta main-cabin flight for USD 300. */
export async function bookFlight(account: TestAccount, fields: Partial<PlanRecord> = {}) {
  const trip = await createTrip(account, { name: "Chicago" });
  return createPlan(account, trip, {
    type: "flight",
    title: "Boston to Chicago",
    startTime: "08:15",
    carrierCode: "DL",
    flightNumber: "2354",
    depAirport: "BOS",
    arrAirport: "ORD",
    fareClass: "Main Cabin",
    confirmationCode: "GH4T9Z",
    pricePaid: "300",
    currency: "USD",
    ...fields,
  });
}

/** A refundable stay for EUR 200. */
export async function bookHotel(account: TestAccount, fields: Partial<PlanRecord> = {}) {
  return createPlan(account, await createTrip(account), {
    type: "hotel",
    title: "Casa do Miradouro",
    propertyName: "Casa do Miradouro",
    provider: "Booking.com",
    startTime: "15:00",
    endDate: getDay(34),
    refundable: true,
    freeCancelUntil: `${getDay(28)}T23:00:00Z`,
    pricePaid: "200",
    currency: "EUR",
    ...fields,
  });
}

/** Scripts the feed, and waits until the worker has recorded `price`; null is not on sale. */
export async function quotePrice(account: TestAccount, plan: { id: string }, price: string | null) {
  async function findWatch() {
    return (await pullRecords(account)).priceWatches.find(({ planId }) => planId === plan.id);
  }
  // The first check could otherwise finish later and overwrite the scripted price.
  await expect.poll(async () => (await findWatch())?.checkedAt).toBeDefined();
  await callApi(`PUT /dev/prices/${plan.id}`, { body: { price } });
  await expect.poll(async () => Number((await findWatch())?.currentPrice ?? 0)).toBe(Number(price));
}
