import type { Page } from "@playwright/test";

import {
  createEmailAddress,
  expect,
  fillField,
  PASSWORD,
  pressButton,
  pullRecords,
  signIn,
  type TestAccount,
} from "../support";
import { forwardInline, type ProviderEmail } from "./emails/message";

const IMPORT_TIMEOUT_MS = 60_000;
export const JOURNEY_TIMEOUT_MS = 240_000;

/** Signs up on `page`. The returned account has a second session, for API calls. */
export async function signUp(page: Page, name: string, email = createEmailAddress()) {
  await page.goto("/");
  await pressButton(page, "Continue with email");
  await fillField(page, "Name", name);
  await fillField(page, "Email", email);
  await fillField(page, "Password", PASSWORD);
  await pressButton(page, "Create account");
  await expect(page.getByText("Your first trip is one email away")).toBeVisible();
  return signIn(email);
}

/** Forwards each email once the previous one is imported, so that their order is fixed. */
export async function importEmails(account: TestAccount, ...emails: ProviderEmail[]) {
  for (const email of emails) {
    await forwardInline(account, email);
    async function getParseStatus() {
      const { inboundEmails } = await pullRecords(account);
      return inboundEmails.find(({ subject }) => subject.endsWith(email.subject))?.parseStatus;
    }
    await expect.poll(getParseStatus, { timeout: IMPORT_TIMEOUT_MS }).toBe("parsed");
  }
}

export function openTab(page: Page, name: "Trips" | "Alerts"): Promise<void> {
  return page.getByRole("tab", { name: new RegExp(name) }).click();
}

export function openTrip(page: Page, name: string): Promise<void> {
  return pressButton(page, new RegExp(`^${name}, `));
}

export async function openPlanForm(page: Page, type: "Hotel" | "Dining"): Promise<void> {
  await pressButton(page, "Add plan");
  await page.getByRole("radio", { name: type }).click();
}

export async function choosePlanOption(page: Page, name: "Edit" | "Delete"): Promise<void> {
  await pressButton(page, "Plan options");
  await page.getByRole("menuitem", { name }).click();
}

/** Saves the form that Plan Detail opened, and returns to the timeline. */
export async function saveAndGoBack(page: Page): Promise<void> {
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: "Plan options" })).toBeVisible();
  await pressButton(page, "Back");
}
