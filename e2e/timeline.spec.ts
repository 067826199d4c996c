import type { Page } from "@playwright/test";

import {
  confirmDialog,
  createPlan,
  createTrip,
  expect,
  getDay,
  goOffline,
  openApp,
  pressButton,
  pullRecords,
  test,
  type TestAccount,
} from "./support";
import {
  formatLongDay,
  getCenter,
  getDayHeader,
  getPlanRow,
  HOLD_DURATION_MS,
} from "./support/timeline";
import { startTouch } from "./support/touch";

/** Opens a trip from day 30 to day 60 with one plan, on day 33, and returns the plan's row. */
async function openLongTrip(page: Page, account: TestAccount) {
  const trip = await createTrip(account, { startDate: getDay(30), endDate: getDay(60) });
  await createPlan(account, trip, { title: "Castle", date: getDay(33) });
  await openApp(page, account, `/trips/${trip.id}`);
  const row = getPlanRow(page, "Castle");
  await expect(row).toBeInViewport();
  return row;
}

const getPinnedHeader = (page: Page) => page.getByTestId("pinned-day-header");

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a hold and a move drags the plan to another day", async ({ page, account }) => {
    const row = await openLongTrip(page, account);
    const target = await getCenter(getDayHeader(page, getDay(31)));

    const touch = await startTouch(page, await getCenter(row));
    await page.waitForTimeout(HOLD_DURATION_MS);
    await touch.moveToY(target.y + 30);
    await touch.endTouch();

    await expect
      .poll(async () => (await pullRecords(account)).plans)
      .toMatchObject([{ date: getDay(31) }]);
    await expect(getPinnedHeader(page)).toContainText(formatLongDay(getDay(30)));
  });

  test("a move without the hold scrolls and does not drag", async ({ page, account }) => {
    const start = await getCenter(await openLongTrip(page, account));

    const touch = await startTouch(page, start);
    await touch.moveToY(start.y - 170);
    await page.waitForTimeout(HOLD_DURATION_MS);

    await expect(getPinnedHeader(page)).toContainText(formatLongDay(getDay(31)));
    // The add button is hidden during a drag.
    await expect(page.getByRole("button", { name: "Add plan", exact: true })).toBeVisible();
    await touch.endTouch();
    expect((await pullRecords(account)).plans).toMatchObject([{ date: getDay(33) }]);
  });
});

test.describe("the pinned day header", () => {
  test("follows a jump from the day strip", async ({ page, account }) => {
    await openLongTrip(page, account);

    await page.getByRole("radio", { name: formatLongDay(getDay(35)) }).click();

    await expect(getPinnedHeader(page)).toContainText(formatLongDay(getDay(35)));
  });

  test("is pushed out by the next header", async ({ page, account }) => {
    const row = await openLongTrip(page, account);
    const pinnedTitle = getPinnedHeader(page).getByText(formatLongDay(getDay(30)));
    const pinnedY = (await getCenter(pinnedTitle)).y;
    const nextY = (await getCenter(getDayHeader(page, getDay(31)))).y;
    const headerHeight = (await getPinnedHeader(page).boundingBox()).height;

    await row.hover();
    await page.mouse.wheel(0, nextY - pinnedY - headerHeight + 10);

    await expect.poll(async () => (await getCenter(pinnedTitle)).y).toBeCloseTo(pinnedY - 10, 0);
  });

  test("shows today when a trip in progress opens", async ({ page, account }) => {
    const trip = await createTrip(account, { startDate: getDay(-20), endDate: getDay(20) });

    await openApp(page, account, `/trips/${trip.id}`);

    await expect(getPinnedHeader(page)).toContainText(formatLongDay(getDay(0)));
  });
});

test("an offline Undo of a synced trip deletion shows the plans", async ({ page, account }) => {
  await createPlan(account, await createTrip(account), { title: "Castle" });
  await openApp(page, account);
  await pressButton(page, /^Lisbon, /);
  await pressButton(page, "Trip settings");
  await pressButton(page, "Delete trip");
  const removalPulled = page.waitForResponse(
    async (response) =>
      response.url().endsWith("/sync/pull") && (await response.json()).removedTripIds.length > 0,
  );
  await confirmDialog(page, "Delete");
  await removalPulled;
  await goOffline(page);

  await pressButton(page, "Undo");

  await expect(page.getByRole("button", { name: /^Next: Castle/ })).toBeVisible();
});
