import * as Linking from "expo-linking";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { buildAccount, buildHotel, buildPullResponse, buildTrip } from "@/test/factories";
import { fillFields } from "@/test/fill-fields";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

const account = buildAccount();
const trip = buildTrip();
const hotel = buildHotel();
const TRIP_PATH = `/trips/${trip.id}`;
const PLAN_PATH = `/plans/${hotel.id}`;
const CLAIM_PATH = "/claims/alert-1";

async function launchApp(url: string, storedAccount = null) {
  const addEventListener = jest.spyOn(Linking, "addEventListener");
  await renderApp({
    url,
    account: storedAccount,
    api: {
      "POST /auth/sign-in": () => ({ body: { token: "new-token", account } }),
      "POST /sync/pull": () => ({ body: buildPullResponse({ trips: [trip], plans: [hotel] }) }),
    },
  });

  /** Delivers a link as the system does while the app is running. */
  async function receiveLink(linkUrl: string) {
    const [, listener] = addEventListener.mock.lastCall;
    await act(async () => listener({ url: linkUrl }));
    await flushUpdates();
  }
  return { receiveLink };
}

async function signIn() {
  await pressControl("Sign in");
  fillFields({ Email: account.email, Password: "correct horse battery" });
  await pressControl("Sign in");
}

async function signOut() {
  act(() => router.navigate("/settings"));
  await flushUpdates();
  await pressControl("Sign out");
}

async function openLinkOnWelcome(path: string) {
  const { receiveLink } = await launchApp("/");
  await receiveLink(`waylark://${path}`);
}

describe.each([
  ["launches the app", launchApp],
  ["arrives on Welcome", openLinkOnWelcome],
])("a link that %s while signed out", (_, openLink) => {
  it.each([TRIP_PATH, PLAN_PATH, CLAIM_PATH])("opens %s after sign-in", async (path) => {
    await openLink(path);
    expect(screen).toHavePathname("/welcome");

    await signIn();

    expect(screen).toHavePathname(path);
  });

  it("has Trips under it for Back", async () => {
    await openLink(PLAN_PATH);
    await signIn();

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  it("does not open again at the next sign-in", async () => {
    await openLink(PLAN_PATH);
    await signIn();
    await signOut();

    await signIn();

    expect(screen).toHavePathname("/");
  });
});

describe("a second link before sign-in", () => {
  it.each([
    [`waylark://plans/${hotel.id}`, PLAN_PATH],
    ["waylark://oauthredirect?code=1", TRIP_PATH],
    ["waylark:///", TRIP_PATH],
  ])("%s leads to %s", async (linkUrl, expectedPath) => {
    const { receiveLink } = await launchApp(TRIP_PATH);
    await receiveLink(linkUrl);

    await signIn();

    expect(screen).toHavePathname(expectedPath);
  });
});

describe("a link that arrives while signed in", () => {
  it("does not open again at the next sign-in", async () => {
    const { receiveLink } = await launchApp("/", account);
    await receiveLink(`waylark://${PLAN_PATH}`);
    await signOut();

    await signIn();

    expect(screen).toHavePathname("/");
  });
});
