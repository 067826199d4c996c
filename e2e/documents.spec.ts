import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

import {
  callApi,
  createPlan,
  createTrip,
  expect,
  getDay,
  goOffline,
  goOnline,
  openApp,
  pullRecords,
  test,
  type TestAccount,
} from "./support";
import {
  chooseFile,
  createImageFile,
  createPdfFile,
  expectPdfDrawn,
  getDocumentRow,
  uploadDocument,
} from "./support/documents";
import { addCompanion } from "./support/sharing";

async function createTripWithPlan(account: TestAccount, tripFields = {}) {
  const trip = await createTrip(account, tripFields);
  return { trip, plan: await createPlan(account, trip) };
}

async function listAttachments(account: TestAccount) {
  return (await pullRecords(account)).attachments;
}

function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open("attachments")).keys()).length);
}

test("a file attached offline opens after a restart and uploads on reconnect", async ({
  page,
  account,
}) => {
  const { plan } = await createTripWithPlan(account);
  const file = createPdfFile("../Bilhete nº 1.pdf");
  await openApp(page, account, `/plans/${plan.id}`);
  await page.getByRole("button", { name: "Add document" }).click();
  await goOffline(page);

  await chooseFile(page, file);
  await expect(getDocumentRow(page, "Ticket", "Ready offline · Waiting to sync")).toBeVisible();
  await page.reload();
  await getDocumentRow(page, "Ticket").click();
  await expectPdfDrawn(page, "Ticket");
  await goOnline(page);

  await expect
    .poll(() => listAttachments(account))
    .toMatchObject([{ kind: "ticket", fileName: "Bilhete nº 1.pdf", isPrivate: false }]);
  const [{ id }] = await listAttachments(account);
  expect(await callApi(`GET /attachments/${id}/content`, { account })).toBe(file.buffer.toString());
});

test("a visa photo is private until its owner shares it", async ({ page, account }) => {
  const { trip, plan } = await createTripWithPlan(account);
  const companion = await addCompanion(account, trip);
  await openApp(page, account, `/plans/${plan.id}`);
  await page.getByRole("button", { name: "Add document" }).click();
  await page.getByRole("radio", { name: "Visa" }).click();
  await chooseFile(page, await createImageFile(page), "Choose a photo");
  await expect.poll(() => listAttachments(account)).toMatchObject([{ isPrivate: true }]);
  expect(await listAttachments(companion)).toEqual([]);

  await page.getByRole("button", { name: "Options for Visa" }).click();
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await page.getByRole("switch", { name: "Private" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect.poll(() => listAttachments(companion)).toMatchObject([{ kind: "visa" }]);
});

test("a file of exactly 10 MB is accepted and one byte more is refused", async ({
  page,
  account,
}) => {
  const { plan } = await createTripWithPlan(account);
  const maxBytes = 10 * 1024 * 1024;
  await openApp(page, account, `/plans/${plan.id}`);
  await page.getByRole("button", { name: "Add document" }).click();

  await chooseFile(page, { ...createPdfFile(), buffer: Buffer.alloc(maxBytes + 1) });
  await expect(page.getByRole("alert")).toContainText("This file is 10.1 MB");
  await chooseFile(page, { ...createPdfFile(), buffer: Buffer.alloc(maxBytes) });

  await expect.poll(() => listAttachments(account)).toMatchObject([{ sizeBytes: maxBytes }]);
});

test("a file of a past trip downloads when it is opened", async ({ page, account }) => {
  const pastDates = { startDate: getDay(-20), endDate: getDay(-18) };
  const { trip, plan } = await createTripWithPlan(account, pastDates);
  await uploadDocument(account, plan);
  await openApp(page, account, `/trips/${trip.id}/documents`);

  await getDocumentRow(page, "Boarding pass", "Not downloaded").click();
  await expectPdfDrawn(page);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getDocumentRow(page, "Boarding pass", "Ready offline")).toBeVisible();
});

test("the viewer swipes between a plan's files and zooms a photo", async ({ page, account }) => {
  const { plan } = await createTripWithPlan(account);
  const boardingPass = await uploadDocument(account, plan);
  await uploadDocument(account, plan, { kind: "ticket", file: await createImageFile(page) });
  await openApp(page, account, `/documents/${boardingPass.id}`);
  await expectPdfDrawn(page);

  await page.mouse.move(195, 420);
  await page.mouse.wheel(390, 0);
  await expect(page.getByText("2 of 2")).toBeVisible();
  const photo = page.getByAltText("Ticket document");
  await expect(photo).toBeInViewport({ ratio: 1 });
  await page.mouse.dblclick(195, 420);

  await expect.poll(async () => Math.round((await photo.boundingBox()).width)).toBe(975);
});

test("the viewer opens at the chosen file", async ({ page, account }) => {
  const { plan } = await createTripWithPlan(account);
  await uploadDocument(account, plan);
  await uploadDocument(account, plan, { kind: "ticket" });
  await openApp(page, account, `/plans/${plan.id}`);

  await getDocumentRow(page, "Ticket").click();

  await expectPdfDrawn(page, "Ticket");
  await expect(page.getByText("2 of 2")).toBeVisible();
});

test("a type that the app cannot show goes to the share sheet", async ({ page, account }) => {
  const { plan } = await createTripWithPlan(account);
  const file = {
    name: "Route.gpx",
    mimeType: "application/gpx+xml",
    buffer: Buffer.from("<gpx/>"),
  };
  await uploadDocument(account, plan, { kind: "other", file });
  await openApp(page, account, `/plans/${plan.id}`);

  const downloadEvent = page.waitForEvent("download");
  await getDocumentRow(page, "Route").click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe("Route.gpx");
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test("Undo restores a deleted document offline after the delete has synced", async ({
  page,
  account,
}) => {
  const { plan } = await createTripWithPlan(account);
  await uploadDocument(account, plan);
  await openApp(page, account, `/plans/${plan.id}`);
  await expect(getDocumentRow(page, "Boarding pass", "Ready offline")).toBeVisible();
  await page.getByRole("button", { name: "Options for Boarding pass" }).click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await expect.poll(() => listAttachments(account)).toEqual([]);
  await goOffline(page);

  await page.getByRole("button", { name: "Undo" }).click();

  await getDocumentRow(page, "Boarding pass", "Ready offline").click();
  await expectPdfDrawn(page);
});

test("a removed companion's phone drops the trip's files", async ({ page, account }) => {
  const { trip, plan } = await createTripWithPlan(account);
  const companion = await addCompanion(account, trip);
  await uploadDocument(account, plan);
  await openApp(page, companion, `/plans/${plan.id}`);
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  await callApi(`DELETE /trips/${trip.id}/members/${companion.id}`, { account });

  await expect(page.getByText("This plan is no longer here")).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
