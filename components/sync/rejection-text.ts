import type { Collection } from "@/db/collections";
import type { OutboxEntry } from "@/db/schema";
import { type ErrorMessages, getCodeMessage } from "@/libs/api/errors";

const RECORD_NOUNS: Partial<Record<Collection, string>> = {
  trips: "a trip",
  plans: "a plan",
  attachments: "a document",
  travelCredits: "a travel credit",
};

const REJECTION_MESSAGES: ErrorMessages = {
  file_missing: "The file is no longer on this phone. Attach it again.",
};

function getFailedAction({ operation, fields }: OutboxEntry): string {
  if (operation === "upload") return "upload";
  if (operation === "create") return "save";
  if (fields.deletedAt === null) return "restore";
  if (fields.deletedAt) return "delete";
  if (fields.mergedIntoTripId) return "merge";
  if (fields.tripId) return "move";
  return "save your changes to";
}

/** Says what was not saved, and why. */
export function describeRejection(entry: OutboxEntry): { title: string; message: string } {
  const subject = entry.recordLabel
    ? `“${entry.recordLabel}”`
    : (RECORD_NOUNS[entry.collection] ?? "an alert");
  return {
    title: `Couldn’t ${getFailedAction(entry)} ${subject}`,
    message: getCodeMessage(entry.errorCode ?? "", REJECTION_MESSAGES),
  };
}
