import type { FlightEventRecord, NoticeRecord, PriceAlertRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { getAlertStatus } from "@/libs/price-watch/alert-status";
import { addDays, getToday, toDay } from "@/libs/time/days";

export type FeedItem = { id: string; time: string; isUnread: boolean } & (
  | { kind: "savings"; record: PriceAlertRecord }
  | { kind: "flights"; record: FlightEventRecord }
  | { kind: "notices"; record: NoticeRecord }
);

export type FeedEntry =
  | { kind: "heading"; id: string; title: string }
  | (FeedItem & { isFirst: boolean; isLast: boolean });

interface FeedRecords {
  priceAlerts: PriceAlertRecord[];
  flightEvents: FlightEventRecord[];
  notices: NoticeRecord[];
}

/** Newest first. An alert that a further drop replaced is left out, unless the traveler acted on it. */
export function listFeedItems(records: FeedRecords, now: Date): FeedItem[] {
  const items: FeedItem[] = [
    ...records.priceAlerts
      .filter((record) => !(record.replacedById && record.status === "expired"))
      .map((record) => ({
        kind: "savings" as const,
        id: record.id,
        time: record.createdAt,
        isUnread: getAlertStatus(record, now) === "new",
        record,
      })),
    ...records.flightEvents.map((record) => ({
      kind: "flights" as const,
      id: record.id,
      time: record.at,
      isUnread: !record.readAt,
      record,
    })),
    ...records.notices.map((record) => ({
      kind: "notices" as const,
      id: record.id,
      time: record.createdAt,
      isUnread: !record.readAt,
      record,
    })),
  ];
  return items.sort((left, right) => Date.parse(right.time) - Date.parse(left.time));
}

function formatHeading(day: string, today: string): string {
  if (day === today) return "Today";
  if (day === addDays(today, -1)) return "Yesterday";
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "weekday" : "year");
}

/** Puts a heading before the first of each day's `items`. */
export function groupFeedByDay(items: FeedItem[], now: Date): FeedEntry[] {
  const today = getToday(now);
  const days = items.map((item) => toDay(new Date(Math.min(Date.parse(item.time), now.getTime()))));

  return items.flatMap((item, index): FeedEntry[] => {
    const day = days[index] ?? today;
    const row = { ...item, isFirst: day !== days[index - 1], isLast: day !== days[index + 1] };
    if (!row.isFirst) return [row];
    return [{ kind: "heading", id: day, title: formatHeading(day, today) }, row];
  });
}
