import type { AttachmentRecord, PlanRecord, TripRecord } from "@/libs/api/generated";
import { toTimestamp } from "@/libs/time/zones";
import { isTripPast } from "@/libs/trips/trip-dates";
import { attachPlans } from "@/libs/trips/trip-summary";

const MAX_CONCURRENT_DOWNLOADS = 3;

interface DocumentRecords {
  trips: TripRecord[];
  plans: PlanRecord[];
  attachments: AttachmentRecord[];
}

/** Returns the ids of the attachments of trips that are not past, earliest plan first. */
export function listUpcomingAttachmentIds(
  { trips, plans, attachments }: DocumentRecords,
  now: Date,
): string[] {
  const startTimestamps = new Map(
    attachPlans(trips, plans)
      .filter((entry) => !isTripPast(entry.trip, entry.plans, now))
      .flatMap((entry) => entry.plans)
      .map(({ id, startsAt }) => [id, toTimestamp(startsAt)]),
  );
  const getStart = ({ planId }: AttachmentRecord) => startTimestamps.get(planId) ?? 0;
  return attachments
    .filter(({ planId }) => startTimestamps.has(planId))
    .sort((left, right) => getStart(left) - getStart(right))
    .map(({ id }) => id);
}

/** Attempts every id, a few at a time, and then rejects if any download failed. */
export async function downloadAll(
  ids: string[],
  download: (id: string) => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const queue = [...ids];
  let failureCount = 0;

  async function drainQueue(): Promise<void> {
    for (let id = queue.shift(); id && !signal.aborted; id = queue.shift()) {
      await download(id).catch(() => (failureCount += 1));
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, drainQueue));
  if (failureCount > 0) throw new Error(`${failureCount} of ${ids.length} downloads failed`);
}
