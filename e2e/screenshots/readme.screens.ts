import path from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";

import { ROOT_DIRECTORY } from "../../scripts/start-stack";
import { captureStableFrame, expect, getSeededAccount, openApp, test } from "../support";
import { getPlanRow } from "../support/timeline";

const MAX_IMAGE_BYTES = 150_000;

/** Writes docs/images/NAME.png with a palette, since these files are committed. */
async function saveReadmeImage(page: Page, name: string): Promise<void> {
  const { size } = await sharp(await captureStableFrame(page))
    .png({ palette: true })
    .toFile(path.join(ROOT_DIRECTORY, "docs/images", `${name}.png`));
  expect.soft(size, `size of ${name}.png`).toBeLessThan(MAX_IMAGE_BYTES);
}

test("README images", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"));
  await expect(page.getByText("$50 to claim")).toBeVisible();
  await saveReadmeImage(page, "trips");

  await page.getByRole("button", { name: /^Lisbon, / }).click();
  await expect(getPlanRow(page, "Boston to Lisbon")).toBeVisible();
  await saveReadmeImage(page, "timeline");

  await page.emulateMedia({ colorScheme: "dark" });
  await getPlanRow(page, "Boston to Lisbon").click();
  await expect(page.getByText("Ready offline")).toHaveCount(2);
  await saveReadmeImage(page, "flight");

  await page.emulateMedia({ colorScheme: "light" });
  await page.goto("/alerts");
  await page.getByRole("button", { name: /Get \$50 as travel credit/ }).click();
  await expect(page.getByText("How to claim it")).toBeVisible();
  await saveReadmeImage(page, "claim");
});
