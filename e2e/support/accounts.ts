import { randomUUID } from "node:crypto";

import type { Account } from "@/libs/api/generated";

import { callApi } from "./api";

const PASSWORD = "waylark-dev";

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

/** Only the screenshots project seeds the database. */
export function getSeededAccount(name: "free" | "pro" | "empty"): Promise<TestAccount> {
  return authenticate("POST /auth/sign-in", { email: `${name}@waylark.example` });
}
