import type { PlanRecord } from "@/libs/api/generated";
import { getAirline } from "@/libs/reference/airlines";

interface FlightCode {
  carrierCode: string | null;
  flightNumber: string | null;
}

const NUMBER = String.raw`0*([1-9]\d{0,3}[A-Z]?)`;
const SEPARATED_PATTERN = new RegExp(String.raw`^([A-Z\d]{2,3})[\s-]+${NUMBER}$`);
const COMPACT_PATTERN = new RegExp(String.raw`^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])?${NUMBER}$`);
const CARRIER_PATTERN = /^[A-Z\d]{2,3}$/;

/**
 * Parses "TP 217", "tp0217" or "U2-8421", or returns null. Either part can be missing, as it can
 * after a partial import.
 */
export function parseFlightCode(text: string): FlightCode | null {
  const upperText = text.trim().toUpperCase();
  const compactText = upperText.replace(/[\s-]/g, "");
  if (compactText === "") return { carrierCode: null, flightNumber: null };
  // A carrier code such as "5J" is also a valid flight number.
  if (getAirline(compactText)) return { carrierCode: compactText, flightNumber: null };

  const match = SEPARATED_PATTERN.exec(upperText) ?? COMPACT_PATTERN.exec(compactText);
  if (match) return { carrierCode: match[1] ?? null, flightNumber: match[2] ?? null };
  return CARRIER_PATTERN.test(compactText)
    ? { carrierCode: compactText, flightNumber: null }
    : null;
}

/** Returns "TP 217", or "" when neither part is known. */
export function formatFlightCode(plan: Pick<PlanRecord, "carrierCode" | "flightNumber">): string {
  return [plan.carrierCode, plan.flightNumber].filter(Boolean).join(" ");
}
