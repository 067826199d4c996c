import { getStringAsync, setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildAccount, buildHotel, buildTrip, TRIP_ID } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));

const hotel = buildHotel({ id: "hotel-1" });
const uncertainHotel = buildHotel({ id: "hotel-1", reviewFields: ["endDate", "pricePaid"] });

function buildEmail(overrides = {}) {
  return {
    id: "email-1",
    fromAddress: "maya@example.com",
    subject: "Fwd: Your stay is confirmed",
    receivedAt: "2027-01-04T09:00:00Z",
    parseStatus: "parsed",
    outcome: "added",
    planIds: [hotel.id],
    skippedFileNames: [],
    ...overrides,
  };
}

const failedEmail = buildEmail({
  parseStatus: "failed",
  outcome: undefined,
  failure: "not_a_booking",
  planIds: [],
});

describe("the import inbox", () => {
  it("offers the forwarding address when it is empty", async () => {
    await renderApp({ url: "/imports" });

    await pressControl("Copy address");

    expect(setStringAsync).toHaveBeenCalledWith(buildAccount().forwardingAddress);
  });

  it("shows an email's plans once it has been read", async () => {
    const queuedEmail = buildEmail({ parseStatus: "queued", outcome: undefined, planIds: [] });
    const app = await renderApp({ url: "/imports", records: { inboundEmails: [queuedEmail] } });
    expect(screen.getByText("Reading")).toBeOnTheScreen();

    await app.receiveChanges({
      trips: [buildTrip()],
      plans: [hotel],
      inboundEmails: [buildEmail()],
    });

    expect(screen.getByText("Added")).toBeOnTheScreen();
    expect(screen.getByText("Casa do Miradouro")).toBeOnTheScreen();
  });

  it("clears the count of failed imports on Trips once it is opened", async () => {
    await renderApp({ records: { trips: [buildTrip()], inboundEmails: [failedEmail] } });

    await pressControl(/^Import inbox, 1/);
    await pressControl("Back");

    expect(screen.getByRole("button", { name: "Import inbox" })).toBeOnTheScreen();
  });

  it("stops saying Check details once the plan is confirmed", async () => {
    const inboundEmails = [buildEmail({ parseStatus: "partial" })];
    const records = { trips: [buildTrip()], plans: [uncertainHotel], inboundEmails };
    const app = await renderApp({ url: "/imports", records });
    expect(screen.getByText("Check details")).toBeOnTheScreen();

    await app.receiveChanges({ plans: [hotel] });

    expect(screen.queryByText("Check details")).toBeNull();
  });
});

describe("a failed import", () => {
  const options = {
    url: "/imports/email-1",
    records: { trips: [buildTrip()], inboundEmails: [failedEmail] },
    api: {
      "GET /imports/*/text": () => ({ body: { text: "See you at the pier at ten." } }),
      "DELETE /imports/*": () => ({ status: 204 }),
    },
  };

  it("shows its text", async () => {
    await renderApp(options);

    expect(screen.getByText("See you at the pier at ten.")).toBeOnTheScreen();
  });

  it("loads its text on retry after being offline", async () => {
    const app = await renderApp({ ...options, isOnline: false });
    expect(screen.getByText("Couldn’t load the text")).toBeOnTheScreen();

    app.api.isOnline = true;
    await pressControl("Try again");

    expect(screen.getByText("See you at the pier at ten.")).toBeOnTheScreen();
  });

  it("opens the plan form for the chosen trip from Add manually", async () => {
    await renderApp(options);

    await pressControl("Add manually");
    await pressControl(/Lisbon/);

    expect(screen).toHavePathname("/sheets/plan");
    expect(screen).toHaveSearchParams(expect.objectContaining({ tripId: TRIP_ID }));
  });

  it("can be deleted", async () => {
    const app = await renderApp(options);

    await pressControl("Delete email");

    expect(app.api.listRequests("DELETE /imports/email-1")).toHaveLength(1);
  });

  it("is not reported as deleted while a pull may still bring it", async () => {
    const app = await renderApp({ url: "/imports" });
    app.api.handlers["POST /sync/pull"] = () => new Promise(() => {});

    act(() => router.push("/imports/email-2"));
    await flushUpdates();

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
    expect(screen.queryByText("This email was deleted")).toBeNull();
  });

  it("says so when it is deleted while open", async () => {
    const app = await renderApp(options);

    await app.receiveChanges({ removedRecords: [{ collection: "inboundEmails", id: "email-1" }] });

    expect(screen.getByText("This email was deleted")).toBeOnTheScreen();
  });
});

