import type { Page } from "@playwright/test";

import {
  addCompanion,
  buildHotelEmail,
  buildHotelText,
  createEmailAddress,
  createTrip,
  expect,
  forwardEmail,
  openApp,
  pullRecords,
  sendEmail,
  test,
} from "./support";

const IMPORT_TIMEOUT = { timeout: 60_000 };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

test("a new account shows its forwarding address and copies it", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Continue with email").click();
  await page.getByLabel("Name", { exact: true }).fill("Sam Okafor");
  await page.getByLabel("Email", { exact: true }).fill(createEmailAddress());
  await page.getByLabel("Password", { exact: true }).fill("a long enough password");
  await getButton(page, "Create account").click();

  const address = await page.getByText(/@in\.waylark\.example$/).innerText();
  await getButton(page, "Copy address").click();

  await expect(page.getByText("Address copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(address);
});

test("a forwarded hotel confirmation becomes a trip with one plan", async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText(account.forwardingAddress)).toBeVisible();

  await forwardEmail(account, buildHotelEmail());

  await expect(page.getByText("Lisbon", { exact: true })).toBeVisible(IMPORT_TIMEOUT);
  await expect(page.getByText(/\b1 plan\b/)).toBeVisible();
  await expect(page.getByText("Casa do Miradouro")).toBeVisible();
  expect((await pullRecords(account)).plans).toMatchObject([{ type: "hotel" }]);
});

test("a forward from an unlisted address gives a notice and no plan", async ({ page, account }) => {
  await openApp(page, account);

  await forwardEmail(account, buildHotelEmail(), { from: "sam@work.example" });
  await page.getByRole("tab", { name: /Alerts/ }).click();

  await expect(page.getByText("sam@work.example isn’t an allowed sender.")).toBeVisible();
  expect(await pullRecords(account)).toMatchObject({ plans: [], trips: [], inboundEmails: [] });
});

test("a sender allowed from its notice can forward a booking", async ({ page, account }) => {
  await forwardEmail(account, buildHotelEmail(), { from: "sam@work.example" });
  await openApp(page, account, "/alerts");

  await getButton(page, "Allow this sender").click();
  await expect(page.getByText("Allowed. Forward the email again.")).toBeVisible();
  await forwardEmail(account, buildHotelEmail(), { from: "sam@work.example" });

  await page.getByRole("tab", { name: /Trips/ }).click();
  await expect(page.getByText("Casa do Miradouro")).toBeVisible(IMPORT_TIMEOUT);
});

test("pasted text becomes a plan", async ({ page, account }) => {
  await openApp(page, account, "/imports");

  await getButton(page, "Paste a confirmation").click();
  await page.getByLabel("Confirmation text", { exact: true }).fill(buildHotelText());
  await getButton(page, "Import").click();

  await expect(getButton(page, /^Casa do Miradouro/)).toBeVisible(IMPORT_TIMEOUT);
});

test("a failed import shows its text and leads to the plan form", async ({ page, account }) => {
  await createTrip(account);
  await openApp(page, account, "/imports");
  const text = "Meet me at the marina an hour before sunset.";

  await sendEmail({ from: account.email, to: account.forwardingAddress, subject: "Sail", text });
  await getButton(page, /Not added/).click(IMPORT_TIMEOUT);
  await expect(page.getByText(text)).toBeVisible();
  await getButton(page, "Add manually").click();
  await getButton(page, /^Lisbon/).click();

  await expect(page).toHaveURL(/\/sheets\/plan\?tripId=/);
});

test("a booking reaches someone else's trip only when it is moved", async ({ page, account }) => {
  const trip = await createTrip(account, { name: "Portugal" });
  const companion = await addCompanion(account, trip);
  await openApp(page, companion, "/alerts");
  await forwardEmail(companion, buildHotelEmail());

  await getButton(page, "Move to Portugal").click(IMPORT_TIMEOUT);
  await expect(page.getByRole("alertdialog")).toContainText("Sam Rivera will be able to see");
  expect((await pullRecords(account)).plans).toEqual([]);
  await getButton(page, "Move").click();

  await expect.poll(async () => (await pullRecords(account)).plans).toHaveLength(1);
  await expect.poll(async () => (await pullRecords(companion)).trips).toHaveLength(1);
});
