import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";

import { createAccount, type TestAccount } from "./accounts";
import { getAddresses } from "./addresses";
import { callApi } from "./api";
import { ConsoleGuard } from "./console-guard";

interface Fixtures {
  /** A new free account without trips. */
  account: TestAccount;
  /** Fails the test when a page logs an error or a warning that the test has not allowed. */
  consoleGuard: ConsoleGuard;
  /** A page with its own storage and network state: another phone. */
  secondPage: Page;
  /** Resets the server's clock and rate limits before each test. */
  serverReset: void;
}

async function prepareContext(context: BrowserContext, consoleGuard: ConsoleGuard): Promise<void> {
  consoleGuard.watchContext(context);
  await context.addInitScript((apiUrl) => {
    Object.assign(globalThis, { WAYLARK_API_URL: apiUrl });
  }, getAddresses().apiUrl);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, use) => use(getAddresses().webUrl),
  serverReset: [
    async ({}, use) => {
      await callApi("POST /dev/clock/reset");
      await callApi("POST /dev/rate-limits/reset");
      await use();
    },
    { auto: true },
  ],
  account: async ({}, use) => use(await createAccount()),
  consoleGuard: async ({}, use) => {
    const consoleGuard = new ConsoleGuard();
    await use(consoleGuard);
    expect(consoleGuard.listUnexpectedMessages(), "console errors and warnings").toEqual([]);
  },
  context: async ({ context, consoleGuard }, use) => {
    await prepareContext(context, consoleGuard);
    await use(context);
    await context.unrouteAll({ behavior: "ignoreErrors" });
  },
  secondPage: async ({ browser, consoleGuard }, use) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleGuard);
    await use(await context.newPage());
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await context.close();
  },
});
