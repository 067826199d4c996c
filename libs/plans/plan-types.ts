import type { PlanType } from "@/libs/api/generated";

interface PlanTypeText {
  label: string;
  /** The type inside a sentence, as in "New flight". */
  noun: string;
  startLabel: string;
  endLabel: string;
}

/** The icon and color of each type come from `PlanTypeIcon`. */
export const PLAN_TYPES: Record<PlanType, PlanTypeText> = {
  flight: { label: "Flight", noun: "flight", startLabel: "Departs", endLabel: "Arrives" },
  hotel: { label: "Hotel", noun: "hotel", startLabel: "Check in", endLabel: "Check out" },
  car: { label: "Car", noun: "car rental", startLabel: "Pick up", endLabel: "Return" },
  train: { label: "Train", noun: "train", startLabel: "Departs", endLabel: "Arrives" },
  restaurant: { label: "Dining", noun: "restaurant", startLabel: "Date", endLabel: "Ends" },
  activity: { label: "Activity", noun: "activity", startLabel: "Starts", endLabel: "Ends" },
};

/** Whether one booking of `type` can have several legs. */
export function hasLegs(type: PlanType): boolean {
  return type === "flight" || type === "train";
}

/** Other types derive their title from a route, a hotel or a company. */
export function isNamedByTitle(type: PlanType): boolean {
  return type === "restaurant" || type === "activity";
}
