import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { buildAccount, buildFlight, buildPlan, buildTrip } from "@/test/factories";
import {
  buildActivityContent,
  buildFlightEvent,
  buildFlightStatus,
  DELAY_OF_45_MINUTES,
  FLIGHT,
  TWO_HOURS_BEFORE,
} from "@/test/flight-factories";
import { flushUpdates, renderApp } from "@/test/render-app";

const PRO_ACCOUNT = buildAccount({ tier: "pro" });
const CAR = buildPlan({
  type: "car",
  title: "Sixt, Lisbon Airport",
  date: "2027-05-04",
  startTime: "12:05",
  confirmationCode: "9928471035",
  phoneNumber: "+351 210 000 000",
});

beforeEach(() => jest.useFakeTimers({ now: TWO_HOURS_BEFORE }));

function renderFlight(statusFields, { plans = [FLIGHT], records = {}, ...options } = {}) {
  const flightStatuses = statusFields ? [buildFlightStatus(statusFields)] : [];
  return renderApp({
    url: `/plans/${FLIGHT.id}`,
    records: { trips: [buildTrip()], plans, flightStatuses, ...records },
    ...options,
  });
}

async function advanceMinutes(minutes) {
  jest.setSystemTime(Date.now() + (minutes - 1) * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

describe("flight card", () => {
  it("shows a delay with the gate, each end's lateness and the age of the data", async () => {
    await renderFlight({ ...DELAY_OF_45_MINUTES, terminal: "2", gate: "D7", previousGate: "D4" });

    expect(screen.getByLabelText("Gate D7")).toBeOnTheScreen();
    for (const text of [
      "Departs in 2h 45m",
      "Delayed 45m · Gate was D4",
      "45m late",
      "35m late",
      "Terminal 2 · Gate D7",
      "Terminal -- · Gate --",
      "Lands in 5h 40m",
      "Updated 3m ago",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("counts down while offline", async () => {
    await renderFlight({}, { isOnline: false });

    await advanceMinutes(10);

    expect(screen.getByText("Departs in 1h 50m")).toBeOnTheScreen();
  });

  it("shows a gate change as it arrives", async () => {
    const app = await renderFlight({ gate: "D4" });

    await app.receiveChanges({ flightStatuses: [buildFlightStatus({ gate: "D7" })] });

    expect(screen.getByLabelText("Gate D7")).toBeOnTheScreen();
  });

  it("shows the progress in flight", async () => {
    jest.setSystemTime(new Date("2027-05-04T08:47:30Z"));

    await renderFlight({ status: "departed" });

    expect(screen.getByRole("progressbar", { value: { now: 50 } })).toBeOnTheScreen();
  });

  it("puts the plane at the end of the route after landing", async () => {
    await renderFlight({ status: "landed" });

    expect(screen.getByTestId("route-line")).toHaveStyle({ flexDirection: "row-reverse" });
  });

  it("states the age of stale data once", async () => {
    await renderFlight({ staleAt: "2027-05-04T05:14:00Z" });

    expect(screen.getByText("No recent update · Times may have changed")).toBeOnTheScreen();
    expect(screen.getAllByText(/3m ago/)).toHaveLength(1);
  });

  it.each([
    ["Live status starts 24 hours before departure.", {}],
    ["We’ll alert you if this flight changes.", { account: PRO_ACCOUNT }],
    [
      "Live status isn’t available. Check with the airline.",
      { capabilities: { flightTracking: false } },
    ],
    [
      "Add the flight number and airports to get live status.",
      { plans: [{ ...FLIGHT, flightNumber: undefined }] },
    ],
  ])("without data says: %s", async (note, options) => {
    await renderFlight(null, options);

    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(screen.queryByText("On time")).toBeNull();
  });

  it("leads to the connection after landing", async () => {
    const nextLeg = buildFlight({
      title: "Lisbon to Funchal",
      startTime: "14:00",
      endTime: "16:00",
    });
    await renderFlight(
      { status: "landed", connectionPlanId: nextLeg.id },
      { plans: [FLIGHT, nextLeg] },
    );

    fireEvent.press(screen.getByText("Next: Lisbon to Funchal"));
    await flushUpdates();

    expect(screen).toHavePathname(`/plans/${nextLeg.id}`);
  });
});

describe("what a delay affects", () => {
  const affectedPlans = [{ planId: CAR.id, startsAt: CAR.startsAt, marginMinutes: 10 }];

  it("names the plan at risk with its code, and dials its number", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderFlight({ ...DELAY_OF_45_MINUTES, affectedPlans }, { plans: [FLIGHT, CAR] });

    fireEvent.press(screen.getByText(CAR.phoneNumber));

    expect(screen.getByText("This puts your car pickup at risk")).toBeOnTheScreen();
    expect(screen.getByText(/10m after you land/)).toBeOnTheScreen();
    expect(screen.getByText("Car confirmation")).toBeOnTheScreen();
    expect(screen.getByText(CAR.confirmationCode)).toBeOnTheScreen();
    expect(openURL).toHaveBeenCalledWith("tel:+351210000000");
  });

  it("drops a plan that has been moved since", async () => {
    const movedCar = { ...CAR, startsAt: "2027-05-04T14:00:00Z" };

    await renderFlight({ ...DELAY_OF_45_MINUTES, affectedPlans }, { plans: [FLIGHT, movedCar] });

    expect(screen.queryByText(/at risk/)).toBeNull();
  });
});

describe("refund notice", () => {
  it.each([
    [
      { rule: "eu261", amount: "400", currency: "EUR" },
      "You may be entitled to €400",
      /Under EU261/,
    ],
    [{ rule: "us_dot" }, "You may be entitled to a refund", /Under US refund rules/],
  ])("names the remedy and the rule for %j", async (fields, title, rulePattern) => {
    await renderFlight({
      refundNotices: [{ reason: "late_arrival", thresholdHours: 3, ...fields }],
    });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(rulePattern)).toBeOnTheScreen();
  });
});

describe("delay prediction", () => {
  const risk = { delayRiskPct: 34, delayRiskReason: "Evening departures run late more often." };

  it("shows a Pro member the historical rate and its reason", async () => {
    await renderFlight(risk, { account: PRO_ACCOUNT });

    expect(screen.getByText("34%")).toBeOnTheScreen();
    expect(screen.getByText(/Evening departures/)).toBeOnTheScreen();
  });

  it("says when there is not enough data", async () => {
    await renderFlight({}, { account: PRO_ACCOUNT });

    expect(screen.getByText(/^Not enough data/)).toBeOnTheScreen();
  });

  it("gives way to a reported delay", async () => {
    await renderFlight({ ...risk, ...DELAY_OF_45_MINUTES }, { account: PRO_ACCOUNT });

    expect(screen.queryByText("34%")).toBeNull();
  });

  it("promises no alerts when flight tracking is unavailable", async () => {
    await renderFlight(null, { capabilities: { flightTracking: false } });

    expect(screen.getByText("With Pro, see how often US flights run late.")).toBeOnTheScreen();
  });

  it("takes a free member to the paywall", async () => {
    await renderFlight({});

    fireEvent.press(screen.getByText("Delay prediction"));
    await flushUpdates();

    expect(screen).toHavePathname("/paywall");
  });
});

describe("flight event", () => {
  it("opens Plan Detail from the Alerts tab and becomes read", async () => {
    const app = await renderFlight(
      {},
      { url: "/alerts", records: { flightEvents: [buildFlightEvent()] } },
    );

    fireEvent.press(screen.getByText(/KL 1579 now departs at 10:00/));

    expect(await app.listQueuedChanges()).toMatchObject([
      { collection: "flightEvents", fields: { readAt: expect.any(String) } },
    ]);
    expect(screen).toHavePathname(`/plans/${FLIGHT.id}`);
  });
});

describe("live activity", () => {
  const content = buildActivityContent();

  it("starts four hours before departure, also offline", async () => {
    jest.setSystemTime(content.startsAtMs - 60_000);
    const { services } = await renderFlight({ liveActivity: content }, { isOnline: false });
    expect(services.liveActivity.showActivity).not.toHaveBeenCalled();

    await advanceMinutes(1);

    expect(services.liveActivity.showActivity).toHaveBeenCalledWith(content);
  });

  it("ends when its window closes", async () => {
    jest.setSystemTime(content.endsAtMs - 60_000);
    const { services } = await renderFlight({ liveActivity: content });
    expect(services.liveActivity.endActivity).not.toHaveBeenCalled();

    await advanceMinutes(1);

    expect(services.liveActivity.endActivity).toHaveBeenCalled();
  });

  it.each(["start", "activity"])("registers the %s token with the server", async (kind) => {
    const handleRequest = jest.fn(() => ({ status: 204 }));
    const api = { [`PUT /live-activity/${kind}-token`]: handleRequest };
    const { services } = await renderFlight({}, { api });
    const [listener] = services.liveActivity.addTokenListener.mock.lastCall;

    act(() => listener({ kind, token: "token-1" }));
    await flushUpdates();

    expect(handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({ body: { token: "token-1" } }),
    );
  });
});
