import { isAxiosError } from "axios";

export interface FieldError {
  path: string;
  code: string;
  message: string;
}

interface ErrorBody {
  code?: string;
  fields?: FieldError[];
}

/** Wording for the traveler, by error code. */
export type ErrorMessages = Partial<Record<string, string>>;

const FALLBACK_MESSAGE = "Something went wrong. Try again.";

const ERROR_MESSAGES: ErrorMessages = {
  network_error: "Can’t reach Waylark. Check your connection and try again.",
  server_error: "Waylark is having trouble. Try again in a moment.",
  session_refused: "Sign in again to continue.",
  permission_denied: "You don’t have permission to do that.",
  not_found: "It was deleted, or is no longer shared with you.",
  trip_not_found: "The trip was deleted, or is no longer shared with you.",
  plan_not_found: "The plan was deleted, or is no longer shared with you.",
  attachment_not_found: "The document was deleted, or is no longer shared with you.",
  owner_only: "Only the trip’s owner can do that.",
  has_private_files:
    "A companion keeps a private document on this plan. Invite them to the other trip first.",
  move_not_allowed: "Only the trip’s owner or the person who added the plan can move it.",
  end_before_start: "The end can’t be before the start.",
  amount_too_large: "The amount is more than the total.",
  too_many_plans: "A trip can have up to 2,000 plans.",
  too_many_members: "A trip can have up to 50 people.",
  too_many_senders: "You can allow up to 20 senders. Remove one first.",
  too_many_tokens: "You can have up to 20 connections. Revoke one first.",
  trip_too_long: "A trip can last up to 2 years.",
  file_too_large: "Files can be up to 10 MB.",
  invalid_input: "Some details aren’t valid. Check them and try again.",
  payload_too_large: "It’s too large to save.",
  capability_unavailable: "This feature isn’t available right now.",
  rate_limited: "Too many tries. Wait a few minutes, then try again.",
};

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
}

/** Undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error code, else "network_error", "server_error" or "unknown_error". */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return "unknown_error";
  if (!error.response) return "network_error";
  if (error.response.status >= 500) return getErrorBody(error)?.code ?? "server_error";
  return getErrorBody(error)?.code ?? "unknown_error";
}

export function getFieldErrors(error: unknown): FieldError[] {
  return getErrorBody(error)?.fields ?? [];
}

export function getCodeMessage(code: string, overrides: ErrorMessages = {}): string {
  return overrides[code] ?? ERROR_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown, overrides?: ErrorMessages): string {
  return getCodeMessage(getErrorCode(error), overrides);
}

/** Whether the outcome is unknown or temporary, so that the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status === 408 || status === 429 || status >= 500;
}
