import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Linking } from "react-native";

import { buildAccount, buildFlight, buildPlan, buildTrip } from "../factories";
import { createFakeNotifications } from "../fake-services";
import { pressControl } from "../press-control";
import { flushUpdates, renderApp } from "../render-app";
import { returnToForeground } from "../return-to-foreground";

const REGISTRATION_ROUTE = "PUT /push/registration";
const PREFERENCES_ROUTE = "PUT /push/preferences";
const UPCOMING_TIMES = { startsAt: "2099-05-04T10:00:00Z", endsAt: "2099-05-04T12:00:00Z" };

function renderWithNotifications(overrides, options = {}) {
  return renderApp({
    url: "/settings/notifications",
    api: { [REGISTRATION_ROUTE]: () => ({ status: 204 }) },
    ...options,
    services: { notifications: createFakeNotifications(overrides), ...options.services },
  });
}

const listPushIds = (app) =>
  app.api.listRequests(REGISTRATION_ROUTE).map(({ body }) => body.pushId);

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe("device registration", () => {
  it("registers an unchanged id once", async () => {
    const app = await renderWithNotifications({ getPushId: async () => "id-1" });

    await returnToForeground();

    expect(listPushIds(app)).toEqual(["id-1"]);
  });

  it("registers again when the id changes", async () => {
    const getPushId = jest.fn(async () => "id-1");
    const app = await renderWithNotifications({ getPushId });
    getPushId.mockResolvedValue("id-2");

    await returnToForeground();

    expect(listPushIds(app)).toEqual(["id-1", "id-2"]);
  });

  it("registers the session that a sign-in starts", async () => {
    const api = {
      [REGISTRATION_ROUTE]: () => ({ status: 204 }),
      "POST /auth/sign-in": () => ({ body: { token: "new-token", account: buildAccount() } }),
    };
    const options = { url: "/sign-in", account: null, api };
    const app = await renderWithNotifications({ getPushId: async () => "id-1" }, options);

    fireEvent.changeText(screen.getByLabelText("Email"), "maya@example.com");
    fireEvent.changeText(screen.getByLabelText("Password"), "correct horse");
    await pressControl("Sign in");
    await flushUpdates();

    const requests = app.api.listRequests(REGISTRATION_ROUTE);
    expect(requests.map(({ authorization }) => authorization)).toEqual(["Bearer new-token"]);
  });

  it("registers when the connection returns", async () => {
    const app = await renderWithNotifications(
      { getPushId: async () => "id-1" },
      { isOnline: false },
    );

    await app.setOnline(true);

    expect(listPushIds(app)).toEqual(["id-1"]);
  });

  it("registers once the permission is granted in the phone's settings", async () => {
    const getPermission = jest.fn(async () => "denied");
    const app = await renderWithNotifications({ getPermission, getPushId: async () => "id-1" });
    expect(listPushIds(app)).toEqual([]);
    getPermission.mockResolvedValue("granted");

    await returnToForeground();

    expect(listPushIds(app)).toEqual(["id-1"]);
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });
});

describe("permission", () => {
  const undetermined = { getPermission: async () => "undetermined" };

  it("is not asked while nothing can cause an alert", async () => {
    const records = { trips: [buildTrip()], plans: [buildPlan(UPCOMING_TIMES)] };

    const { services } = await renderWithNotifications(undetermined, { records });

    expect(services.dialogs.confirm).not.toHaveBeenCalled();
  });

  it("is asked when the first flight arrives", async () => {
    const app = await renderWithNotifications(undetermined);

    await app.receiveChanges({ trips: [buildTrip()], plans: [buildFlight(UPCOMING_TIMES)] });

    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("is not asked again after Not now", async () => {
    const dialogs = { confirm: jest.fn(async () => false) };
    const records = { trips: [buildTrip()], plans: [buildFlight(UPCOMING_TIMES)] };
    const app = await renderWithNotifications(undetermined, { records, services: { dialogs } });

    await app.receiveChanges({ plans: [buildFlight(UPCOMING_TIMES)] });

    expect(dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it("leads to the phone's settings after a denial", async () => {
    await renderWithNotifications({ getPermission: async () => "denied" }, { url: "/alerts" });

    fireEvent.press(screen.getByRole("button", { name: "Turn on" }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("taps", () => {
  function renderLaunchedByTap(data, url = "/") {
    const addTapListener = (listener) => {
      listener(data);
      return () => {};
    };
    return renderWithNotifications({ addTapListener }, { url });
  }

  it("opens the screen of the tap that launched the app", async () => {
    await renderLaunchedByTap({ url: "/credits" });

    expect(screen).toHavePathname("/credits");
  });

  it("returns from a detail screen to a tab", async () => {
    const { services } = await renderWithNotifications();

    act(() => services.notifications.addTapListener.mock.lastCall[0]({ url: "/alerts" }));
    await flushUpdates();

    expect(screen).toHavePathname("/alerts");
  });

  it.each([undefined, "https://example.com", "//example.com"])("ignores url %s", async (url) => {
    await renderLaunchedByTap({ url });

    expect(screen).toHavePathname("/");
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe("toggles", () => {
  const getSwitch = (name) => screen.getByRole("switch", { name });

  it("keeps the other muted categories", async () => {
    const account = buildAccount({ mutedPushCategories: ["sharing"] });
    const app = await renderWithNotifications({}, { account });

    fireEvent.press(getSwitch("Flight updates"));
    await flushUpdates();

    expect(app.api.listRequests(PREFERENCES_ROUTE)[0].body).toEqual({
      mutedCategories: ["sharing", "flights"],
    });
  });

  it("reverts and says so when saving fails", async () => {
    await renderWithNotifications();

    fireEvent.press(getSwitch("Price drops"));
    await flushUpdates();

    expect(getSwitch("Price drops")).toBeChecked();
    expect(screen.getByText(/Can.t reach Waylark/)).toBeTruthy();
  });

  it("is disabled offline", async () => {
    await renderWithNotifications({}, { isOnline: false });

    expect(getSwitch("Reminders")).toBeDisabled();
  });
});

it("clears the phone's notifications at sign-out", async () => {
  const { services } = await renderWithNotifications({}, { url: "/settings" });
  expect(services.notifications.clearNotifications).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await flushUpdates();

  expect(services.notifications.clearNotifications).toHaveBeenCalled();
});
