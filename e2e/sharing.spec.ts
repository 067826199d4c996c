import type { Page } from "@playwright/test";

import {
  addCompanion,
  confirmDialog,
  createAccount,
  createEmailAddress,
  createPlan,
  createTrip,
  expect,
  fillField,
  inviteToTrip,
  listSentEmails,
  openApp,
  pressButton,
  test,
  verifyEmail,
  waitForEmailCode,
} from "./support";

const DINNER = { type: "restaurant", title: "Dinner in Alfama", startTime: "20:00" } as const;

function getDinnerRow(page: Page) {
  return page.getByRole("button", { name: /Dinner in Alfama/ });
}

test("a companion accepts an invite and edits a restaurant time on the owner's timeline", async ({
  page: ownerPage,
  secondPage: companionPage,
  account: owner,
}) => {
  const companion = await verifyEmail(await createAccount({ displayName: "Mia Tanaka" }));
  const trip = await createTrip(owner);
  await createPlan(owner, trip, DINNER);
  await openApp(ownerPage, owner, `/trips/${trip.id}`);
  await openApp(companionPage, companion);

  await pressButton(ownerPage, "Share");
  await fillField(ownerPage, "Invite by email", companion.email);
  await pressButton(ownerPage, "Send invite");
  await expect(ownerPage.getByText("Hasn’t joined yet")).toBeVisible();

  await pressButton(companionPage, "Join Lisbon");
  await expect(ownerPage.getByText("Mia Tanaka", { exact: true })).toBeVisible();
  await pressButton(ownerPage, "Done");
  await expect(getDinnerRow(ownerPage)).toHaveAccessibleName(/8:00\sPM/);

  await getDinnerRow(companionPage).click();
  await pressButton(companionPage, "Plan options");
  await companionPage.getByRole("menuitem", { name: "Edit" }).click();
  await fillField(companionPage, "Start time", "21:15");
  await pressButton(companionPage, "Save");

  await expect(getDinnerRow(ownerPage)).toHaveAccessibleName(/9:15\sPM/);
});

test("an invite waits until its recipient signs up and verifies the address", async ({
  page,
  account: owner,
}) => {
  const email = createEmailAddress();
  await inviteToTrip(owner, await createTrip(owner), email);
  await expect
    .poll(() => listSentEmails(email))
    .toMatchObject([{ subject: "Sam Rivera invited you to Lisbon" }]);

  await openApp(page, await createAccount({ email }));
  await expect(page.getByText("Your first trip is one email away")).toBeVisible();
  await expect(page.getByRole("button", { name: "Join Lisbon" })).toBeHidden();

  await pressButton(page, "Verify");
  await fillField(page, "Code", await waitForEmailCode(email, "verify your email"));

  await expect(page.getByRole("button", { name: "Join Lisbon" })).toBeVisible();
});

test("a removed companion's open timeline empties", async ({
  page: ownerPage,
  secondPage: companionPage,
  account: owner,
}) => {
  const trip = await createTrip(owner);
  await createPlan(owner, trip, DINNER);
  await openApp(companionPage, await addCompanion(owner, trip), `/trips/${trip.id}`);
  await expect(getDinnerRow(companionPage)).toBeVisible();
  await openApp(ownerPage, owner, `/sheets/share-trip?tripId=${trip.id}`);

  await pressButton(ownerPage, "Options for Mia Tanaka");
  await ownerPage.getByRole("menuitem", { name: "Remove from trip" }).click();
  await confirmDialog(ownerPage, "Remove");

  await expect(getDinnerRow(companionPage)).toBeHidden();
});

test("a companion who leaves returns to Trips without the trip", async ({ page, account }) => {
  const trip = await createTrip(account);
  await openApp(page, await addCompanion(account, trip), `/trips/${trip.id}`);

  await pressButton(page, "Share");
  await pressButton(page, "Leave trip");
  await confirmDialog(page, "Leave");

  await expect(page.getByText("Your first trip is one email away")).toBeVisible();
});
