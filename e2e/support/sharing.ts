import { expect } from "@playwright/test";

import { createAccount, type TestAccount } from "./accounts";
import { callApi } from "./api";

export function listSentEmails(recipient: string): Promise<{ subject: string; body: string }[]> {
  return callApi(`GET /dev/mail?to=${encodeURIComponent(recipient)}`);
}

/** Waits for the first code mailed to `recipient` whose subject contains `purpose`. */
export async function waitForEmailCode(
  recipient: string,
  purpose: "verify your email" | "reset your password",
): Promise<string> {
  async function findCode() {
    const emails = await listSentEmails(recipient);
    return emails.find(({ subject }) => subject.includes(purpose))?.body.match(/^\d+$/m)?.[0];
  }
  await expect.poll(findCode).toBeDefined();
  return String(await findCode());
}

export async function verifyEmail(account: TestAccount): Promise<TestAccount> {
  await callApi("POST /auth/verification-code", { account });
  const code = await waitForEmailCode(account.email, "verify your email");
  await callApi("POST /auth/verify-email", { account, body: { code } });
  return { ...account, isEmailVerified: true };
}

export function inviteToTrip(owner: TestAccount, trip: { id: string }, email: string) {
  return callApi<{ id: string }>(`POST /trips/${trip.id}/invites`, {
    account: owner,
    body: { email },
  });
}

/** Returns a new account that has joined `trip`. */
export async function addCompanion(owner: TestAccount, trip: { id: string }): Promise<TestAccount> {
  const companion = await verifyEmail(await createAccount({ displayName: "Mia Tanaka" }));
  const invite = await inviteToTrip(owner, trip, companion.email);
  await callApi(`POST /invites/${invite.id}/accept`, { account: companion });
  return companion;
}
