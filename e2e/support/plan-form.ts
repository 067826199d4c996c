import type { Page } from "@playwright/test";

/** Fills text, date and time fields by their labels, in order. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Opens the picker labeled `label`, searches for `query` and chooses the first match. */
export async function pickFirstMatch(page: Page, label: string, query: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}(,|$)`) }).click();
  const picker = page.getByRole("dialog", { name: label });
  await picker.getByRole("searchbox").fill(query);
  await picker.getByRole("radio").first().click();
}
