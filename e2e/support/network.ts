import type { Page } from "@playwright/test";

import { getAddresses } from "./addresses";

/** Airplane mode. The app's own files stay available, as on a phone, so the page can reload. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(`${getAddresses().webUrl}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(`${getAddresses().webUrl}/**`);
}
