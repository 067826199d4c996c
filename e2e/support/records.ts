import { randomUUID } from "node:crypto";

import type { PlanRecord, PullResponse, TripRecord } from "@/libs/api/generated";

import type { TestAccount } from "./accounts";
import { callApi } from "./api";
import { getDay, TIMEZONE } from "./dates";

interface Change {
  collection: string;
  operation: "create" | "update";
  recordId: string;
  fields: object;
}

async function applyChange(account: TestAccount, change: Change): Promise<void> {
  const now = new Date().toISOString();
  await callApi("POST /sync/mutations", {
    account,
    body: { id: randomUUID(), editedAt: now, sentAt: now, change },
  });
}

export async function createRecord<Fields extends object>(
  account: TestAccount,
  collection: string,
  fields: Fields,
): Promise<Fields & { id: string }> {
  const recordId = randomUUID();
  await applyChange(account, { collection, operation: "create", recordId, fields });
  return { ...fields, id: recordId };
}

export function updateRecord(
  account: TestAccount,
  collection: string,
  recordId: string,
  fields: object,
): Promise<void> {
  return applyChange(account, { collection, operation: "update", recordId, fields });
}

export function createTrip(account: TestAccount, fields: Partial<TripRecord> = {}) {
  return createRecord(account, "trips", {
    name: "Lisbon",
    startDate: getDay(30),
    endDate: getDay(34),
    ...fields,
  });
}

/** Without `fields`, the plan is an untimed activity on the trip's first day. */
export function createPlan(
  account: TestAccount,
  trip: { id: string; startDate: string },
  fields: Partial<PlanRecord> = {},
) {
  return createRecord(account, "plans", {
    tripId: trip.id,
    type: "activity",
    title: "Ride tram 28",
    date: trip.startDate,
    timezone: TIMEZONE,
    ...fields,
  });
}

/** Returns everything that the server holds for the account, as a first sync would. */
export function pullRecords(account: TestAccount): Promise<PullResponse> {
  return callApi("POST /sync/pull", { account, body: { tripVersions: {}, userVersion: 0 } });
}
