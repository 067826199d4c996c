import type { Collection, Fields } from "./collections";

const SCHEDULE_FIELDS = [
  "date",
  "startTime",
  "endDate",
  "endTime",
  "timezone",
  "endTimezone",
  "sortIndex",
];

/** Fields that are valid only together. The server resolves a conflict for each group as a whole. */
const CONFLICT_GROUPS: Partial<Record<Collection, string[][]>> = {
  trips: [["startDate", "endDate"]],
  plans: [SCHEDULE_FIELDS, ["pricePaid", "currency"]],
};

// One instant or amount has several spellings: "300" and "300.00", "…:00Z" and "…:00.000Z".
const VALUE_PARSERS: Record<string, (text: string) => number> = {
  bookedAt: Date.parse,
  freeCancelUntil: Date.parse,
  pricePaid: Number,
  amount: Number,
  usedAmount: Number,
};

function serializeValue(field: string, value: unknown): string {
  const parseValue = VALUE_PARSERS[field];
  const isParsable = parseValue && typeof value === "string";
  return JSON.stringify(isParsable ? parseValue(value) : (value ?? null));
}

/**
 * Returns the `changes` that differ from `initialFields`, widened to whole conflict groups.
 * In `changes`, null clears a field and undefined leaves it.
 */
export function getChangedFields(
  collection: Collection,
  initialFields: Fields,
  changes: Fields,
): Fields {
  const changedFields = Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) =>
        value !== undefined &&
        serializeValue(field, value) !== serializeValue(field, initialFields[field]),
    ),
  );
  for (const group of CONFLICT_GROUPS[collection] ?? []) {
    if (!group.some((field) => field in changedFields)) continue;
    for (const field of group) {
      if (!(field in changedFields)) changedFields[field] = initialFields[field] ?? null;
    }
  }
  return changedFields;
}
