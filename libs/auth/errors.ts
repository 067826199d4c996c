import { getErrorCode, getErrorMessage, getFieldErrors } from "@/libs/api/errors";

export interface FormFailure {
  /** Undefined when the failure concerns the whole form. */
  fieldName?: string;
  message: string;
}

const FAILURES: Partial<Record<string, FormFailure>> = {
  account_unverified: {
    message: "That email already has a password account. Sign in with it, or reset the password.",
  },
  already_member: { fieldName: "email", message: "They’re already on this trip." },
  email_taken: { fieldName: "email", message: "This email has an account. Sign in instead." },
  identity_provider_unavailable: { message: "That sign-in isn’t answering. Try again shortly." },
  invalid_code: {
    fieldName: "code",
    message: "That code is wrong or expired. Check or resend it.",
  },
  invalid_credentials: { fieldName: "password", message: "Wrong email or password." },
  invalid_id_token: { message: "We couldn’t confirm that sign-in. Try again." },
  provider_email_unverified: {
    message: "That account has no verified email. Continue with email.",
  },
  rate_limited: { message: "Too many tries. Try again later." },
  wrong_password: { fieldName: "password", message: "That isn’t your current password." },
};

/** Words the failure of an account or invite request, and names the field that it belongs under. */
export function describeFailure(error: unknown): FormFailure {
  if (getFieldErrors(error).some(({ path }) => path === "email")) {
    return { fieldName: "email", message: "That email address doesn’t look right." };
  }
  return FAILURES[getErrorCode(error)] ?? { message: getErrorMessage(error) };
}
