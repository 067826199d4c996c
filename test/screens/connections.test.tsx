import { setStringAsync } from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";

import { openLink } from "@/libs/open-link";

import { buildAccount } from "../factories";
import { pressControl } from "../press-control";
import { renderApp } from "../render-app";

jest.mock("@/libs/open-link");
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

describe("calendar feed", () => {
  const account = buildAccount({ tier: "pro" });
  const renderCalendar = (options) => renderApp({ url: "/settings/calendar", account, ...options });

  it("leads a free account to the paywall", async () => {
    await renderCalendar({ account: buildAccount() });

    await pressControl("Upgrade to Pro");

    expect(screen).toHavePathname("/paywall");
  });

  it("copies the link offline", async () => {
    await renderCalendar({ isOnline: false });

    await pressControl("Copy link");

    expect(setStringAsync).toHaveBeenLastCalledWith(account.calendarUrl);
  });

  it("hands the calendar app a subscription address", async () => {
    await renderCalendar();

    await pressControl("Google Calendar");

    const url = new URL(jest.mocked(openLink).mock.lastCall[0]);
    expect(url.searchParams.get("cid")).toBe("webcal://api.waylark.test/calendar/test-token.ics");
  });

  it("keeps the link when the traveler declines a new one", async () => {
    const app = await renderCalendar({ services: { dialogs: { confirm: async () => false } } });

    await pressControl("Get a new link");

    expect(app.api.listRequests("POST /calendar/regenerate")).toEqual([]);
  });

  it("shows the new link", async () => {
    const calendarUrl = "https://api.waylark.test/calendar/new-token.ics";
    const app = await renderCalendar({
      api: { "POST /calendar/regenerate": () => ({ status: 204 }) },
    });
    app.api.enqueuePull({ account: { ...account, calendarUrl } });

    await pressControl("Get a new link");

    expect(screen.getByText(calendarUrl)).toBeTruthy();
  });
});

describe("AI connections", () => {
  const token = {
    id: "token-1",
    label: "Claude",
    scopes: ["trips:write"],
    createdAt: "2027-01-01T00:00:00Z",
  };

  async function createConnection(label) {
    await pressControl("New connection");
    fireEvent.changeText(screen.getByLabelText("Name"), label);
    await pressControl("Create");
  }

  function renderConnections(initialTokens, options = {}) {
    const tokens = [...initialTokens];
    const api = {
      "GET /assistant-tokens": () => ({ body: [...tokens] }),
      "POST /assistant-tokens": () => {
        tokens.push(token);
        const serverUrl = "https://api.waylark.test/mcp";
        return { body: { id: token.id, label: token.label, secret: "wlk_secret", serverUrl } };
      },
      ...options.api,
    };
    return renderApp({ url: "/settings/assistants", ...options, api });
  }

  it("creates a connection without read access by default", async () => {
    const app = await renderConnections([]);

    await createConnection(" Claude ");

    expect(app.api.listRequests("POST /assistant-tokens")[0].body).toEqual({
      label: "Claude",
      canReadTrips: false,
    });
  });

  it("shows the secret once, then lists the connection", async () => {
    await renderConnections([]);
    await createConnection("Claude");
    expect(screen.getByText("wlk_secret")).toBeTruthy();

    await pressControl("Done");

    expect(screen.queryByText("wlk_secret")).toBeNull();
    expect(screen.getByText(/Never used/)).toBeTruthy();
  });

  it("requires a name", async () => {
    await renderConnections([]);

    await createConnection("  ");

    expect(screen.getByText("Name this connection.")).toBeTruthy();
  });

  it("names the limit on connections", async () => {
    const refusal = { status: 422, body: { code: "too_many_tokens" } };
    await renderConnections([], { api: { "POST /assistant-tokens": () => refusal } });

    await createConnection("Claude");

    expect(screen.getByText(/up to 20 connections/)).toBeTruthy();
  });

  it.each([204, 404])("removes a connection whose revocation answers %d", async (status) => {
    await renderConnections([token], { api: { "DELETE /assistant-tokens/*": () => ({ status }) } });

    await pressControl("Revoke Claude");

    expect(screen.queryByText("Claude")).toBeNull();
  });

  it("keeps a connection whose revocation failed, and says so", async () => {
    await renderConnections([token]);

    await pressControl("Revoke Claude");

    expect(screen.getByText("Claude")).toBeTruthy();
    expect(screen.getByText(/Can.t reach Waylark/)).toBeTruthy();
  });

  it("loads when the connection returns", async () => {
    const app = await renderConnections([token], { isOnline: false });
    expect(screen.getByText(/Connect to the internet to see/)).toBeTruthy();

    await app.setOnline(true);

    expect(screen.getByText("Claude")).toBeTruthy();
  });
});
