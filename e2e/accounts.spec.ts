import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

import {
  addCompanion,
  confirmDialog,
  createEmailAddress,
  createTrip,
  expect,
  fillField,
  openApp,
  pressButton,
  pullRecords,
  test,
  waitForEmailCode,
} from "./support";

const NEW_PASSWORD = "a brand new password";

function getSettingsTab(page: Page) {
  return page.getByRole("tab", { name: "Settings" });
}

test("a traveler signs up, signs out and signs in again", async ({ page }) => {
  const email = createEmailAddress();
  await page.goto("/");
  await pressButton(page, "Continue with email");
  await fillField(page, "Name", "Sam Okafor");
  await fillField(page, "Email", ` ${email.toUpperCase()} `);
  await fillField(page, "Password", NEW_PASSWORD);
  await pressButton(page, "Create account");

  await getSettingsTab(page).click();
  await pressButton(page, "Sign out");
  await confirmDialog(page, "Sign out");

  await pressButton(page, "Sign in");
  await fillField(page, "Email", email);
  await fillField(page, "Password", NEW_PASSWORD);
  await pressButton(page, "Sign in");
  await getSettingsTab(page).click();
  await expect(page.getByRole("button", { name: `Account, Sam Okafor, ${email}` })).toBeVisible();
});

test("a provider sign-in creates a verified account", async ({ page }) => {
  await page.goto("/");

  await pressButton(page, "Continue with Google");

  await getSettingsTab(page).click();
  await pressButton(page, /^Account, Robin Shah/);
  await expect(page.getByText("Verified", { exact: true })).toBeVisible();
});

test("a password reset signs out the other phone", async ({
  page,
  secondPage,
  account,
  consoleGuard,
}) => {
  consoleGuard.allowStatus(401);
  await openApp(secondPage, account);
  await page.goto("/");
  await pressButton(page, "Sign in");
  await fillField(page, "Email", account.email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");

  await fillField(page, "Code", await waitForEmailCode(account.email, "reset your password"));
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Save and sign in");

  await expect(getSettingsTab(page)).toBeVisible();
  await expect(secondPage.getByText("You were signed out")).toBeVisible();
  await fillField(secondPage, "Password", NEW_PASSWORD);
  await pressButton(secondPage, "Sign in");
  await expect(getSettingsTab(secondPage)).toBeVisible();
});

test("the export is a JSON file with the traveler's trips", async ({ page, account }) => {
  await createTrip(account);
  await openApp(page, account, "/settings/account");

  const download = page.waitForEvent("download");
  await pressButton(page, "Export my data");

  const exportedData = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(exportedData).toMatchObject({
    account: { email: account.email },
    trips: [{ name: "Lisbon" }],
  });
});

test("deleting the account warns about a shared trip and tells its members", async ({
  page,
  account,
  consoleGuard,
}) => {
  consoleGuard.allowStatus(401);
  const companion = await addCompanion(account, await createTrip(account));
  await openApp(page, account, "/settings");
  await pressButton(page, "Delete account");
  await expect(page.getByText("Shared with Mia Tanaka")).toBeVisible();

  await fillField(page, "Password", account.password);
  await pressButton(page, "Delete my account");
  await confirmDialog(page, "Delete");

  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue with email" })).toBeVisible();
  expect(await pullRecords(companion)).toMatchObject({
    trips: [],
    notices: [{ title: "Lisbon was deleted" }],
  });
});
