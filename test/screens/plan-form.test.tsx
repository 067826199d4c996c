import { fireEvent, screen } from "expo-router/testing-library";

import { buildFlight, buildHotel, buildPlan, buildTrip, TRIP_ID } from "../factories";
import { fillFields } from "../fill-fields";
import { pressControl } from "../press-control";
import { flushUpdates, renderApp } from "../render-app";

function openForm(query: string, plans = []) {
  return renderApp({ url: `/sheets/plan?${query}`, records: { trips: [buildTrip()], plans } });
}

function pickOption(fieldName: RegExp, query: string, optionName: RegExp) {
  fireEvent.press(screen.getByRole("button", { name: fieldName }));
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  fireEvent.press(screen.getByRole("radio", { name: optionName }));
}

it("names the airline of a typed flight number", async () => {
  await openForm(`tripId=${TRIP_ID}`);

  fillFields({ "Flight number": "tp217" });

  expect(screen.getByText("TAP Air Portugal")).toBeOnTheScreen();
});

it("takes the zone from the airport found by its city", async () => {
  const app = await openForm(`tripId=${TRIP_ID}`);

  pickOption(/^From/, "kathmandu", /KTM/);
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([
    { fields: { depAirport: "KTM", timezone: "Asia/Kathmandu", date: "2027-05-04" } },
  ]);
});

it("asks for no deadline once the booking is marked as not refundable", async () => {
  await openForm(`tripId=${TRIP_ID}`);
  expect(screen.getByText("Free cancellation ends")).toBeOnTheScreen();

  await pressControl("No", "radio");

  expect(screen.queryByText("Free cancellation ends")).toBeNull();
});

it("asks for the zones of an airport that is not listed", async () => {
  await openForm(`tripId=${TRIP_ID}`);

  pickOption(/^To/, "qqq", /Use QQQ/);

  expect(screen.getByRole("button", { name: /^End time zone/ })).toBeOnTheScreen();
});

it("refuses an arrival before the departure until it is corrected", async () => {
  const flight = buildFlight();
  const app = await openForm(`planId=${flight.id}`, [flight]);
  fillFields({ "End time": "05:20" });

  await pressControl("Save");
  expect(screen.getByText(/This lands before it takes off/)).toBeOnTheScreen();
  expect(await app.listQueuedChanges()).toEqual([]);
  fillFields({ "End date": "2027-05-05" });
  await flushUpdates();
  expect(screen.queryByText(/This lands before it takes off/)).toBeNull();
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([
    { fields: { endDate: "2027-05-05", endTime: "05:20" } },
  ]);
});

it("saves another type after the first one was refused", async () => {
  const app = await openForm(`tripId=${TRIP_ID}`);
  fillFields({ "Flight number": "not a flight" });
  await pressControl("Save");

  fireEvent.press(screen.getByRole("radio", { name: "Dining" }));
  fillFields({ Restaurant: " Ramiro " });
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([
    { fields: { type: "restaurant", title: "Ramiro" } },
  ]);
});

it("does not title a flight with a name typed for another type", async () => {
  const app = await openForm(`tripId=${TRIP_ID}&type=activity`);
  fillFields({ Name: "Fado night" });

  await pressControl("Flight", "radio");
  fillFields({ "Flight number": "TP 217" });
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([{ fields: { title: "Flight TP 217" } }]);
});

it("keeps a typed name across changes of type", async () => {
  await openForm(`tripId=${TRIP_ID}&type=activity`);
  fillFields({ Name: "Ramiro" });

  await pressControl("Train", "radio");
  await pressControl("Dining", "radio");

  expect(screen.getByLabelText("Restaurant")).toHaveDisplayValue("Ramiro");
});

it("sends only the note when a companion moved the plan while the form was open", async () => {
  const dinner = buildPlan({ type: "restaurant", startTime: "20:00" });
  const app = await openForm(`planId=${dinner.id}`, [dinner]);
  fillFields({ Notes: "Window table" });

  await app.receiveChanges({ plans: [{ ...dinner, startTime: "21:00" }] });
  await pressControl("Save");

  const [change] = await app.listQueuedChanges();
  expect(change.fields).toEqual({ notes: "Window table" });
});

it("clears only the review flags when a partial import is saved as it is", async () => {
  const hotel = buildHotel({ endDate: undefined, endTime: undefined, reviewFields: ["endDate"] });
  const app = await openForm(`planId=${hotel.id}`, [hotel]);

  await pressControl("Save");

  const [change] = await app.listQueuedChanges();
  expect(change.fields).toEqual({ reviewFields: [] });
});

it("marks a plan as cancelled", async () => {
  const hotel = buildHotel();
  const app = await openForm(`planId=${hotel.id}`, [hotel]);

  fireEvent.press(screen.getByRole("switch", { name: "Cancelled" }));
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([{ fields: { status: "cancelled" } }]);
});

it("changes the confirmation code on every leg of the booking", async () => {
  const booking = { bookingId: "booking", confirmationCode: "OLD123" };
  const legs = [buildFlight(booking), buildFlight({ ...booking, date: "2027-05-08" })];
  const app = await openForm(`planId=${legs[0].id}`, legs);

  fillFields({ "Confirmation code": "NEW456" });
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject(
    legs.map(({ id }) => ({ recordId: id, fields: { confirmationCode: "NEW456" } })),
  );
});

it("does not ask a further leg for the booking's total again", async () => {
  const flight = buildFlight({ pricePaid: "300.00", currency: "USD" });

  await openForm(`legOf=${flight.id}`, [flight]);

  expect(screen.queryByLabelText("Total paid")).toBeNull();
  expect(screen.getByRole("button", { name: "From, LIS Lisbon" })).toBeOnTheScreen();
});

it("requires a trip when none was given, then adds the plan to the chosen one", async () => {
  const app = await openForm("type=activity");
  fillFields({ Name: "Fado night" });
  await pressControl("Save");
  expect(screen.getByText("Choose a trip.")).toBeOnTheScreen();

  await pressControl("Trip");
  fireEvent.press(screen.getByRole("radio", { name: /Lisbon/ }));
  await pressControl("Save");

  expect(await app.listQueuedChanges()).toMatchObject([
    { fields: { tripId: TRIP_ID, date: "2027-05-04" } },
  ]);
});

it("asks before closing a changed form", async () => {
  const app = await openForm(`tripId=${TRIP_ID}`);
  jest.mocked(app.services.dialogs.confirm).mockResolvedValue(false);
  fillFields({ "Flight number": "TP 217" });

  await pressControl("Cancel");

  expect(app.services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByDisplayValue("TP 217")).toBeOnTheScreen();
});

it("closes an unchanged form without asking", async () => {
  const app = await openForm(`tripId=${TRIP_ID}`);
  await pressControl("Hotel", "radio");

  await pressControl("Cancel");

  expect(app.services.dialogs.confirm).not.toHaveBeenCalled();
  expect(screen).toHavePathname("/");
});

it("keeps the typed text and disables Save when the plan is deleted elsewhere", async () => {
  const plan = buildPlan();
  const app = await openForm(`planId=${plan.id}`, [plan]);
  fillFields({ Notes: "Sit on the left" });

  await app.receiveChanges({ removedRecords: [{ collection: "plans", id: plan.id }] });

  expect(screen.getByText("This plan is no longer here")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Sit on the left")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
