import { act, screen } from "expo-router/testing-library";

import { buildAttachment, buildFlight, buildTrip, TRIP_ID } from "../factories";
import { createFakeServices } from "../fake-services";
import { pressControl } from "../press-control";
import { flushUpdates, renderApp } from "../render-app";

const plan = buildFlight({ date: "2099-05-04" });
const trip = buildTrip({ startDate: "2099-05-04", endDate: "2099-05-08" });
const boardingPass = buildAttachment({ planId: plan.id, kind: "boarding_pass" });
const PICKED_FILE = {
  uri: "file:///cache/scan.pdf",
  fileName: "scan.pdf",
  mimeType: "application/pdf",
  sizeBytes: 52_000,
};

function openApp(url: string, attachments = [boardingPass], options = {}) {
  return renderApp({ url, records: { trips: [trip], plans: [plan], attachments }, ...options });
}

async function openAddSheet(pickResult: object) {
  const app = await openApp(`/plans/${plan.id}`, []);
  jest.mocked(app.services.filePicker.pickFile).mockResolvedValue(pickResult);
  await pressControl("Add document");
  return app;
}

describe("attaching", () => {
  it("queues a visa as private", async () => {
    const app = await openAddSheet({ status: "picked", file: PICKED_FILE });

    await pressControl("Visa", "radio");
    await pressControl("Choose a file");

    expect(await app.listQueuedChanges()).toMatchObject([
      { operation: "upload", fields: { planId: plan.id, kind: "visa", isPrivate: true } },
    ]);
    expect(screen.getByText("Ready offline · Private · Waiting to sync")).toBeOnTheScreen();
  });

  it("asks for the plan when it starts from the trip's Documents screen", async () => {
    const app = await openApp(`/trips/${TRIP_ID}/documents`, []);
    const pickResult = { status: "picked", file: PICKED_FILE };
    jest.mocked(app.services.filePicker.pickFile).mockResolvedValue(pickResult);

    await pressControl("Add document");
    await pressControl(/^Amsterdam to Lisbon/);
    await pressControl("Choose a file");

    expect(await app.listQueuedChanges()).toMatchObject([{ fields: { planId: plan.id } }]);
  });

  it("explains a denied camera permission", async () => {
    await openAddSheet({ status: "denied" });

    await pressControl("Take a photo");

    expect(screen.getByText("Waylark can’t use your camera")).toBeOnTheScreen();
  });

  it("reports a file that could not be copied and queues nothing", async () => {
    const app = await openAddSheet({ status: "picked", file: PICKED_FILE });
    jest.mocked(app.services.fileStore.importFile).mockRejectedValue(new Error("ENOSPC"));

    await pressControl("Choose a file");

    expect(screen.getByText("Couldn’t add this file")).toBeOnTheScreen();
    expect(await app.listQueuedChanges()).toEqual([]);
  });

  it("does not let a companion set the privacy of another traveler's file", async () => {
    const attachment = { ...boardingPass, ownerId: "account-2" };
    const app = await openApp(`/sheets/edit-document?attachmentId=${attachment.id}`, [attachment]);

    await pressControl("Visa", "radio");
    await pressControl("Save");

    const [change] = await app.listQueuedChanges();
    expect(change.fields).toEqual({ kind: "visa" });
  });
});

describe("downloading", () => {
  it("downloads a file of an upcoming trip on reconnect", async () => {
    const app = await openApp(`/plans/${plan.id}`, [boardingPass], { isOnline: false });
    expect(screen.getByText("Not downloaded · 47 KB")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText("Ready offline")).toBeOnTheScreen();
    expect(jest.mocked(app.services.fileStore.downloadFile).mock.calls).toEqual([
      [
        boardingPass.id,
        {
          url: `https://api.waylark.test/attachments/${boardingPass.id}/content`,
          headers: { Authorization: "Bearer test-token" },
        },
      ],
    ]);
  });

  it("retries a failed download, and marks it as offline only then", async () => {
    const app = await openApp(`/plans/${plan.id}`, []);
    jest.mocked(app.services.fileStore.downloadFile).mockRejectedValueOnce(new Error("timeout"));
    await app.receiveChanges({ attachments: [boardingPass] });
    expect(screen.queryByText("Ready offline")).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(1000));
    await flushUpdates();

    expect(screen.getByText("Ready offline")).toBeOnTheScreen();
  });
});

describe("removing files", () => {
  it("removes the files of a trip that is no longer shared", async () => {
    const app = await openApp("/");

    await app.receiveChanges({ removedTripIds: [TRIP_ID] });

    expect(await app.services.fileStore.listFileIds()).toEqual([]);
  });

  it("removes a file that an earlier launch left without a record", async () => {
    const { fileStore } = createFakeServices();
    await fileStore.importFile("orphan", PICKED_FILE.uri);

    await openApp("/", [boardingPass], { services: { fileStore } });

    expect(await fileStore.listFileIds()).toEqual([boardingPass.id]);
  });

  it("keeps a file that is waiting to upload when its plan disappears", async () => {
    const app = await openAddSheet({ status: "picked", file: PICKED_FILE });
    await pressControl("Choose a file");

    await app.receiveChanges({ removedRecords: [{ collection: "plans", id: plan.id }] });

    expect(await app.services.fileStore.listFileIds()).toHaveLength(1);
  });

  it("keeps the files of a deleted plan that Undo can restore", async () => {
    const app = await openApp(`/plans/${plan.id}`);

    await pressControl("Plan options");
    await pressControl("Delete", "menuitem");

    expect(await app.services.fileStore.listFileIds()).toEqual([boardingPass.id]);
  });
});

describe("the viewer", () => {
  it("raises the brightness for a boarding pass and restores it for the next file", async () => {
    const restoreBrightness = jest.fn(async () => {});
    const brightness = { maximizeBrightness: jest.fn(async () => restoreBrightness) };
    const attachments = [boardingPass, buildAttachment({ planId: plan.id })];
    await openApp(`/documents/${boardingPass.id}`, attachments, { services: { brightness } });
    expect(restoreBrightness).not.toHaveBeenCalled();

    await pressControl("Next document");

    expect(screen.getByLabelText("Ticket document")).toBeOnTheScreen();
    expect(brightness.maximizeBrightness).toHaveBeenCalledTimes(1);
    expect(restoreBrightness).toHaveBeenCalledTimes(1);
  });

  it("shares the open file", async () => {
    const app = await openApp(`/documents/${boardingPass.id}`);

    await pressControl("Share");

    expect(app.services.fileStore.shareFile).toHaveBeenCalledWith(boardingPass);
  });

  it("opens a file that was missing offline once the phone reconnects", async () => {
    const app = await openApp(`/documents/${boardingPass.id}`, [boardingPass], { isOnline: false });
    expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByLabelText("Boarding pass document")).toBeOnTheScreen();
  });
});

it("tells two boarding passes apart by file name on the trip's Documents screen", async () => {
  const attachments = ["maya.pdf", "mia.pdf"].map((fileName) =>
    buildAttachment({ planId: plan.id, kind: "boarding_pass", fileName }),
  );

  await openApp(`/trips/${TRIP_ID}/documents`, attachments);

  expect(screen.getByRole("heading", { name: plan.title })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Open Boarding pass, mia.pdf/ })).toBeOnTheScreen();
});
