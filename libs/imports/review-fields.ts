import type { PlanRecord } from "@/libs/api/generated";

type FieldLabels = Partial<Record<string, string>>;

const FIELD_LABELS: FieldLabels = {
  title: "name",
  date: "date",
  startTime: "start time",
  endDate: "end date",
  endTime: "end time",
  timezone: "time zone",
  endTimezone: "time zone",
  status: "whether it’s cancelled",
  confirmationCode: "confirmation code",
  provider: "who you booked with",
  pricePaid: "price",
  currency: "currency",
  refundable: "refund terms",
  freeCancelUntil: "cancellation deadline",
  bookedAt: "booking date",
  travelerCount: "number of travelers",
  seat: "seat",
  address: "address",
  phoneNumber: "phone number",
  notes: "notes",
  latitude: "location",
  longitude: "location",
  carrierCode: "airline",
  flightNumber: "flight number",
  depAirport: "departure airport",
  arrAirport: "arrival airport",
  fareClass: "fare",
  propertyName: "name",
  roomType: "room",
  rateName: "rate",
  company: "rental company",
  carClass: "car class",
  pickupLocation: "pickup location",
  dropoffLocation: "return location",
  operatorName: "train operator",
  trainNumber: "train number",
  depStation: "departure station",
  arrStation: "arrival station",
  coachNumber: "coach",
};

function labelSchedule(start: string, end: string): FieldLabels {
  return {
    date: `${start} date`,
    startTime: `${start} time`,
    endDate: `${end} date`,
    endTime: `${end} time`,
  };
}

const SCHEDULE_LABELS: Partial<Record<PlanRecord["type"], FieldLabels>> = {
  flight: labelSchedule("departure", "arrival"),
  train: labelSchedule("departure", "arrival"),
  hotel: labelSchedule("check-in", "check-out"),
  car: labelSchedule("pickup", "return"),
};

/** Returns the distinct, capitalized labels of the plan's `reviewFields`. */
export function listReviewLabels(plan: Pick<PlanRecord, "type" | "reviewFields">): string[] {
  const labels = plan.reviewFields.map(
    (field) => SCHEDULE_LABELS[plan.type]?.[field] ?? FIELD_LABELS[field] ?? "other details",
  );
  return [...new Set(labels)].map((label) => label.charAt(0).toUpperCase() + label.slice(1));
}
