import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../scripts/start-stack";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const PHONE_SIZE = { width: 390, height: 844 };
const NARROW_PHONE_SIZE = { width: 320, height: 693 };
const FRAME_INTERVAL_MS = 200;
const MAX_FRAME_COUNT = 8;

/** Waits for two equal frames. A screen that never stops moving, such as a spinner, gets the last. */
export async function captureStableFrame(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function saveStableFrame(page: Page, fileName: string): Promise<void> {
  const frame = await captureStableFrame(page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${fileName}.png`), frame);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode scans in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

/**
 * Writes screenshots/NAME-light.png and NAME-dark.png, and with `narrow` NAME-narrow.png.
 * A serious accessibility violation fails the test at its end, so later screens are still written.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { narrow = false, height = PHONE_SIZE.height } = {},
): Promise<void> {
  await page.setViewportSize({ ...PHONE_SIZE, height });
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableFrame(page, `${name}-${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `axe: ${name}-${colorScheme}`).toEqual([]);
  }
  if (narrow) {
    await page.setViewportSize(NARROW_PHONE_SIZE);
    await saveStableFrame(page, `${name}-narrow`);
  }
  await page.setViewportSize(PHONE_SIZE);
}
