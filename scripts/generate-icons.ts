/** Renders assets/brand/mark.svg into the PNG files that app.json names. */
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";

import { findChromium } from "./find-chromium";

const GRADIENT = "linear-gradient(150deg, #0A3A8F, #0062CC 55%, #1594C9)";

/** `markScale` is the mark's width as a fraction of the image's. */
const IMAGES = [
  { name: "icon", size: 1024, background: GRADIENT, markScale: 0.8 },
  { name: "icon-dark", size: 1024, background: "transparent", markScale: 0.8 },
  // Android masks an adaptive icon to as little as the central 61%.
  { name: "adaptive-icon-foreground", size: 1024, background: "transparent", markScale: 0.52 },
  { name: "adaptive-icon-background", size: 1024, background: GRADIENT, markScale: 0 },
  { name: "notification-icon", size: 96, background: "transparent", markScale: 1 },
  { name: "mark", size: 512, background: "transparent", markScale: 1 },
];

async function generateIcons(): Promise<void> {
  const mark = readFileSync("assets/brand/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, background, markScale } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        svg { width: ${size * markScale}px; }
      </style>
      ${mark}`);
    // The App Store refuses an icon that has an alpha channel.
    const omitBackground = background === "transparent";
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground });
  }
  await browser.close();
}

void generateIcons();
