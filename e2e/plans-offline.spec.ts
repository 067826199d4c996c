import type { Page, Request } from "@playwright/test";
import moment from "moment-timezone";

import {
  createPlan,
  createTrip,
  expect,
  fillField,
  getAddresses,
  getDay,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  pullRecords,
  test,
  updateRecord,
  type TestAccount,
} from "./support";
import { expectPdfDrawn, getDocumentRow, uploadDocument } from "./support/documents";
import {
  dragRow,
  formatLongDay,
  getDayHeader,
  getPlanRow,
  getRowDay,
  liftRow,
} from "./support/timeline";

async function listServerPlans(account: TestAccount) {
  return (await pullRecords(account)).plans;
}

/** Leaves out the periodic reachability check, which no screen triggers. */
function recordApiRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on("request", (request) => {
    const url = request.url();
    if (url.startsWith(getAddresses().apiUrl) && !url.endsWith("/health")) requests.push(request);
  });
  return requests;
}

test.describe("dragging a plan", () => {
  test("acceptance check 8: an untimed activity dragged to day 3 offline is there after reopening", async ({
    page,
    account,
  }) => {
    const trip = await createTrip(account, { startDate: getDay(30) });
    await createPlan(account, trip, { title: "Ride tram 28" });
    await openApp(page, account, `/trips/${trip.id}`);
    const row = getPlanRow(page, "Ride tram 28");
    await expect(row).toBeVisible();
    await goOffline(page);

    await dragRow(page, row, getDayHeader(page, getDay(32)));
    await page.mouse.up();
    await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
    await page.reload();

    await expect(row).toHaveAccessibleName(/waiting to sync/);
    await expect.poll(() => getRowDay(page, row)).toBe(formatLongDay(getDay(32)));
    await goOnline(page);
    await expect.poll(() => listServerPlans(account)).toMatchObject([{ date: getDay(32) }]);
  });

  test("holding it at the edge scrolls to an off-screen day", async ({ page, account }) => {
    const trip = await createTrip(account, { startDate: getDay(30), endDate: getDay(60) });
    await createPlan(account, trip, { title: "Dinner", startTime: "20:00", endTime: "21:30" });
    await openApp(page, account, `/trips/${trip.id}`);
    await expect(getPlanRow(page, "Dinner")).toBeVisible();
    await expect(getDayHeader(page, getDay(60))).toBeHidden();

    await liftRow(page, getPlanRow(page, "Dinner"));
    await page.mouse.move(195, 835, { steps: 12 });
    // The day's header enters the screen before the day reaches the pointer.
    await expect(
      page.getByText(`Move to ${moment(getDay(60)).format("ddd, MMM D")}`),
    ).toBeVisible();
    await page.mouse.up();

    await expect
      .poll(() => listServerPlans(account))
      .toMatchObject([{ date: getDay(60), startTime: "20:00", endTime: "21:30" }]);
    await expect(getPlanRow(page, "Dinner")).toBeInViewport();
  });

  test("reorders the untimed plans of a day", async ({ page, account }) => {
    const trip = await createTrip(account);
    await createPlan(account, trip, { title: "Castle", sortIndex: 0 });
    await createPlan(account, trip, { title: "Market", sortIndex: 1 });
    await openApp(page, account, `/trips/${trip.id}`);

    await dragRow(page, getPlanRow(page, "Market"), getDayHeader(page, trip.startDate));
    await page.mouse.up();

    await expect
      .poll(async () => {
        const plans = await listServerPlans(account);
        return plans.sort((left, right) => left.sortIndex - right.sortIndex);
      })
      .toMatchObject([{ title: "Market" }, { title: "Castle" }]);
  });

  test("asks before it moves a booking, and Undo moves it back", async ({ page, account }) => {
    const trip = await createTrip(account, { startDate: getDay(30) });
    await createPlan(account, trip, { title: "Pena Palace", confirmationCode: "PP20417" });
    await openApp(page, account, `/trips/${trip.id}`);

    await dragRow(page, getPlanRow(page, "Pena Palace"), getDayHeader(page, getDay(31)));
    await page.mouse.up();
    await page.getByRole("alertdialog").getByRole("button", { name: "Move" }).click();
    await expect.poll(() => listServerPlans(account)).toMatchObject([{ date: getDay(31) }]);
    await page.getByRole("button", { name: "Undo" }).click();

    await expect.poll(() => listServerPlans(account)).toMatchObject([{ date: getDay(30) }]);
  });

  test("a hold without a move changes nothing and opens nothing", async ({ page, account }) => {
    const trip = await createTrip(account);
    await createPlan(account, trip, { title: "Castle" });
    await openApp(page, account, `/trips/${trip.id}`);

    await liftRow(page, getPlanRow(page, "Castle"));
    await expect(page.getByRole("button", { name: "Add plan", exact: true })).toBeHidden();
    await page.mouse.up();

    await expect(page.getByRole("button", { name: "Add plan", exact: true })).toBeVisible();
    await expect(page).toHaveURL(`/trips/${trip.id}`);
    await expect(page.getByRole("button", { name: "Undo" })).toBeHidden();
  });
});

