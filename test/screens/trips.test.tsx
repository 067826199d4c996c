import { fireEvent, screen } from "expo-router/testing-library";

import { addDays, getToday } from "@/libs/time/days";
import {
  buildFlight,
  buildHotel,
  buildPlan,
  buildPullResponse,
  buildTrip,
  TRIP_ID,
} from "@/test/factories";
import {
  buildFlightStatus,
  DELAY_OF_45_MINUTES,
  FLIGHT,
  TWO_HOURS_BEFORE,
} from "@/test/flight-factories";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

const getDay = (dayOffset) => addDays(getToday(), dayOffset);
const buildTripIn = (dayOffset, overrides = {}) =>
  buildTrip({ startDate: getDay(dayOffset), endDate: getDay(dayOffset + 3), ...overrides });
const buildMember = (name) => ({ userId: name, displayName: name, email: `${name}@example.com` });
const OWNER = buildTrip().members[0];

describe("the Trips tab", () => {
  it("shows the forwarding address when there are no trips", async () => {
    await renderApp();

    expect(screen.getByText("Your first trip is one email away")).toBeOnTheScreen();
    expect(screen.getByText(/maya-7k2q9x/)).toBeOnTheScreen();
  });

  it("features the next trip that is not cancelled", async () => {
    const trips = [buildTripIn(5), buildTripIn(20, { id: "porto", name: "Porto" })];
    const plans = [
      buildPlan({ date: getDay(5), status: "cancelled" }),
      buildPlan({ date: getDay(20), tripId: "porto", title: "Wine cellar" }),
    ];
    await renderApp({ records: { trips, plans } });

    expect(screen.getByRole("button", { name: /^Next: Wine cellar/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Lisbon, (?!In ).*Cancelled$/ })).toBeOnTheScreen();
  });

  it("puts the delay on its own line beside a gate", async () => {
    jest.useFakeTimers({ now: TWO_HOURS_BEFORE });
    const flightStatuses = [buildFlightStatus({ ...DELAY_OF_45_MINUTES, gate: "A14" })];
    await renderApp({ records: { trips: [buildTrip()], plans: [FLIGHT], flightStatuses } });

    expect(screen.getByText(/^Departs in/).props.children).toBe("Departs in 2h 45m\nDelayed 45m");
  });

  it("shows a skeleton during the first sync", async () => {
    await renderApp({ records: null, api: { "POST /sync/pull": () => new Promise(() => {}) } });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("retries a failed first sync", async () => {
    const app = await renderApp({
      records: null,
      api: { "POST /sync/pull": () => ({ status: 503, body: {} }) },
    });
    const body = buildPullResponse({ trips: [buildTripIn(5)] });
    app.api.handlers["POST /sync/pull"] = () => ({ body });

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: /^Lisbon, In 5 days/ })).toBeOnTheScreen();
  });

  it("features the next trip with its travelers and next plan", async () => {
    const trips = [
      buildTripIn(40, { id: "later", name: "Chicago" }),
      buildTripIn(5, { members: [OWNER, buildMember("Ana")] }),
    ];
    await renderApp({ records: { trips, plans: [buildFlight({ date: getDay(5) })] } });

    expect(
      screen.getByRole("button", { name: /^Lisbon, .*1 plan, 2 travelers/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Next: Amsterdam to Lisbon/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Chicago, In 40 days/ })).toBeOnTheScreen();
  });

  it("lists a finished trip only under Past", async () => {
    await renderApp({ records: { trips: [buildTripIn(-30)] } });
    expect(screen.queryByText("Lisbon")).toBeNull();

    await pressControl("Past", "radio");

    expect(screen.getByText("Lisbon")).toBeOnTheScreen();
  });

  it("says that an assistant added a trip", async () => {
    await renderApp({ records: { trips: [buildTripIn(5, { source: "assistant" })] } });

    expect(screen.getByText("Added by your assistant")).toBeOnTheScreen();
  });
});

it("opens the plan that a search for its confirmation code finds", async () => {
  const hotel = buildHotel({ confirmationCode: "HX-88213" });
  await renderApp({
    url: "/search",
    records: { trips: [buildTrip()], plans: [hotel, buildPlan()] },
  });

  fireEvent.changeText(screen.getByLabelText("Trips, plans and codes"), "hx88213");
  await flushUpdates();
  expect(screen.queryByText("Tram 28")).toBeNull();
  await pressControl(/Casa do Miradouro/);

  expect(screen).toHavePathname(`/plans/${hotel.id}`);
});

