import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";

import type { AttachmentKind } from "@/libs/api/generated";

import type { TestAccount } from "./accounts";
import { callApi } from "./api";

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A one-page PDF whose lower half is black. */
export function createPdfFile(name = "boarding-pass.pdf"): TestFile {
  const source = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]/Contents 4 0 R>> endobj
4 0 obj <</Length 16>> stream
0 0 200 100 re f
endstream endobj
trailer <</Root 1 0 R>>`;
  return { name, mimeType: "application/pdf", buffer: Buffer.from(source) };
}

/** A PNG of a ticket with a striped barcode, drawn in `page`. */
export async function createImageFile(page: Page, name = "ticket.png"): Promise<TestFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 720, height: 900 });
    const context = canvas.getContext("2d");
    context.fillStyle = "white";
    context.fillRect(0, 0, 720, 900);
    context.fillStyle = "black";
    context.font = "bold 56px sans-serif";
    context.fillText("Admit two", 80, 160);
    for (let x = 80; x < 640; x += 14) context.fillRect(x, 520, 3 + (x % 9), 280);
    return canvas.toDataURL();
  });
  return { name, mimeType: "image/png", buffer: Buffer.from(dataUrl.split(",")[1], "base64") };
}

/** Attaches a file through the API, as another phone would. The default is a PDF boarding pass. */
export async function uploadDocument(
  account: TestAccount,
  plan: { id: string },
  {
    kind = "boarding_pass",
    file = createPdfFile(),
  }: { kind?: AttachmentKind; file?: TestFile } = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  const body = new FormData();
  body.set("planId", plan.id);
  body.set("kind", kind);
  body.set("file", new File([file.buffer], file.name, { type: file.mimeType }));
  await callApi(`PUT /attachments/${id}`, { account, body });
  return { id };
}

/** Chooses `file` in the open "Add document" sheet. */
export async function chooseFile(page: Page, file: TestFile, source = "Choose a file") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: source }).click();
  await (await fileChooser).setFiles(file);
}

/** The row of a document in Plan Detail or Documents. Its name ends with its status. */
export function getDocumentRow(page: Page, title: string, status = ""): Locator {
  return page.getByRole("button", { name: new RegExp(`^Open ${title}, .*${status}`) });
}

/** Checks that the viewer has drawn the page of `createPdfFile`: white above, black below. */
export async function expectPdfDrawn(page: Page, title = "Boarding pass"): Promise<void> {
  const pdfPage = page.getByRole("img", { name: `${title} document, page 1` });
  await expect(pdfPage).toBeInViewport();
  const redValues = await pdfPage.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(1, 4).getContext("2d");
    context.drawImage(image, 0, 0, 1, 4);
    const { data } = context.getImageData(0, 0, 1, 4);
    return [data[0], data[12]];
  });
  expect(redValues).toEqual([255, 0]);
}
