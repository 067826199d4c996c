import {
  confirmDialog,
  createEmailAddress,
  expect,
  fillField,
  goOffline,
  goOnline,
  pressButton,
  test,
  waitForEmailCode,
} from "../support";
import { getVisibleText } from "../support/flights";
import { getPlanRow } from "../support/timeline";
import { getJourneyDay } from "./emails/message";
import {
  LONDON_TO_PARIS_EMAIL,
  PARIS_TO_ZURICH_EMAIL,
  ZURICH_HOTEL_EMAIL,
  ZURICH_TO_MILAN_EMAIL,
} from "./emails/rail";
import {
  choosePlanOption,
  importEmails,
  JOURNEY_TIMEOUT_MS,
  openPlanForm,
  saveAndGoBack,
  signUp,
} from "./steps";

test("a shared rail trip through four countries", async ({ page, secondPage: companionPage }) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const account = await signUp(page, "Noor Haddad");

  await test.step("one-way tickets are merged into one trip", async () => {
    await importEmails(account, LONDON_TO_PARIS_EMAIL, PARIS_TO_ZURICH_EMAIL);
    await importEmails(account, ZURICH_HOTEL_EMAIL, ZURICH_TO_MILAN_EMAIL);
    await expect(getVisibleText(page, /3 plans$/)).toBeVisible();
    await pressButton(page, "Merge");
    await fillField(page, "Name of the merged trip", "Europe by rail");
    await pressButton(page, "Merge");
    await confirmDialog(page, "Merge");
    await expect(getPlanRow(page, "London to Paris")).toBeVisible();
  });

  await test.step("a hotel typed by hand is in the local currency", async () => {
    await openPlanForm(page, "Hotel");
    await fillField(page, "Hotel name", "Hôtel du Petit Moulin");
    await fillField(page, "End date", getJourneyDay(42));
    await fillField(page, "Total paid", "412,50");
    await pressButton(page, "Save");
    await pressButton(page, "Trip settings");
    for (const total of ["£156", "€550.50", /^CHF\s536$/]) {
      await expect(getVisibleText(page, total)).toBeVisible();
    }
    await pressButton(page, "Back");
  });

  await test.step("a companion signs up and joins", async () => {
    const email = createEmailAddress();
    await pressButton(page, "Share");
    await fillField(page, "Invite by email", email);
    await pressButton(page, "Send invite");
    await expect(page.getByText("Hasn’t joined yet")).toBeVisible();
    await pressButton(page, "Done");

    await signUp(companionPage, "Mia Tanaka", email);
    await pressButton(companionPage, "Verify");
    await fillField(companionPage, "Code", await waitForEmailCode(email, "verify your email"));
    await pressButton(companionPage, "Join Europe by rail");
    await getPlanRow(companionPage, "Paris to Zürich").click();
  });

  await test.step("offline and online edits of one train both stay", async () => {
    await goOffline(companionPage);
    await choosePlanOption(companionPage, "Edit");
    await fillField(companionPage, "Seat", "64");
    await saveAndGoBack(companionPage);
    await expect(getVisibleText(companionPage, "1 edit waiting to sync")).toBeVisible();

    await getPlanRow(page, "Paris to Zürich").click();
    await choosePlanOption(page, "Edit");
    await fillField(page, "Start time", "10:40");
    await saveAndGoBack(page);
    await goOnline(companionPage);

    for (const memberPage of [page, companionPage]) {
      await expect(getPlanRow(memberPage, "Paris to Zürich")).toHaveAccessibleName(
        /10:40.*Seat 64/,
      );
    }
  });
});
