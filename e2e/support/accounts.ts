import { randomUUID } from "node:crypto";

import type { Account } from "@/libs/api/generated";

import { callApi } from "./api";

export const PASSWORD = "waylark-dev";

export type TestAccount = Account & { token: string; password: string };

async function authenticate(
  route: "POST /auth/sign-up" | "POST /auth/sign-in",
  fields: { email: string; displayName?: string },
): Promise<TestAccount> {
  const { token, account } = await callApi<{ token: string; account: Account }>(route, {
    body: { ...fields, password: PASSWORD },
  });
  return { ...account, token, password: PASSWORD };
}

export function createEmailAddress(): string {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

export function createAccount({
  email = createEmailAddress(),
  displayName = "Sam Rivera",
} = {}): Promise<TestAccount> {
  return authenticate("POST /auth/sign-up", { email, displayName });
}

export function signIn(email: string): Promise<TestAccount> {
  return authenticate("POST /auth/sign-in", { email });
}

/** Only the screenshots project seeds the database. */
export function getSeededAccount(name: "free" | "pro" | "empty"): Promise<TestAccount> {
  return signIn(`${name}@waylark.example`);
}

/** Buys a year in the fake store and redeems the receipt. Updates `account` in place. */
export async function upgradeToPro(account: TestAccount): Promise<TestAccount> {
  const body = await callApi("POST /dev/billing/purchase", {
    account,
    body: { productId: "pro_yearly" },
  });
  await callApi("POST /subscription/receipt", { account, body });
  const response = await callApi<{ account: Account }>("POST /sync/pull", {
    account,
    body: { tripVersions: {}, userVersion: 0 },
  });
  return Object.assign(account, response.account);
}

/** Ends the subscription that `upgradeToPro` or the paywall bought. */
export async function expireSubscription(account: TestAccount): Promise<void> {
  await callApi("POST /dev/billing/expire", { account });
}
