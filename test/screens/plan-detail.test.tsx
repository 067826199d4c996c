import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { buildFlight, buildHotel, buildPlan, buildTrip } from "../factories";
import { flushUpdates, renderApp } from "../render-app";

const COMPANION = { userId: "account-2", displayName: "Mia Tanaka", email: "mia@example.com" };

function openPlan(plan, { otherPlans = [], trip = buildTrip() } = {}) {
  return renderApp({
    url: `/plans/${plan.id}`,
    records: { trips: [trip], plans: [plan, ...otherPlans] },
  });
}

function openMenu() {
  fireEvent.press(screen.getByRole("button", { name: "Plan options" }));
}

it("shows the cancellation deadline in the hotel's zone", async () => {
  await openPlan(buildHotel({ timezone: "Asia/Tokyo", freeCancelUntil: "2099-05-02T09:00:00Z" }));

  expect(screen.getByText(/^Free cancellation ends May 2, 6:00\sPM hotel time/)).toBeOnTheScreen();
});

it("shows the real duration of a night train when the clocks go back", async () => {
  await openPlan(
    buildPlan({
      type: "train",
      date: "2027-10-30",
      startTime: "21:40",
      timezone: "Europe/Zurich",
      endDate: "2027-10-31",
      endTime: "07:55",
      endTimezone: "Europe/Vienna",
    }),
  );

  expect(screen.getByText("11h 15m · Trains aren’t tracked live")).toBeOnTheScreen();
});

it.each([
  [/^Phone/, "tel:+351210000000"],
  [/^Address/, expect.stringMatching(/=Rua%20A%20%26%20B%2012$/)],
])("opens the link of %s", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openPlan(buildHotel({ phoneNumber: "+351 210 000 000", address: "Rua A & B 12" }));

  fireEvent.press(screen.getByRole("link", { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ["coordinates", buildHotel({ latitude: 0, longitude: 6.5 }), 1],
  ["airports", buildFlight(), 1],
  ["only an address", buildHotel({ address: "Rua das Flores 12" }), 0],
])("decides on the map for a plan with %s", async (_, plan, expectedCount) => {
  await openPlan(plan);

  expect(screen.queryAllByLabelText(/^Map of/)).toHaveLength(expectedCount);
});

it("shows the booking's total and its first leg on a later leg", async () => {
  const outbound = buildFlight({ bookingId: "booking", pricePaid: "300.00", currency: "USD" });
  const inbound = buildFlight({ bookingId: "booking", title: "Home", date: "2027-05-08" });

  await openPlan(inbound, { otherPlans: [outbound] });

  expect(screen.getByText("Total for 2 legs")).toBeOnTheScreen();
  expect(screen.getByText("$300")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Amsterdam to Lisbon/ })).toBeOnTheScreen();
});

it.each([
  ["manual", "Added by Mia Tanaka"],
  ["email", "Added from Mia Tanaka’s email"],
  ["assistant", "Added by Mia Tanaka’s AI assistant"],
])("names the origin of a companion's %s plan", async (source, expected) => {
  const plan = buildPlan({ source, createdBy: COMPANION.userId });

  await openPlan(plan, { trip: buildTrip({ members: [COMPANION] }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("does not offer a companion to move someone else's plan to another trip", async () => {
  const trip = buildTrip({ ownerId: COMPANION.userId });
  await openPlan(buildPlan({ createdBy: COMPANION.userId }), { trip });

  openMenu();

  expect(screen.getByRole("menuitem", { name: "Move to day" })).toBeOnTheScreen();
  expect(screen.queryByRole("menuitem", { name: "Move to another trip" })).toBeNull();
});

it("deletes a plan and restores it with Undo", async () => {
  const app = await openPlan(buildPlan());
  openMenu();
  fireEvent.press(screen.getByRole("menuitem", { name: "Delete" }));
  await flushUpdates();

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(await app.listQueuedChanges()).toMatchObject([
    { fields: { deletedAt: expect.any(String) } },
    { fields: { deletedAt: null } },
  ]);
});

it("says so when the plan is deleted while it is open", async () => {
  const plan = buildPlan();
  const app = await openPlan(plan);

  await app.receiveChanges({ removedRecords: [{ collection: "plans", id: plan.id }] });

  expect(screen.getByText("This plan is no longer here")).toBeOnTheScreen();
});

it("starts a travel credit from a cancelled flight", async () => {
  await openPlan(buildFlight({ status: "cancelled", carrierCode: "UA", currency: "CAD" }));

  fireEvent.press(screen.getByRole("button", { name: /^Got a travel credit/ }));
  await flushUpdates();

  expect(screen.getByLabelText("Airline")).toHaveDisplayValue("United Airlines");
  expect(screen.getByRole("button", { name: /^Currency, CAD/ })).toBeOnTheScreen();
});

it("asks for no boarding pass on a cancelled flight", async () => {
  await openPlan(buildFlight({ status: "cancelled" }));

  expect(screen.getByText("Add a receipt or file")).toBeOnTheScreen();
});

it("asks for no ticket on a hotel", async () => {
  await openPlan(buildHotel());

  expect(screen.getByText("Add a receipt or file")).toBeOnTheScreen();
});

it("does not repeat a rental company that is the title", async () => {
  await openPlan(buildPlan({ type: "car", title: "Sixt", company: "Sixt" }));

  expect(screen.queryByText("Company")).toBeNull();
});

it("puts a train's coach and seat side by side, before the code", async () => {
  await openPlan(
    buildPlan({ type: "train", coachNumber: "7", seat: "41", confirmationCode: "Q1" }),
  );

  const labels = screen.getAllByText(/^(Coach|Seat|Confirmation)$/);
  expect(labels.map(({ props }) => props.children)).toEqual(["Coach", "Seat", "Confirmation"]);
});
