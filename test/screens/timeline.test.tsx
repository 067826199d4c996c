import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { TimeColumn } from "@/components/timeline/time-column";
import { formatDay } from "@/libs/format/dates";
import { addDays, getToday } from "@/libs/time/days";
import { buildFlight, buildPlan, buildTrip, TRIP_ID } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

// Every render of a plan row renders its TimeColumn, so this spy counts row renders.
jest.mock("@/components/timeline/time-column", () => ({
  TimeColumn: jest.fn(jest.requireActual("@/components/timeline/time-column").TimeColumn),
}));

const ROW_HEIGHT = 60;
const MINUTE_MS = 60_000;

// Factories date their records in May 2027.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-05-01T12:00") }));

function renderTimeline(plans, { trip = buildTrip(), ...records } = {}) {
  return renderApp({ url: `/trips/${TRIP_ID}`, records: { trips: [trip], plans, ...records } });
}

async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

async function dragItem(sourceIndex, targetIndex, finalState = State.END) {
  const [startY, y] = [sourceIndex, targetIndex].map((index) => (index + 0.4) * ROW_HEIGHT);
  await act(async () =>
    fireGestureHandler(getByGestureTestId("plan-drag"), [
      { state: State.BEGAN, y: startY },
      { state: State.ACTIVE, y: startY },
      { y },
      { state: finalState, y },
    ]),
  );
  await flushUpdates();
}

const listRenderedTitles = () => [...new Set(TimeColumn.mock.calls.map(([{ row }]) => row.title))];

describe("navigation", () => {
  it.each([
    ["Share", "/sheets/share-trip"],
    ["Documents", `/trips/${TRIP_ID}/documents`],
    ["Trip settings", `/trips/${TRIP_ID}/settings`],
    [/^Tram 28, activity, any time/, "/plans/tram"],
  ])("opens %s", async (name, pathname) => {
    await renderTimeline([buildPlan({ id: "tram" })]);

    await pressControl(name);

    expect(screen).toHavePathname(pathname);
  });

  it("adds a plan on an empty day", async () => {
    await renderTimeline([]);

    await pressControl(/^Nothing planned on Thursday, May 6/);

    expect(screen).toHaveSearchParams({ tripId: TRIP_ID, date: "2027-05-06" });
  });

  it("offers Move to day as an accessibility action", async () => {
    await renderTimeline([buildPlan()]);

    fireEvent(screen.getByRole("button", { name: /^Tram 28, / }), "accessibilityAction", {
      nativeEvent: { actionName: "moveToDay" },
    });

    expect(screen).toHavePathname("/sheets/move-to-day");
  });

  it("says so when the trip is deleted while it is open", async () => {
    const app = await renderTimeline([buildPlan()]);

    await app.receiveChanges({ removedTripIds: [TRIP_ID] });

    expect(screen.getByText("This trip is no longer here")).toBeOnTheScreen();
  });
});

it("selects today, and the next day after midnight", async () => {
  jest.setSystemTime(new Date("2027-05-05T23:59:30"));
  await renderTimeline([]);
  const today = getToday();
  const getDayCell = (day) =>
    screen.getByRole("radio", { name: `${formatDay(day, "long")}, today` });
  expect(getDayCell("2027-05-05")).toBeChecked();

  await advanceClock(MINUTE_MS);

  expect(getDayCell(addDays(today, 1))).toBeChecked();
});

describe("dragging", () => {
  // Items: 0 header, 1 the plan | 2 header, 3 empty | 4 header, 5 empty
  const buildDinner = (overrides = {}) =>
    buildPlan({ date: "2027-05-04", startTime: "20:00", endTime: "21:30", ...overrides });

  it("keeps the time and duration on the new day", async () => {
    const app = await renderTimeline([buildDinner()]);

    await dragItem(1, 5);

    expect(await app.listQueuedChanges()).toMatchObject([
      { fields: { date: "2027-05-06", startTime: "20:00", endTime: "21:30" } },
    ]);
    expect(app.services.dialogs.confirm).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: /waiting to sync$/ })).toBeOnTheScreen();
  });

  it("moves the plan back on Undo", async () => {
    const app = await renderTimeline([buildDinner()]);
    await dragItem(1, 5);

    await pressControl("Undo");

    expect((await app.listQueuedChanges()).at(-1).fields.date).toBe("2027-05-04");
  });

  it("leaves a booking where it is when the confirmation is declined", async () => {
    const app = await renderTimeline([buildDinner({ confirmationCode: "R-77" })]);
    app.services.dialogs.confirm.mockResolvedValue(false);

    await dragItem(1, 5);

    expect(app.services.dialogs.confirm.mock.calls[0][0].message).toContain("R-77");
    expect(await app.listQueuedChanges()).toEqual([]);
  });

  it.each([
    ["starts on a day header", 0, State.END],
    ["is cancelled by the system", 1, State.CANCELLED],
  ])("changes nothing when the gesture %s", async (_, sourceIndex, finalState) => {
    const app = await renderTimeline([buildDinner()]);

    await dragItem(sourceIndex, 5, finalState);

    expect(await app.listQueuedChanges()).toEqual([]);
    expect(screen.getByRole("button", { name: "Add plan" })).toBeOnTheScreen();
  });
});

describe("rendering", () => {
  it("renders only the edited row", async () => {
    const plans = ["Castle", "Market", "Museum"].map((title) => buildPlan({ title }));
    const app = await renderTimeline(plans);
    TimeColumn.mockClear();

    await app.receiveChanges({
      trips: [buildTrip({ version: 2 })],
      plans: [{ ...plans[1], title: "Flea market" }],
    });

    expect(listRenderedTitles()).toEqual(["Flea market"]);
  });

  it("renders only the row whose text changes on a clock tick", async () => {
    const flight = buildFlight();
    const checkedAt = new Date(Date.now() - 20 * MINUTE_MS).toISOString();
    const staleStatus = {
      id: "status-1",
      planId: flight.id,
      status: "scheduled",
      checkedAt,
      staleAt: checkedAt,
      affectedPlans: [],
      refundNotices: [],
    };
    await renderTimeline([flight, buildPlan()], { flightStatuses: [staleStatus] });
    TimeColumn.mockClear();

    await advanceClock(MINUTE_MS);

    expect(listRenderedTitles()).toEqual([flight.title]);
  });

  it("mounts only the rows near the screen of a two-year trip with 2,000 plans", async () => {
    const plans = Array.from({ length: 2000 }, (_, index) =>
      buildPlan({ title: `Plan ${index}`, date: addDays("2027-05-04", index % 730) }),
    );
    TimeColumn.mockClear();

    await renderTimeline(plans, { trip: buildTrip({ endDate: "2029-05-04" }) });

    expect(listRenderedTitles()).toContain("Plan 0");
    expect(listRenderedTitles().length).toBeLessThan(40);
  });
});

it("shortens an imported trip to the days of its plans", async () => {
  const trip = buildTrip({ source: "email" });
  const app = await renderTimeline([buildPlan({ date: "2027-05-08" })], { trip });

  await pressControl("Shorten");

  expect(await app.listQueuedChanges()).toMatchObject([{ fields: { startDate: "2027-05-08" } }]);
  expect(screen.queryByText("Shorten this trip?")).toBeNull();
});
