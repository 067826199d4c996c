import { act, fireEvent, screen } from "expo-router/testing-library";

import { redirectSystemPath } from "@/app/+native-intent";
import { buildAccount, buildHotel, buildPullResponse, buildTrip } from "@/test/factories";
import { createFakeNotifications } from "@/test/fake-services";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

const hotel = buildHotel();
const PLAN_URL = `/plans/${hotel.id}`;
const records = { trips: [buildTrip()], plans: [hotel] };

/** Launches the app by a tap on the notification of `hotel`. Pulls wait for `finishPull`. */
async function launchByTap(options = {}) {
  let resolvePull;
  const pullResponse = new Promise((resolve) => (resolvePull = resolve));
  const notifications = createFakeNotifications({
    addTapListener(listener) {
      listener({ url: PLAN_URL });
      return () => {};
    },
  });
  await renderApp({
    services: { notifications },
    ...options,
    api: { "POST /sync/pull": () => pullResponse, ...options.api },
  });

  async function finishPull(changes) {
    await act(async () => resolvePull({ body: buildPullResponse(changes) }));
    await flushUpdates();
  }
  return { finishPull };
}

describe("a notification tap that launches the app", () => {
  it.each([
    ["before the first sync", null],
    ["before the plan has synced", {}],
  ])("shows a skeleton and then the plan, %s", async (_, storedRecords) => {
    const { finishPull } = await launchByTap({ records: storedRecords });
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();

    await finishPull(records);

    expect(screen.getByRole("button", { name: "Plan options" })).toBeOnTheScreen();
  });

  it("says that the plan is gone when the pull does not bring it", async () => {
    const { finishPull } = await launchByTap();

    await finishPull({});

    expect(screen.getByText("This plan is no longer here")).toBeOnTheScreen();
  });

  it("opens the plan after sign-in", async () => {
    const session = { token: "new-token", account: buildAccount() };
    await launchByTap({ account: null, api: { "POST /auth/sign-in": () => ({ body: session }) } });

    await pressControl(/Sign in/);
    fireEvent.changeText(screen.getByLabelText("Email"), session.account.email);
    fireEvent.changeText(screen.getByLabelText("Password"), "correct horse battery");
    await pressControl("Sign in");

    expect(screen).toHavePathname(PLAN_URL);
  });
});

describe("a link that launches the app", () => {
  it("has Trips under it for Back", async () => {
    await renderApp({ url: PLAN_URL, records });

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  it.each(["waylark://oauthredirect?code=1", "com.waylark.app:/oauthredirect?code=1"])(
    "does not navigate to the sign-in redirect %s",
    (path) => {
      expect(redirectSystemPath({ path })).toBeNull();
    },
  );
});
