import type { Locator, Page } from "@playwright/test";
import moment from "moment-timezone";

// Longer than the app's 350 ms hold.
export const HOLD_DURATION_MS = 700;

export function formatLongDay(day: string): string {
  return moment(day).format("dddd, MMMM D");
}

export function getPlanRow(page: Page, title: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export function getDayHeader(page: Page, day: string): Locator {
  return page.getByRole("heading", { name: formatLongDay(day), exact: true });
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses and holds `row`. The mouse button stays down. */
export async function liftRow(page: Page, row: Locator): Promise<void> {
  await row.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

/** Lifts `row` and moves it over `target`. The mouse button stays down. */
export async function dragRow(page: Page, row: Locator, target: Locator): Promise<void> {
  const { y } = await getCenter(target);
  const { x } = await getCenter(row);
  await liftRow(page, row);
  await page.mouse.move(x, y, { steps: 12 });
}

/** Returns the title of the day header above `row`. Recycled rows are not in DOM order. */
export async function getRowDay(page: Page, row: Locator): Promise<string | undefined> {
  const { y: rowY } = await getCenter(row);
  const headers = await page.getByRole("heading").evaluateAll((elements) =>
    elements.map((element) => ({
      text: element.textContent,
      y: element.getBoundingClientRect().y,
    })),
  );
  return headers.filter(({ y }) => y < rowY).sort((left, right) => right.y - left.y)[0]?.text;
}
