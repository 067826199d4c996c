import type { PlanRecord, TripRecord } from "@/libs/api/generated";

export function canMoveToAnotherTrip(plan: PlanRecord, trip: TripRecord, userId?: string): boolean {
  return userId !== undefined && (userId === plan.createdBy || userId === trip.ownerId);
}

/** Names the members of `trip`, and the people invited to it, who are not members of `otherTrip`. */
function listPeopleGainingAccess(trip: TripRecord, otherTrip: TripRecord): string[] {
  const otherEmails = new Set(otherTrip.members.map(({ email }) => email));
  return [
    ...trip.members
      .filter(({ email }) => !otherEmails.has(email))
      .map(({ displayName }) => displayName),
    ...trip.pendingInvites
      .filter(({ email }) => !otherEmails.has(email))
      .map(({ email }) => `${email} (invited)`),
  ];
}

/** Returns "Ana", "Ana and Ben" or "Ana, Ben and Cy". */
function formatNames(names: string[]): string {
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}

/** Says who will see the contents of `source` once they are in `target`, if anyone new will. */
export function describeNewAccess(source: TripRecord, target: TripRecord, subject: string) {
  const names = listPeopleGainingAccess(target, source);
  return names.length > 0 ? `${formatNames(names)} will be able to see ${subject}.` : undefined;
}
