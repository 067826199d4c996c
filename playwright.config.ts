import { existsSync } from "node:fs";
import { defineConfig } from "@playwright/test";

import { TIMEZONE } from "./e2e/support/dates";
import { findChromium } from "./scripts/find-chromium";

if (existsSync(".env")) process.loadEnvFile(".env");

// Workers inherit this, so concurrent runs never share an output directory.
process.env.WAYLARK_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "e2e",
  tsconfig: "./e2e/tsconfig.json",
  outputDir: `test-results/${process.env.WAYLARK_RUN_ID}`,
  globalSetup: "./e2e/support/global-setup.ts",
  // The tests of a run share one server, including its clock and fakes.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: TIMEZONE,
    // A page that was reloaded offline needs local-network-access to reach the API afterwards.
    permissions: ["clipboard-read", "clipboard-write", "local-network-access"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmarks", testMatch: "*.bench.ts", timeout: 600_000 },
    { name: "seed", testMatch: "seed.setup.ts" },
    {
      name: "screenshots",
      testMatch: "*.screens.ts",
      dependencies: ["seed"],
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
