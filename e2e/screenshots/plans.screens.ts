import type { Page } from "@playwright/test";

import {
  captureScreen,
  createPlan,
  createTrip,
  expect,
  getDay,
  getSeededAccount,
  goOffline,
  goOnline,
  openApp,
  pullRecords,
  test,
  updateRecord,
} from "../support";
import {
  chooseFile,
  createImageFile,
  createPdfFile,
  getDocumentRow,
  uploadDocument,
} from "../support/documents";
import { fillFields, pickFirstMatch } from "../support/plan-form";

const LONG_TITLE = "Sunset sailing on the Tagus with tasting of regional wines and cheeses for two";

async function openSeededApp(page: Page) {
  const account = await getSeededAccount("pro");
  const { plans } = await pullRecords(account);
  await openApp(page, account);
  await expect(page.getByRole("button", { name: /^Lisbon, / })).toBeVisible();
  return (title: string) => plans.find((plan) => plan.title === title);
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole("heading", { name }).first()).toBeVisible();
}

test("plan detail", async ({ page }) => {
  const findPlan = await openSeededApp(page);
  for (const [name, title, options] of [
    ["flight", "Boston to Lisbon", { narrow: true, height: 1800 }],
    ["hotel", "Casa do Miradouro", { narrow: true, height: 1400 }],
    ["car", "Sixt", { narrow: true }],
    ["train", "Tokyo to Kyoto", {}],
    ["restaurant", "Dinner in Alfama", { narrow: true }],
    ["activity", "Pena Palace", {}],
    ["needs-review", "Rossio to Sintra", {}],
  ] as const) {
    await page.goto(`/plans/${findPlan(title).id}`);
    await expectHeading(page, title);
    await captureScreen(page, `plan-${name}`, options);
  }
  await page.getByRole("button", { name: "Plan options" }).click();
  await captureScreen(page, "plan-menu");
});

test("plan detail states", async ({ page, account }) => {
  const plan = await createPlan(account, await createTrip(account), {
    title: LONG_TITLE,
    status: "cancelled",
    notes: "Called off because of the wind. The refund takes five days.",
  });
  await openApp(page, account, `/plans/${plan.id}`);
  await expectHeading(page, LONG_TITLE);
  await captureScreen(page, "plan-cancelled", { narrow: true });

  await updateRecord(account, "plans", plan.id, { deletedAt: new Date().toISOString() });
  await expectHeading(page, "This plan is no longer here");
  await captureScreen(page, "plan-deleted");
});

test("plan edited offline, then deleted under its form", async ({ page, account }) => {
  const plan = await createPlan(account, await createTrip(account));
  await openApp(page, account, `/plans/${plan.id}`);
  await expectHeading(page, plan.title);
  await goOffline(page);
  await page.goto(`/sheets/plan?planId=${plan.id}`);
  await fillFields(page, { "Start time": "09:30" });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Save" })).toBeHidden();
  await page.goto(`/plans/${plan.id}`);
  await expect(page.getByText("1 edit waiting to sync").last()).toBeVisible();
  await captureScreen(page, "plan-offline");

  await goOnline(page);
  await page.goto(`/sheets/plan?planId=${plan.id}`);
  await expectHeading(page, "Edit activity");
  await updateRecord(account, "plans", plan.id, { deletedAt: new Date().toISOString() });
  await expect(page.getByText("Changes can’t be saved.")).toBeVisible();
  await captureScreen(page, "plan-form-deleted");
});