test("a trip in progress opens at today, and the day strip follows the scroll", async ({
  page,
  account,
}) => {
  const trip = await createTrip(account, { startDate: getDay(-20), endDate: getDay(20) });
  await openApp(page, account, `/trips/${trip.id}`);
  const selectedDay = page.getByRole("radio", { checked: true });
  await expect(selectedDay).toHaveAccessibleName(`${formatLongDay(getDay(0))}, today`);
  await expect(getDayHeader(page, getDay(0))).toBeInViewport();

  await getDayHeader(page, getDay(2)).hover();
  await page.mouse.wheel(0, -10_000);

  await expect(selectedDay).toHaveAccessibleName(formatLongDay(getDay(-20)));
  await expect(selectedDay).toBeInViewport();
});

test("acceptance check 9: a downloaded boarding pass opens in airplane mode", async ({
  page,
  account,
}) => {
  const trip = await createTrip(account);
  const plan = await createPlan(account, trip, { type: "flight", title: "Boston to Lisbon" });
  await uploadDocument(account, plan);
  await openApp(page, account, `/trips/${trip.id}`);
  const row = getPlanRow(page, "Boston to Lisbon");
  await expect(row).toHaveAccessibleName(/document saved offline/);

  await goOffline(page);
  await page.reload();
  await row.click();
  await getDocumentRow(page, "Boarding pass").click();

  await expectPdfDrawn(page);
});

test("a plan created, renamed and moved offline syncs as one plan", async ({ page, account }) => {
  const trip = await createTrip(account, { startDate: getDay(30) });
  await openApp(page, account, `/trips/${trip.id}`);
  await expect(getDayHeader(page, getDay(30))).toBeVisible();
  await goOffline(page);

  await page.getByRole("button", { name: "Add plan", exact: true }).click();
  await page.getByRole("radio", { name: "Activity" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Tram");
  await page.getByRole("button", { name: "Save" }).click();
  await getPlanRow(page, "Tram").click();
  await page.getByRole("button", { name: "Plan options" }).click();
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Ride tram 28");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Plan options" }).click();
  await page.getByRole("menuitem", { name: "Move to day" }).click();
  await page.getByRole("radio", { name: formatLongDay(getDay(33)) }).click();
  await page.getByRole("button", { name: "Move", exact: true }).click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  expect(await listServerPlans(account)).toEqual([]);
  await goOnline(page);

  await expect
    .poll(() => listServerPlans(account))
    .toMatchObject([{ title: "Ride tram 28", date: getDay(33) }]);
});

test("with 500 plans, opening the trip makes no request and one change is one small pull", async ({
  page,
  account,
}) => {
  const trip = await createTrip(account, { startDate: getDay(30), endDate: getDay(129) });
  const firstPlan = await createPlan(account, trip, { title: "Castle", sortIndex: -1 });
  for (let index = 1; index < 500; index += 1) {
    await createPlan(account, trip, { title: `Plan ${index}`, date: getDay(30 + (index % 100)) });
  }
  await openApp(page, account);
  await expect(page.getByRole("button", { name: /^Lisbon, .*500 plans/ })).toBeVisible();
  // Once a live change has arrived, the socket is connected and the launch's pulls are done.
  await updateRecord(account, "trips", trip.id, { name: "Portugal" });
  const card = page.getByRole("button", { name: /^Portugal, / });
  await expect(card).toBeVisible();
  const requests = recordApiRequests(page);

  await card.click();
  await expect(getPlanRow(page, "Castle")).toBeVisible();
  expect(requests.map((request) => request.url())).toEqual([]);

  await updateRecord(account, "plans", firstPlan.id, { title: "Castle at sunset" });
  await expect(getPlanRow(page, "Castle at sunset")).toBeVisible();
  expect(requests.map((request) => new URL(request.url()).pathname)).toEqual(["/sync/pull"]);
  const responseBody = await (await requests[0].response()).body();
  expect(requests[0].postDataBuffer().length + responseBody.length).toBeLessThanOrEqual(2048);
});

test("the first day's header stays pinned after a plan is added", async ({ page, account }) => {
  const trip = await createTrip(account);
  await createPlan(account, trip);
  await openApp(page, account, `/trips/${trip.id}`);
  await expect(getPlanRow(page, "Ride tram 28")).toBeVisible();
  await goOffline(page);

  await pressButton(page, "Add plan");
  await page.getByRole("radio", { name: "Activity" }).click();
  await fillField(page, "Name", "Fado night");
  await pressButton(page, "Save");

  await expect(getPlanRow(page, "Fado night")).toBeVisible();
  // The header in the list, and its pinned copy.
  await expect(page.getByText(formatLongDay(trip.startDate))).toHaveCount(2);
});
