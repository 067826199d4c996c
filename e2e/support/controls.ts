import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Screens lower in the stack stay mounted, and can have a field with the same label. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole("alertdialog").getByRole("button", { name }).click();
}
