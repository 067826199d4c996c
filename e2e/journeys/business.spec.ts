import { expect, fillField, pressButton, test } from "../support";
import { getVisibleText } from "../support/flights";
import { getDayHeader, getPlanRow } from "../support/timeline";
import {
  FLIGHT_CANCELLATION_EMAIL,
  FLIGHT_CHANGE_EMAIL,
  FLIGHT_EMAIL,
  HOTEL_CANCELLATION_EMAIL,
  HOTEL_CHANGE_EMAIL,
  HOTEL_EMAIL,
} from "./emails/business";
import { getJourneyDay } from "./emails/message";
import {
  choosePlanOption,
  importEmails,
  JOURNEY_TIMEOUT_MS,
  openPlanForm,
  openTab,
  openTrip,
  saveAndGoBack,
  signUp,
} from "./steps";

const DINNER = "Dinner with Acme";

test("a business trip that is rebooked and then cancelled", async ({ page }) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const account = await signUp(page, "Priya Nair");

  await test.step("a dinner is added to the imported trip", async () => {
    await importEmails(account, FLIGHT_EMAIL, HOTEL_EMAIL);
    await openTrip(page, "Chicago");
    await openPlanForm(page, "Dining");
    await fillField(page, "Restaurant", DINNER);
    await fillField(page, "Start time", "19:00");
    await pressButton(page, "Save");
    await expect(getPlanRow(page, DINNER)).toHaveAccessibleName(/7:00\sPM$/);
    await pressButton(page, "Back");
  });

  await test.step("a rebooking names the plans that are still on the old dates", async () => {
    await importEmails(account, FLIGHT_CHANGE_EMAIL);
    await openTab(page, "Alerts");
    await pressButton(page, /old dates: Chicago Marriott Downtown and Dinner with Acme/);

    await importEmails(account, HOTEL_CHANGE_EMAIL);
    await getPlanRow(page, DINNER).click();
    await choosePlanOption(page, "Edit");
    await fillField(page, "Start date", getJourneyDay(17));
    await saveAndGoBack(page);
    await pressButton(page, "Shorten");
    await expect(getDayHeader(page, getJourneyDay(10))).toHaveCount(0);
  });

  await test.step("the cancelled flight becomes a travel credit", async () => {
    await importEmails(account, FLIGHT_CANCELLATION_EMAIL, HOTEL_CANCELLATION_EMAIL);
    await getPlanRow(page, "Newark to Chicago").click();
    await pressButton(page, /^Got a travel credit/);
    await fillField(page, "Amount", "476.60");
    await saveAndGoBack(page);

    await getPlanRow(page, DINNER).click();
    await choosePlanOption(page, "Delete");
    await expect(page.getByRole("button", { name: "Add plan" })).toBeVisible();
    await pressButton(page, "Back");
    await expect(getVisibleText(page, "$476.60")).toBeVisible();
    await openTab(page, "Trips");
    await expect(page.getByRole("button", { name: /^Chicago, .*Cancelled$/ })).toBeVisible();
  });
});