describe("the trip form", () => {
  it("creates a trip offline and opens it", async () => {
    const app = await renderApp({ isOnline: false });
    await pressControl("Add trip manually");

    fireEvent.changeText(screen.getByLabelText("Name"), " Porto ");
    await pressControl("Save");

    const [{ recordId, fields }] = await app.listQueuedChanges();
    expect(fields).toEqual({ name: "Porto", startDate: getToday() });
    expect(screen).toHavePathname(`/trips/${recordId}`);
  });

  it("shows each error and saves nothing", async () => {
    const app = await renderApp({ url: "/sheets/trip" });

    fireEvent.changeText(screen.getByLabelText("End date"), getDay(-1));
    await pressControl("Save");

    expect(screen.getByText("Give your trip a name.")).toBeOnTheScreen();
    expect(screen.getByText("The trip can’t end before it starts.")).toBeOnTheScreen();
    expect(await app.listQueuedChanges()).toEqual([]);
  });

  it("saves once an end date error is fixed from the start date", async () => {
    const app = await renderApp({ url: "/sheets/trip" });
    fireEvent.changeText(screen.getByLabelText("Name"), "Porto");
    fireEvent.changeText(screen.getByLabelText("End date"), getDay(-1));
    await pressControl("Save");

    fireEvent.changeText(screen.getByLabelText("Start date"), getDay(-2));
    await pressControl("Save");

    expect(await app.listQueuedChanges()).toHaveLength(1);
  });

  it("changes the dates without touching a plan or a companion's rename", async () => {
    const records = { trips: [buildTrip()], plans: [buildPlan()] };
    const app = await renderApp({ url: `/sheets/trip?tripId=${TRIP_ID}`, records });
    await app.receiveChanges({ trips: [buildTrip({ name: "Lisboa", version: 2 })] });

    fireEvent.changeText(screen.getByLabelText("Start date"), "2027-05-07");
    await pressControl("Save");

    const changes = await app.listQueuedChanges();
    expect(changes.map(({ fields }) => fields)).toEqual([
      { startDate: "2027-05-07", endDate: "2027-05-08" },
    ]);
  });
});

describe("trip settings", () => {
  const url = `/trips/${TRIP_ID}/settings`;

  it("deletes the trip after a confirmation, with Undo", async () => {
    const app = await renderApp({ url, records: { trips: [buildTripIn(5)] } });

    await pressControl("Delete trip");
    expect(app.services.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Your first trip is one email away")).toBeOnTheScreen();
    await pressControl("Undo");

    expect(screen.getByRole("button", { name: /^Lisbon, / })).toBeOnTheScreen();
  });

  it("keeps the trip when the confirmation is declined", async () => {
    const app = await renderApp({ url, records: { trips: [buildTrip()] } });
    app.services.dialogs.confirm.mockResolvedValue(false);

    await pressControl("Delete trip");

    expect(await app.listQueuedChanges()).toEqual([]);
  });

  it("totals the confirmed plans in each currency", async () => {
    const plans = [
      buildPlan({ pricePaid: "438", currency: "CHF" }),
      buildPlan({ pricePaid: "98", currency: "CHF" }),
      buildPlan({ pricePaid: "138", currency: "EUR" }),
      buildPlan({ pricePaid: "50", currency: "EUR", status: "cancelled" }),
    ];
    await renderApp({ url, records: { trips: [buildTrip()], plans } });

    expect(screen.getByText(/^CHF\s536$/)).toBeOnTheScreen();
    expect(screen.getByText("€138")).toBeOnTheScreen();
  });

  it("offers a companion Leave instead of Merge and Delete", async () => {
    const trip = buildTrip({ ownerId: "Ana", members: [buildMember("Ana"), OWNER] });
    const removeMember = jest.fn(() => ({ status: 204 }));
    const api = { "DELETE /trips/*/members/*": removeMember };
    await renderApp({ url, records: { trips: [trip] }, api });
    expect(screen.queryByRole("button", { name: /Merge|Delete/ })).toBeNull();

    await pressControl("Leave trip");

    expect(removeMember).toHaveBeenCalledTimes(1);
  });
});

describe("merging", () => {
  const url = `/sheets/merge-trip?tripId=${TRIP_ID}`;

  it("names who gains access in both directions, then opens the merged trip", async () => {
    const trips = [
      buildTrip({ members: [OWNER, buildMember("Ana")] }),
      buildTrip({ id: "porto", name: "Porto", members: [OWNER, buildMember("Ben")] }),
    ];
    const app = await renderApp({ url, records: { trips, plans: [buildPlan()] } });

    await pressControl(/Porto/, "radio");
    await pressControl("Merge");

    expect(app.services.dialogs.confirm.mock.calls[0][0].message).toBe(
      "Ben will be able to see the plans from Lisbon. Ana will be able to see the plans in Porto. This can’t be undone.",
    );
    expect(screen).toHavePathname("/trips/porto");
    expect(screen.getByRole("button", { name: /^Tram 28, / })).toBeOnTheScreen();
  });

  function renderOneWayTrips() {
    const trips = [
      buildTripIn(5, { source: "email" }),
      buildTripIn(10, { id: "porto", name: "Porto", source: "email" }),
    ];
    const buildLeg = (dayOffset, fields) =>
      buildFlight({ date: getDay(dayOffset), endDate: getDay(dayOffset), ...fields });
    const plans = [
      buildLeg(5, { arrAirport: "LIS" }),
      buildLeg(10, { tripId: "porto", depAirport: "LIS", arrAirport: "OPO" }),
    ];
    return renderApp({ records: { trips, plans } });
  }

  it("merges and renames two trips from the suggestion", async () => {
    const app = await renderOneWayTrips();

    await pressControl("Merge");
    fireEvent.changeText(screen.getByLabelText("Name of the merged trip"), "Portugal");
    await pressControl("Merge");

    expect(await app.listQueuedChanges()).toMatchObject([
      { recordId: "porto", fields: { mergedIntoTripId: TRIP_ID } },
      { recordId: TRIP_ID, fields: { name: "Portugal" } },
    ]);
  });

  it("hides a dismissed suggestion", async () => {
    await renderOneWayTrips();

    await pressControl("Dismiss");

    expect(screen.queryByText("Is this one trip?")).toBeNull();
  });

  it("does not offer a trip that someone else owns", async () => {
    const trips = [buildTrip(), buildTrip({ id: "porto", name: "Porto", ownerId: "Ben" })];
    await renderApp({ url, records: { trips } });

    expect(screen.getByText("Nothing to merge with")).toBeOnTheScreen();
  });
});