test("plan form", async ({ page }) => {
  const findPlan = await openSeededApp(page);
  const hotel = findPlan("Casa do Miradouro");
  await page.goto(`/sheets/plan?tripId=${hotel.tripId}&date=${hotel.date}`);
  for (const label of ["Hotel", "Car", "Train", "Dining", "Activity", "Flight"]) {
    await page.getByRole("radio", { name: label }).click();
    await captureScreen(page, `plan-form-${label.toLowerCase()}`);
  }

  await page.getByRole("button", { name: "From" }).click();
  await page.getByRole("searchbox").fill("lond");
  await captureScreen(page, "plan-form-airport-search");
  await page.getByRole("radio", { name: /^LHR/ }).click();
  await pickFirstMatch(page, "To", "BOS");
  await fillFields(page, {
    "Flight number": "BA 213",
    "Start time": "11:40",
    "End date": hotel.date,
    "End time": "05:20",
    "Confirmation code": "K7Q2PL",
    "Total paid": "1,284.40",
  });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("This lands before it takes off.")).toBeVisible();
  await captureScreen(page, "plan-form-error", { narrow: true });

  await page.goto(`/sheets/plan?planId=${hotel.id}`);
  await expectHeading(page, "Edit hotel");
  await captureScreen(page, "plan-form-edit", { narrow: true, height: 1880 });

  await page.goto(`/sheets/plan?legOf=${findPlan("Boston to Chicago").id}`);
  await expectHeading(page, "New leg");
  await captureScreen(page, "plan-form-leg");

  await page.goto("/sheets/plan");
  await expectHeading(page, "New flight");
  await captureScreen(page, "plan-form-no-trip");
});

test("documents", async ({ page }) => {
  const findPlan = await openSeededApp(page);
  await page.goto(`/trips/${findPlan("Pena Palace").tripId}/documents`);
  await expect(getDocumentRow(page, "Ticket", "Ready offline")).toBeVisible();
  await captureScreen(page, "documents-populated", { narrow: true });

  await getDocumentRow(page, "Boarding pass").click();
  await expect(page.getByRole("img", { name: "Boarding pass document" })).toBeVisible();
  await captureScreen(page, "document-pdf", { narrow: true });
});

test("document states", async ({ page, account }) => {
  const trip = await createTrip(account, { startDate: getDay(-9), endDate: getDay(-7) });
  const plan = await createPlan(account, trip);
  await openApp(page, account, `/trips/${trip.id}/documents`);
  await expectHeading(page, "No documents yet");
  await captureScreen(page, "documents-empty");

  await page.getByRole("button", { name: "Add document" }).click();
  await expectHeading(page, "Which plan is it for?");
  await captureScreen(page, "document-choose-plan");
  await page.getByRole("button", { name: /^Ride tram 28/ }).click();
  await expectHeading(page, "Add document");
  await captureScreen(page, "document-add", { narrow: true });
  await chooseFile(page, { ...createPdfFile(), buffer: Buffer.alloc(14_000_000) });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "document-too-large");
  await page.evaluate(() => localStorage.setItem("filePermission", "denied"));
  await page.getByRole("button", { name: "Take a photo" }).click();
  await captureScreen(page, "document-permission-denied");
  await page.evaluate(() => localStorage.removeItem("filePermission"));

  await uploadDocument(account, plan, { kind: "visa", file: createPdfFile("e-visa.pdf") });
  await expect(page.getByText("Not downloaded")).toBeAttached();
  await goOffline(page);
  await chooseFile(page, await createImageFile(page), "Choose a photo");
  await expect(getDocumentRow(page, "Ticket", "Waiting to sync")).toBeVisible();
  await captureScreen(page, "documents-offline");

  await getDocumentRow(page, "Ticket").click();
  await expect(page.getByAltText("Ticket document")).toBeVisible();
  await captureScreen(page, "document-image");
  await page.getByRole("button", { name: "Next document" }).click();
  await expectHeading(page, "Not on this phone yet");
  await captureScreen(page, "document-not-downloaded");

  await page.getByRole("button", { name: "Options for Visa" }).click();
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await expectHeading(page, "Edit document");
  await captureScreen(page, "document-edit");
});

test("deleted document", async ({ page, account }) => {
  await openApp(page, account, "/documents/deleted");
  await expectHeading(page, "This document is no longer here");
  await captureScreen(page, "document-deleted");
});
