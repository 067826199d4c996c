// The fields that the server derives, computed once on edit so that an unsent record is complete.
import type { Account } from "@/libs/api/generated";
import { derivePlanInstants, type PlanSchedule } from "@/libs/time/plan-instants";

import type { Collection, Fields } from "./collections";
import type { Executor } from "./database";
import { ACCOUNT_VALUE, readValue } from "./key-values";
import { findRecord } from "./records";

/** The schedule is one conflict group, so `fields` has either all of it or none of it. */
function hasSchedule(fields: Fields): fields is Fields & PlanSchedule {
  return typeof fields.date === "string" && typeof fields.timezone === "string";
}

export function deriveUpdatedFields(collection: Collection, fields: Fields): Fields {
  if (collection !== "plans") return {};
  const { reviewFields } = fields;
  return {
    ...(hasSchedule(fields) && derivePlanInstants(fields)),
    ...(reviewFields !== undefined && {
      needsReview: Array.isArray(reviewFields) && reviewFields.length > 0,
    }),
  };
}

export async function deriveCreatedFields(
  sql: Executor,
  collection: Collection,
  fields: Fields,
  now: Date,
): Promise<Fields> {
  const account = await readValue<Account>(sql, ACCOUNT_VALUE);
  if (!account) throw new Error(`cannot create a record in ${collection} without an account`);
  const timestamp = now.toISOString();

  switch (collection) {
    case "trips":
      return {
        ownerId: account.id,
        source: "manual",
        version: 0,
        members: [{ userId: account.id, displayName: account.displayName, email: account.email }],
        pendingInvites: [],
        updatedAt: timestamp,
      };
    case "plans":
      return {
        source: "manual",
        status: "confirmed",
        bookingId: fields.id,
        sortIndex: 0,
        reviewFields: [],
        needsReview: false,
        createdBy: account.id,
        updatedAt: timestamp,
        ...deriveUpdatedFields(collection, fields),
      };
    case "attachments": {
      const plan = await findRecord(sql, "plans", String(fields.planId));
      return { tripId: plan?.tripId, ownerId: account.id, createdAt: timestamp };
    }
    default:
      return { createdAt: timestamp };
  }
}
