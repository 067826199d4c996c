import { z } from "zod";

import { isValidDay } from "@/libs/time/days";

import { getTripLimitError } from "./limits";
import type { PlanDates } from "./trip-dates";

const MAX_NAME_LENGTH = 80;

function isSupportedDay(day: string): boolean {
  return isValidDay(day) && day >= "1970-01-01" && day <= "2100-12-31";
}

const DAY_MESSAGE = "Choose a date between 1970 and 2100.";

export const tripNameSchema = z
  .string()
  .trim()
  .min(1, "Give your trip a name.")
  // The server counts code points, and `max` counts UTF-16 units.
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** `plans` are the trip's existing plans, which count toward its length. */
export function createTripSchema(plans: PlanDates[]) {
  return z
    .object({
      name: tripNameSchema,
      startDate: z.string().min(1, "Choose a start date.").refine(isSupportedDay, DAY_MESSAGE),
      endDate: z
        .string()
        .refine((day) => day === "" || isSupportedDay(day), DAY_MESSAGE)
        .transform((day) => day || null),
    })
    .superRefine((trip, context) => {
      if (!isSupportedDay(trip.startDate)) return;
      const isReversed = trip.endDate && trip.endDate < trip.startDate;
      const message = isReversed
        ? "The trip can’t end before it starts."
        : getTripLimitError(trip, plans);
      const path = [trip.endDate ? "endDate" : "startDate"];
      if (message) context.addIssue({ code: "custom", path, message });
    });
}
