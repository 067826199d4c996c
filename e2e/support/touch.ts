import type { Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;

/**
 * Puts a finger down at `start`, through Chromium's input pipeline, which also scrolls.
 * Playwright's own touchscreen only taps. The test needs the `hasTouch` option.
 */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  let currentY = start.y;

  return {
    async moveToY(targetY: number): Promise<void> {
      const stepY = (targetY - currentY) / MOVE_STEP_COUNT;
      for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
        currentY += stepY;
        const touchPoints = [{ x: start.x, y: currentY }];
        await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
      }
    },
    async endTouch(): Promise<void> {
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    },
  };
}
