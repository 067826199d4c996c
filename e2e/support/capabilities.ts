import type { Page } from "@playwright/test";

import type { Capabilities } from "@/libs/api/generated";

/** Makes the page see a deployment with other capabilities. Call it before the app opens. */
export async function overrideCapabilities(
  page: Page,
  overrides: Partial<Capabilities>,
): Promise<void> {
  await page.route("**/capabilities", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}