describe("Check details", () => {
  const options = {
    url: "/plans/hotel-1",
    records: { trips: [buildTrip()], plans: [uncertainHotel] },
  };

  it("names the fields in the words of the plan's type", async () => {
    await renderApp(options);

    expect(screen.getByText("Check-out date")).toBeOnTheScreen();
    expect(screen.getByText("Price")).toBeOnTheScreen();
  });

  it("clears when the traveler confirms", async () => {
    const app = await renderApp(options);

    await pressControl("Looks right");

    expect(screen.queryByText("Check details")).toBeNull();
    expect(await app.listQueuedChanges()).toMatchObject([{ fields: { reviewFields: [] } }]);
  });
});

describe("pasting a confirmation", () => {
  const url = "/sheets/paste-confirmation";

  it("imports the clipboard's text and opens the result", async () => {
    jest.mocked(getStringAsync).mockResolvedValue("Check-in: May 4");
    const app = await renderApp({ url, api: { "POST /imports": () => ({ body: buildEmail() }) } });

    await pressControl("Paste from clipboard");
    await pressControl("Import");

    expect(app.api.listRequests("POST /imports")[0].body).toEqual({ text: "Check-in: May 4" });
    expect(screen).toHavePathname("/imports/email-1");
  });

  it("asks for text when the field is empty", async () => {
    await renderApp({ url });

    await pressControl("Import");

    expect(screen.getByText("Paste the text of your confirmation.")).toBeOnTheScreen();
  });

  it("keeps the text when the server cannot be reached", async () => {
    await renderApp({ url, isOnline: false });
    fireEvent.changeText(screen.getByLabelText("Confirmation text"), "Check-in: May 4");

    await pressControl("Import");

    expect(screen.getByText(/reach Waylark/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Check-in: May 4")).toBeOnTheScreen();
  });
});

describe("the forwarding settings", () => {
  const acceptRequest = () => ({ status: 204 });

  it("adds an allowed sender", async () => {
    const route = "POST /forwarding/senders";
    const app = await renderApp({ url: "/settings/senders", api: { [route]: acceptRequest } });
    fireEvent.changeText(screen.getByLabelText("Add an address"), " maya@work.example ");

    await pressControl("Add sender");

    expect(app.api.listRequests(route)[0].body).toEqual({ email: "maya@work.example" });
  });

  it("removes an allowed sender", async () => {
    const route = "DELETE /forwarding/senders";
    const account = buildAccount({ senderEmails: ["maya@work.example"] });
    const api = { [route]: acceptRequest };
    const app = await renderApp({ url: "/settings/senders", account, api });

    await pressControl("Remove maya@work.example");

    expect(app.api.listRequests(route)).toHaveLength(1);
  });

  it("shows the new address after a replacement", async () => {
    const api = { "POST /forwarding/address": acceptRequest };
    const app = await renderApp({ url: "/settings/forwarding", api });
    app.api.enqueuePull({ account: buildAccount({ forwardingAddress: "new@in.waylark.example" }) });

    await pressControl("Replace address");

    expect(screen.getByText("new@in.waylark.example")).toBeOnTheScreen();
  });

  it("keeps the address when the traveler declines", async () => {
    const dialogs = { confirm: async () => false };
    const app = await renderApp({ url: "/settings/forwarding", services: { dialogs } });

    await pressControl("Replace address");

    expect(app.api.listRequests("POST /forwarding/address")).toEqual([]);
  });
});

describe("Add manually", () => {
  it("lists a finished trip without an end date under Past", async () => {
    const trip = buildTrip({ startDate: "2020-05-13", endDate: undefined });

    await renderApp({ url: "/sheets/add-manually", records: { trips: [trip] } });

    expect(screen.getByText("Past")).toBeOnTheScreen();
    expect(screen.queryByText("Upcoming")).toBeNull();
  });
});
