import { subHours } from "date-fns/subHours";

import type { LocalReminderItem, PlanRecord } from "@/libs/api/generated";
import { formatInstant } from "@/libs/format/dates";
import { groupBy } from "@/libs/group-by";
import { sortByStart } from "@/libs/plans/bookings";
import type { Notifications, ScheduledNotification } from "@/libs/services/notifications";

import { isSuggestion } from "./watch-state";

const ID_PREFIX = "cancellation-reminder/";
const LEAD_TIME_HOURS = 48;
// iOS keeps 64 scheduled notifications. Later reminders arrive by push.
const MAX_REMINDER_COUNT = 50;

export interface LocalReminder extends LocalReminderItem {
  planId: string;
  body: string;
}

function getReminderTime({ freeCancelUntil }: LocalReminderItem): Date {
  return subHours(freeCancelUntil, LEAD_TIME_HOURS);
}

function buildReminder(legs: PlanRecord[]): LocalReminder | undefined {
  const [firstLeg] = sortByStart(legs);
  const [freeCancelUntil] = legs
    .flatMap((leg) => leg.freeCancelUntil ?? [])
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  if (!firstLeg || !freeCancelUntil || isSuggestion(legs)) return undefined;
  const deadline = formatInstant(freeCancelUntil, firstLeg.timezone);
  return {
    bookingId: firstLeg.bookingId,
    freeCancelUntil,
    planId: firstLeg.id,
    body: `${firstLeg.title} is free to cancel until ${deadline} local time.`,
  };
}

/** One reminder for each of the account's bookings that is still free to cancel, soonest first. */
export function listLocalReminders(plans: PlanRecord[], accountId: string, now: Date) {
  const ownPlans = plans.filter(
    (plan) => plan.createdBy === accountId && plan.status === "confirmed",
  );
  return [...groupBy(ownPlans, (plan) => plan.bookingId).values()]
    .flatMap((legs) => buildReminder(legs) ?? [])
    .filter((reminder) => new Date(reminder.freeCancelUntil) > now)
    .sort((a, b) => Date.parse(a.freeCancelUntil) - Date.parse(b.freeCancelUntil))
    .slice(0, MAX_REMINDER_COUNT);
}

function buildNotification(reminder: LocalReminder): ScheduledNotification {
  return {
    id: `${ID_PREFIX}${reminder.bookingId}/${Date.parse(reminder.freeCancelUntil)}`,
    title: "Free cancellation ends soon",
    body: reminder.body,
    data: { url: `/plans/${reminder.planId}` },
    triggerAt: getReminderTime(reminder),
  };
}

/** Cancels the cancellation reminders outside `reminders`, and returns those that it scheduled. */
export async function replaceScheduledReminders(
  notifications: Notifications,
  reminders: LocalReminder[],
  now: Date,
): Promise<LocalReminderItem[]> {
  // A reminder whose time has just passed is kept: Android can show it some minutes late.
  const validIds = reminders.map((reminder) => buildNotification(reminder).id);
  for (const id of await notifications.listScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !validIds.includes(id)) {
      await notifications.cancelNotification(id);
    }
  }
  const upcomingReminders = reminders.filter((reminder) => getReminderTime(reminder) > now);
  for (const reminder of upcomingReminders) {
    await notifications.scheduleNotification(buildNotification(reminder));
  }
  return upcomingReminders.map(({ bookingId, freeCancelUntil }) => ({
    bookingId,
    freeCancelUntil,
  }));
}
