import type { Page } from "@playwright/test";

import type { TestAccount } from "./accounts";

/** Opens `url` signed in. The session persists, so `page.reload()` acts as reopening the app. */
export async function openApp(page: Page, testAccount: TestAccount, url = "/"): Promise<void> {
  const { token, password, ...account } = testAccount;
  const initScript = await page.addInitScript(
    (session) => Object.assign(globalThis, { WAYLARK_SESSION: session }),
    { token, account },
  );
  await page.goto(url);
  // dev/preset-session.ts deletes the variable once the session is stored.
  await page.waitForFunction(() => !("WAYLARK_SESSION" in globalThis));
  await initScript.dispose();
}
