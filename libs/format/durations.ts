import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/libs/time/units";
import { type Instant, toTimestamp } from "@/libs/time/zones";

/** Returns the two largest units: "45m", "8h 55m", "3h" or "2d 4h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) return hours > 0 ? `${days}d ${hours}h` : `${days}d`;
  if (hours > 0) return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`;
  return `${minutes}m`;
}

/** Returns "just now", "5m ago", "in 2h" or "3d ago". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const differenceMs = toTimestamp(instant) - toTimestamp(now);
  const distanceMs = Math.abs(differenceMs);
  const unitMs = [DAY_MS, HOUR_MS, MINUTE_MS].find((candidateMs) => distanceMs >= candidateMs);
  if (!unitMs) return "just now";
  const text = formatDuration(distanceMs - (distanceMs % unitMs));
  return differenceMs > 0 ? `in ${text}` : `${text} ago`;
}

/** For a past event: one that a server clock puts after `now` is "just now", never "in 1m". */
export function formatAge(instant: Instant, now: Instant): string {
  return formatRelativeTime(new Date(Math.min(toTimestamp(instant), toTimestamp(now))), now);
}
