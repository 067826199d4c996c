import type {
  Account,
  AttachmentRecord,
  Capabilities,
  NoticeRecord,
  PlanRecord,
  PullResponse,
  TripRecord,
} from "@/libs/api/generated";
import { derivePlanInstants } from "@/libs/time/plan-instants";

export const ACCOUNT_ID = "account-1";
export const TRIP_ID = "trip-1";
const CREATED_AT = "2027-01-04T09:00:00Z";

let recordCount = 0;
const createId = (prefix: string) => `${prefix}-${String(++recordCount).padStart(4, "0")}`;

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: ACCOUNT_ID,
    email: "maya@example.com",
    displayName: "Maya Lindqvist",
    forwardingAddress: "maya-7k2q9x@in.waylark.example",
    senderEmails: [],
    tier: "free",
    isEmailVerified: true,
    hasPassword: true,
    calendarUrl: "https://api.waylark.test/calendar/test-token.ics",
    mutedPushCategories: [],
    ...overrides,
  };
}

export function buildCapabilities(overrides: Partial<Capabilities> = {}): Capabilities {
  return {
    priceWatch: true,
    flightTracking: true,
    push: true,
    billing: true,
    outboundMail: true,
    identityProviders: [],
    ...overrides,
  };
}

/** Its default id is the default `tripId` of every other factory. */
export function buildTrip(overrides: Partial<TripRecord> = {}): TripRecord {
  const { id, displayName, email } = buildAccount();
  return {
    id: TRIP_ID,
    name: "Lisbon",
    startDate: "2027-05-04",
    endDate: "2027-05-08",
    ownerId: id,
    members: [{ userId: id, displayName, email }],
    pendingInvites: [],
    source: "manual",
    version: 1,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** An untimed activity, with its instants derived from its schedule. */
export function buildPlan(overrides: Partial<PlanRecord> = {}): PlanRecord {
  const plan = {
    id: createId("plan"),
    bookingId: createId("booking"),
    tripId: TRIP_ID,
    type: "activity",
    title: "Tram 28",
    date: "2027-05-05",
    timezone: "Europe/Lisbon",
    sortIndex: 0,
    status: "confirmed",
    source: "manual",
    createdBy: ACCOUNT_ID,
    reviewFields: [],
    needsReview: Boolean(overrides.reviewFields?.length),
    updatedAt: CREATED_AT,
    ...overrides,
  } as const;
  return { ...derivePlanInstants(plan), ...plan };
}

export function buildFlight(overrides: Partial<PlanRecord> = {}): PlanRecord {
  return buildPlan({
    type: "flight",
    title: "Amsterdam to Lisbon",
    date: "2027-05-04",
    startTime: "09:15",
    timezone: "Europe/Amsterdam",
    endDate: overrides.date ?? "2027-05-04",
    endTime: "11:20",
    endTimezone: "Europe/Lisbon",
    carrierCode: "KL",
    flightNumber: "1579",
    depAirport: "AMS",
    arrAirport: "LIS",
    ...overrides,
  });
}

/** Lands on the day before it departs. */
export function buildDateLineFlight(): PlanRecord {
  return buildFlight({
    title: "Tokyo to Los Angeles",
    depAirport: "HND",
    arrAirport: "LAX",
    date: "2027-06-10",
    startTime: "00:30",
    timezone: "Asia/Tokyo",
    endDate: "2027-06-09",
    endTime: "18:40",
    endTimezone: "America/Los_Angeles",
  });
}

export function buildHotel(overrides: Partial<PlanRecord> = {}): PlanRecord {
  return buildPlan({
    type: "hotel",
    title: "Casa do Miradouro",
    propertyName: "Casa do Miradouro",
    date: "2027-05-04",
    startTime: "15:00",
    endDate: "2027-05-08",
    endTime: "11:00",
    ...overrides,
  });
}

export function buildAttachment(overrides: Partial<AttachmentRecord> = {}): AttachmentRecord {
  return {
    id: createId("attachment"),
    tripId: TRIP_ID,
    planId: "plan-1",
    kind: "ticket",
    fileName: "ticket.pdf",
    mimeType: "application/pdf",
    sizeBytes: 48_000,
    isPrivate: false,
    ownerId: ACCOUNT_ID,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<NoticeRecord> = {}): NoticeRecord {
  return {
    id: createId("notice"),
    kind: "import_failed",
    title: "We couldn't read an email",
    body: "Add the booking by hand.",
    occurrenceCount: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPullResponse(overrides: Partial<PullResponse> = {}): PullResponse {
  return {
    userVersion: 1,
    isUserSnapshot: false,
    snapshotTripIds: [],
    removedTripIds: [],
    removedRecords: [],
    trips: [],
    plans: [],
    attachments: [],
    notices: [],
    inboundEmails: [],
    invites: [],
    priceWatches: [],
    priceAlerts: [],
    travelCredits: [],
    flightStatuses: [],
    flightEvents: [],
    ...overrides,
  };
}
