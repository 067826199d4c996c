import type { PriceAlertRecord, PriceWatchRecord, TravelCreditRecord } from "@/libs/api/generated";

import { buildFlight, TRIP_ID } from "./factories";

export const NOW = new Date("2027-04-01T12:00:00Z");

export const WATCHED_FLIGHT = buildFlight({
  id: "plan-watched",
  bookingId: "booking-watched",
  title: "Boston to Chicago",
  confirmationCode: "GH4T9Z",
  pricePaid: "300.00",
  currency: "USD",
});

export function buildPriceWatch(overrides: Partial<PriceWatchRecord> = {}): PriceWatchRecord {
  return {
    id: "watch-1",
    bookingId: WATCHED_FLIGHT.bookingId,
    planId: WATCHED_FLIGHT.id,
    status: "watching",
    checkedAt: "2027-04-01T11:40:00Z",
    currentPrice: "250.00",
    baselinePrice: "300.00",
    currency: "USD",
    history: [
      { date: "2027-03-20", price: "300.00" },
      { date: "2027-04-01", price: "250.00" },
    ],
    ...overrides,
  };
}

export function buildPriceAlert(overrides: Partial<PriceAlertRecord> = {}): PriceAlertRecord {
  return {
    id: "alert-1",
    planId: WATCHED_FLIGHT.id,
    tripId: TRIP_ID,
    title: WATCHED_FLIGHT.title,
    timezone: "America/New_York",
    currency: "USD",
    pricePaid: "300.00",
    originalPrice: "300.00",
    newPrice: "250.00",
    checkedAt: "2027-04-01T11:40:00Z",
    fee: "0",
    recoverable: "50.00",
    isEstimate: false,
    route: "credit",
    steps: ["Open your booking with Delta.", "Note the credit’s number and expiry date."],
    providerName: "Delta",
    providerUrl: "https://airline.example/trips",
    expiresAt: WATCHED_FLIGHT.startsAt,
    status: "viewed",
    createdAt: "2027-04-01T11:40:00Z",
    ...overrides,
  };
}

export function buildTravelCredit(overrides: Partial<TravelCreditRecord> = {}): TravelCreditRecord {
  return {
    id: "credit-1",
    airlineName: "JetBlue",
    amount: "126.00",
    usedAmount: "0",
    currency: "USD",
    timezone: "America/New_York",
    createdAt: "2027-03-01T12:00:00Z",
    ...overrides,
  };
}
