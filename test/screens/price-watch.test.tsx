import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildAccount, buildHotel, buildNotice, buildTrip } from "@/test/factories";
import { createFakeNotifications } from "@/test/fake-services";
import { pressControl } from "@/test/press-control";
import { buildPriceAlert, buildPriceWatch, NOW, WATCHED_FLIGHT } from "@/test/price-factories";
import { renderApp } from "@/test/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const PRO_ACCOUNT = buildAccount({ tier: "pro" });

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function renderBooking(url, { records = {}, ...options } = {}) {
  const allRecords = { trips: [buildTrip()], plans: [WATCHED_FLIGHT], ...records };
  return renderApp({ url, account: PRO_ACCOUNT, records: allRecords, ...options });
}

describe("price-watch card", () => {
  const renderCard = (options) => renderBooking(`/plans/${WATCHED_FLIGHT.id}`, options);
  const withPlan = (fields) => ({ records: { plans: [{ ...WATCHED_FLIGHT, ...fields }] } });
  const withWatch = (fields) => ({ records: { priceWatches: [buildPriceWatch(fields)] } });

  it.each([
    ["Get money back if the price drops", { account: buildAccount() }],
    ["Price watch is paused", { account: buildAccount(), ...withWatch({ status: "paused" }) }],
    ["Price watch isn’t available", { capabilities: { priceWatch: false } }],
    ["What did you pay?", withPlan({ pricePaid: undefined })],
    ["Not booked yet?", withPlan({ source: "assistant", confirmationCode: undefined })],
    ["Waiting for the first price", {}],
    ["No matching price right now", withWatch({ currentPrice: undefined })],
    ["$12.50 more", withWatch({ currentPrice: "312.50" })],
    ["Ryanair keeps it.", withWatch({ noClaimReason: "Ryanair keeps it." })],
  ])("shows %s", async (text, options) => {
    await renderCard(options);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("ends by the phone's clock once the booking has started", async () => {
    jest.setSystemTime(new Date(WATCHED_FLIGHT.startsAt));

    await renderCard(withWatch());

    expect(screen.getByText("Price watch has ended")).toBeOnTheScreen();
  });

  it("shows no upgrade prompt on another member's booking", async () => {
    await renderCard({ account: buildAccount(), ...withPlan({ createdBy: "account-2" }) });

    expect(screen.getByText("GH4T9Z")).toBeOnTheScreen();
    expect(screen.queryByText("Price watch")).toBeNull();
  });

  it("opens Claim Detail from a saving", async () => {
    const priceWatches = [buildPriceWatch({ latestAlertId: "alert-1" })];
    await renderCard({ records: { priceWatches, priceAlerts: [buildPriceAlert()] } });

    await pressControl("See how to get $50 back");

    expect(screen).toHavePathname("/claims/alert-1");
  });

  it("dismisses the double-booking banner", async () => {
    const notice = buildNotice({ kind: "double_booking", subjectId: WATCHED_FLIGHT.id });
    await renderCard({ records: { notices: [notice] } });

    await pressControl("Dismiss");

    expect(screen.queryByText(notice.title)).toBeNull();
  });
});

describe("Claim Detail", () => {
  const renderClaim = (fields) =>
    renderBooking("/claims/alert-1", {
      records: { priceAlerts: [buildPriceAlert(fields)] },
      isOnline: false,
    });

  it("marks a new alert as viewed", async () => {
    const app = await renderClaim({ status: "new" });

    expect(await app.listQueuedChanges()).toMatchObject([{ fields: { status: "viewed" } }]);
  });

  it("copies the confirmation code", async () => {
    await renderClaim();

    await pressControl("Copy Confirmation, GH4T9Z");

    expect(setStringAsync).toHaveBeenCalledWith("GH4T9Z");
  });

  it.each([
    [WATCHED_FLIGHT.title, 1],
    ["Round trip to Chicago", 0],
  ])("under the title %s, shows %i flight numbers", async (title, expectedCount) => {
    await renderClaim({ title });

    expect(screen.queryAllByText(/^[A-Z]{2} \d+ · /)).toHaveLength(expectedCount);
  });

  it("opens the provider's site", async () => {
    await renderClaim();

    await pressControl("Open Delta");

    expect(openURL).toHaveBeenCalledWith("https://airline.example/trips");
  });

  it("does not promise an amount whose fee is unknown", async () => {
    await renderClaim({ isEstimate: true, fee: undefined });

    expect(screen.getByText("You may get back up to")).toBeOnTheScreen();
    expect(screen.getByText("Unknown")).toBeOnTheScreen();
  });

  it("withdraws the steps when the deadline passes offline", async () => {
    await renderClaim({ expiresAt: "2027-04-01T12:01:00Z" });
    expect(screen.getByText("Open your booking with Delta.")).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByText("This saving has expired")).toBeOnTheScreen();
    expect(screen.queryByText("Open your booking with Delta.")).toBeNull();
  });

  it("leads from a replaced alert to its successor", async () => {
    await renderClaim({ status: "expired", replacedById: "alert-2" });

    await pressControl("See the new saving");

    expect(screen).toHavePathname("/claims/alert-2");
  });

  it.each([
    ["Dismiss", "dismissed"],
    ["Not worth it", "declined"],
  ])("queues %s, and its undo", async (label, status) => {
    const app = await renderClaim();

    await pressControl(label);
    await pressControl("Undo");

    expect(await app.listQueuedChanges()).toMatchObject([
      { fields: { status } },
      { fields: { status: "viewed", resolvedAt: null } },
    ]);
  });

  it("records the amount and the credit of a claim", async () => {
    const app = await renderClaim();
    await pressControl("Mark as claimed");

    fireEvent.changeText(screen.getByLabelText("Amount you got back (USD)"), " 48,50");
    fireEvent.changeText(screen.getByLabelText("Credit code"), "0062345");
    await pressControl("Save");

    expect(await app.listQueuedChanges()).toMatchObject([
      { collection: "priceAlerts", fields: { status: "claimed", claimedAmount: "48.50" } },
      { collection: "travelCredits", fields: { airlineName: "Delta", code: "0062345" } },
    ]);
  });

  it("removes the credit when its claim is undone", async () => {
    const app = await renderClaim();
    await pressControl("Mark as claimed");
    await pressControl("Save");

    await pressControl("Undo claim");

    expect(screen.getByText("How to claim it")).toBeOnTheScreen();
    expect((await app.listQueuedChanges()).at(-1)).toMatchObject({
      collection: "travelCredits",
      fields: { deletedAt: expect.any(String) },
    });
  });

  it.each([
    ["300.01", "That’s more than the $300 you paid."],
    ["fifty", "Enter an amount, like 50."],
  ])("refuses the amount %s", async (amount, message) => {
    const app = await renderClaim();
    await pressControl("Mark as claimed");

    fireEvent.changeText(screen.getByLabelText("Amount you got back (USD)"), amount);
    await pressControl("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.listQueuedChanges()).toEqual([]);
  });
});

describe("local reminders", () => {
  const HOTEL = buildHotel({ freeCancelUntil: "2027-04-03T14:00:00Z" });
  const api = { "PUT /reminders/local": () => ({ status: 204 }) };
  const renderHotel = (options) =>
    renderBooking("/credits", { records: { plans: [HOTEL] }, api, ...options });
  const listReports = (app) =>
    app.requests
      .filter(({ route }) => route === "PUT /reminders/local")
      .map(({ body }) => body.reminders);

  it("schedules one 48 hours before the deadline and reports it", async () => {
    const app = await renderHotel();

    expect(app.services.notifications.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ triggerAt: new Date("2027-04-01T14:00:00Z") }),
    );
    expect(listReports(app)).toEqual([
      [{ bookingId: HOTEL.bookingId, freeCancelUntil: HOTEL.freeCancelUntil }],
    ]);
  });

  it("schedules offline and reports after reconnecting", async () => {
    const app = await renderHotel({ isOnline: false });
    expect(await app.services.notifications.listScheduledIds()).toHaveLength(1);

    await app.setOnline(true);

    expect(listReports(app).at(-1)).toHaveLength(1);
  });

  it("withdraws it when the booking is cancelled", async () => {
    const app = await renderHotel();

    await app.receiveChanges({ plans: [{ ...HOTEL, status: "cancelled" }] });

    expect(await app.services.notifications.listScheduledIds()).toEqual([]);
    expect(listReports(app).at(-1)).toEqual([]);
  });

  it("keeps it scheduled when its time has just passed", async () => {
    const notifications = createFakeNotifications();
    await renderHotel({ services: { notifications } });
    screen.unmount();
    jest.setSystemTime(new Date("2027-04-01T14:01:00Z"));

    await renderHotel({ services: { notifications } });

    expect(await notifications.listScheduledIds()).toHaveLength(1);
    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["a free account", { account: buildAccount() }],
    ["muted reminders", { account: { ...PRO_ACCOUNT, mutedPushCategories: ["reminders"] } }],
    ["a companion's booking", { records: { plans: [{ ...HOTEL, createdBy: "account-2" }] } }],
    [
      "a deadline in 30 hours",
      { records: { plans: [{ ...HOTEL, freeCancelUntil: "2027-04-02T18:00:00Z" }] } },
    ],
  ])("schedules none for %s", async (_name, options) => {
    const app = await renderHotel(options);

    expect(await app.services.notifications.listScheduledIds()).toEqual([]);
  });
});
