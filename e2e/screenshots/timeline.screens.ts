import { LONDON_TO_PARIS_EMAIL, PARIS_TO_ZURICH_EMAIL } from "../journeys/emails/rail";
import { importEmails } from "../journeys/steps";
import {
  addCompanion,
  captureScreen,
  createAccount,
  createPlan,
  createTrip,
  expect,
  getDay,
  getSeededAccount,
  goOffline,
  openApp,
  pullRecords,
  test,
  updateRecord,
} from "../support";
import { dragRow, getDayHeader, getPlanRow } from "../support/timeline";

const LONG_TITLE =
  "A very long weekend of museums, markets and miradouros with all of the cousins!!";

test("trips and timelines", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"));
  const lisbon = page.getByRole("button", { name: /^Lisbon, / });
  await expect(lisbon).toBeVisible();
  await captureScreen(page, "trips", { narrow: true });

  await lisbon.click();
  await expect(getPlanRow(page, "Boston to Lisbon")).toBeVisible();
  await captureScreen(page, "timeline", { narrow: true });
  await page.getByRole("button", { name: "Trip settings" }).click();
  await captureScreen(page, "trip-settings", { narrow: true });
  await page.getByRole("button", { name: "Merge with another trip" }).click();
  await page.getByRole("radio", { name: /Chicago/ }).click();
  await captureScreen(page, "trip-merge", { narrow: true });

  await page.goto("/");
  await page.getByRole("button", { name: /^Tokyo and Kyoto, / }).click();
  await captureScreen(page, "timeline-connections", { height: 1500 });
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 320);
  await captureScreen(page, "timeline-scrolled", { narrow: true });

  await page.goto("/");
  await page.getByRole("radio", { name: "Past" }).click();
  await captureScreen(page, "trips-past");
  await page.getByRole("button", { name: "Search" }).click();
  await captureScreen(page, "search-empty");
  await page.getByRole("searchbox").fill("lisbon");
  await captureScreen(page, "search", { narrow: true });
  await page.getByRole("searchbox").fill("reykjavik");
  await captureScreen(page, "search-no-matches");
});

test("first trip", async ({ page }) => {
  await openApp(page, await getSeededAccount("empty"));
  await expect(page.getByText("Your first trip is one email away")).toBeVisible();
  await captureScreen(page, "trips-empty", { narrow: true });
  await page.getByRole("button", { name: "Add trip manually" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "trip-form", { narrow: true });
});

test("moving plans", async ({ page }) => {
  const account = await createAccount();
  const trip = await createTrip(account, { name: LONG_TITLE, startDate: getDay(30) });
  await addCompanion(account, await createTrip(account, { name: "Porto", startDate: getDay(33) }));
  const plan = await createPlan(account, trip, { title: "Ride tram 28" });
  await createPlan(account, trip, { title: LONG_TITLE, startTime: "10:00", endTime: "12:30" });
  await createPlan(account, trip, { title: "Feira da Ladra", date: getDay(31) });
  await createPlan(account, trip, {
    type: "restaurant",
    title: "Dinner at Ramiro",
    date: getDay(31),
    startTime: "20:00",
    status: "cancelled",
  });
  await openApp(page, account);
  await expect(page.getByRole("button", { name: /^Porto, / })).toBeVisible();
  await captureScreen(page, "trips-long-title", { narrow: true });

  await page.goto(`/sheets/move-to-day?planId=${plan.id}`);
  await page.getByRole("radio").nth(2).click();
  await captureScreen(page, "move-to-day", { narrow: true });
  await page.goto(`/sheets/move-plan?planId=${plan.id}`);
  await page.getByRole("radio", { name: /Porto/ }).click();
  await captureScreen(page, "move-to-trip", { narrow: true });

  await page.goto(`/trips/${trip.id}`);
  await expect(getDayHeader(page, getDay(30))).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole("status").getByText("Offline")).toBeVisible();
  await dragRow(page, getPlanRow(page, "Ride tram 28"), getDayHeader(page, getDay(31)));
  await captureScreen(page, "timeline-drag");
  await page.mouse.up();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await captureScreen(page, "timeline-offline", { narrow: true });
});

test("suggestion to merge two trips", async ({ page, account }) => {
  await importEmails(account, LONDON_TO_PARIS_EMAIL, PARIS_TO_ZURICH_EMAIL);
  await openApp(page, account);
  await expect(page.getByText("Is this one trip?")).toBeVisible();
  await captureScreen(page, "trips-merge-banner", { narrow: true });
});

test("suggestion to shorten a trip", async ({ page, account }) => {
  await importEmails(account, LONDON_TO_PARIS_EMAIL);
  const [trip] = (await pullRecords(account)).trips;
  await updateRecord(account, "trips", trip.id, { startDate: getDay(36), endDate: trip.endDate });
  await openApp(page, account, `/trips/${trip.id}`);
  await expect(page.getByText("Shorten this trip?")).toBeVisible();
  await captureScreen(page, "timeline-shorten-banner", { narrow: true });
});

test("a companion's trip settings", async ({ page, account }) => {
  const trip = await createTrip(account, { name: LONG_TITLE });
  await openApp(page, await addCompanion(account, trip), `/trips/${trip.id}/settings`);
  await expect(page.getByRole("button", { name: "Leave trip" })).toBeVisible();
  await captureScreen(page, "trip-settings-companion", { narrow: true });
});

test("deleted trip", async ({ page, account }) => {
  const trip = await createTrip(account);
  await openApp(page, account, `/trips/${trip.id}`);
  await expect(getDayHeader(page, trip.startDate)).toBeVisible();
  await updateRecord(account, "trips", trip.id, { deletedAt: new Date().toISOString() });
  await expect(page.getByText("This trip is no longer here")).toBeVisible();
  await captureScreen(page, "timeline-deleted");
});
