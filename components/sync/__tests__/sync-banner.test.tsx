import { fireEvent, screen } from "expo-router/testing-library";

import { buildPlan, buildTrip } from "@/test/factories";
import { flushUpdates, renderApp } from "@/test/render-app";

const PLAN = buildPlan({ title: "Tram 28" });
const RECORDS = { trips: [buildTrip()], plans: [PLAN] };
const queueEdits = (editor) => editor.updateRecord("plans", PLAN.id, { notes: "Bring cash" });

it("says Offline until the connection returns", async () => {
  const app = await renderApp({ isOnline: false });
  expect(screen.getByText("Offline")).toBeOnTheScreen();

  await app.setOnline(true);

  expect(screen.queryByText("Offline")).toBeNull();
});

it("counts unsent edits while offline", async () => {
  await renderApp({ records: RECORDS, queueEdits, isOnline: false });

  expect(screen.getByText("1 edit waiting to sync")).toBeOnTheScreen();
});

it("sends waiting edits on Retry", async () => {
  const app = await renderApp({ records: RECORDS, queueEdits });
  app.api.handlers["POST /sync/mutations"] = () => ({ status: 204 });

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await app.listQueuedChanges()).toEqual([]);
  expect(screen.queryByText("1 edit waiting to sync")).toBeNull();
});

it("says what was not saved and why, until it is dismissed", async () => {
  const api = { "POST /sync/mutations": () => ({ status: 404, body: { code: "trip_not_found" } }) };
  await renderApp({ records: RECORDS, queueEdits, api });
  expect(screen.getByText("Couldn’t save your changes to “Tram 28”")).toBeOnTheScreen();
  expect(screen.getByText(/no longer shared with you/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));
  await flushUpdates();

  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});

it("leaves the signed-in screens when a pull is refused", async () => {
  const app = await renderApp();
  app.api.handlers["POST /sync/pull"] = () => ({ status: 401, body: { code: "session_refused" } });

  await app.receiveChanges({});

  expect(screen.getSegments()[0]).toBe("(auth)");
});
