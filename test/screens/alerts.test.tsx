import { fireEvent, screen } from "expo-router/testing-library";

import { buildNotice } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { buildPriceAlert, buildTravelCredit, NOW } from "@/test/price-factories";
import { renderApp } from "@/test/render-app";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe("Alerts", () => {
  const records = {
    priceAlerts: [buildPriceAlert({ status: "new", createdAt: "2027-04-01T11:00:00Z" })],
    notices: [buildNotice({ title: "Email not added", createdAt: "2027-03-20T12:00:00Z" })],
    flightEvents: [
      {
        id: "event-1",
        planId: "plan-1",
        kind: "gate_change",
        newValue: "E11",
        title: "Gate changed to E11",
        body: "It was E8.",
        isRecovery: false,
        at: "2027-04-01T11:58:00Z",
      },
    ],
  };
  const listTitles = () =>
    screen.getAllByText(/^(Gate changed|Get \$|Email not)/).map((title) => title.props.children);

  it("says that there are no alerts yet", async () => {
    await renderApp({ url: "/alerts" });

    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
  });

  it("offers a retry when the first sync fails", async () => {
    const api = { "POST /sync/pull": () => ({ status: 500 }) };

    await renderApp({ url: "/alerts", records: null, api });

    expect(screen.getByText("Couldn’t load your alerts")).toBeOnTheScreen();
  });

  it("lists all kinds, newest first", async () => {
    await renderApp({ url: "/alerts", records });

    expect(listTitles()).toEqual([
      "Gate changed to E11",
      "Get $50 as travel credit",
      "Email not added",
    ]);
  });

  it("filters by kind", async () => {
    await renderApp({ url: "/alerts", records });

    await pressControl("Savings", "radio");

    expect(listTitles()).toEqual(["Get $50 as travel credit"]);
  });

  it("tells a free member that price drops need Pro", async () => {
    await renderApp({ url: "/alerts", records: { notices: records.notices } });

    await pressControl("Savings", "radio");

    expect(screen.getByText(/^Waylark Pro keeps checking/)).toBeOnTheScreen();
  });

  it("marks everything as read", async () => {
    const app = await renderApp({ url: "/alerts", records });

    await pressControl("Alert options");
    await pressControl("Mark all as read", "menuitem");

    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
    expect(await app.listQueuedChanges()).toHaveLength(3);
  });

  it("hides an alert that a further drop replaced", async () => {
    const priceAlerts = [buildPriceAlert({ status: "expired", replacedById: "alert-2" })];

    await renderApp({ url: "/alerts", records: { priceAlerts } });

    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
  });

  it("totals each currency apart and leaves out what has expired", async () => {
    const priceAlerts = [
      buildPriceAlert(),
      buildPriceAlert({ id: "alert-2", planId: "plan-2", recoverable: "20.50" }),
      buildPriceAlert({ id: "alert-3", planId: "plan-3", recoverable: "48", currency: "EUR" }),
      buildPriceAlert({ id: "alert-4", planId: "plan-4", expiresAt: "2027-04-01T11:00:00Z" }),
      buildPriceAlert({ id: "alert-5", status: "claimed", claimedAmount: "214" }),
    ];
    const travelCredits = [
      buildTravelCredit({ usedAmount: "40" }),
      buildTravelCredit({ id: "credit-2", expiresOn: "2027-03-01" }),
    ];

    await renderApp({ url: "/alerts", records: { priceAlerts, travelCredits } });

    expect(screen.getByText("$70.50 and €48")).toBeOnTheScreen();
    expect(screen.getByText("$214")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Unused credit, $86" })).toBeOnTheScreen();
  });
});

describe("Travel credits", () => {
  async function openCredit() {
    const travelCredits = [buildTravelCredit({ expiresOn: "2027-12-01" })];
    const app = await renderApp({ url: "/credits", records: { travelCredits } });
    await pressControl(/JetBlue/);
    return app;
  }

  it("adds a credit", async () => {
    await renderApp({ url: "/credits" });
    await pressControl("Add a credit");

    fireEvent.changeText(screen.getByLabelText("Airline"), "Alaska");
    fireEvent.changeText(screen.getByLabelText("Amount"), "1.250,00");
    await pressControl("Save");

    expect(screen.getByRole("button", { name: /Alaska/ })).toHaveTextContent(/\$1,250/);
  });

  it("marks a credit as partly used", async () => {
    const app = await openCredit();

    fireEvent.changeText(screen.getByLabelText("Used so far"), "40");
    await pressControl("Save");

    expect(screen.getByText("of $126")).toBeOnTheScreen();
    expect((await app.listQueuedChanges())[0].fields).toEqual({ usedAmount: "40" });
  });

  it("marks a credit as wholly used", async () => {
    await openCredit();

    await pressControl("I’ve used all of it", "switch");
    await pressControl("Save");

    expect(screen.getByText("None left")).toBeOnTheScreen();
  });

  it("refuses to use more than the credit", async () => {
    await openCredit();

    fireEvent.changeText(screen.getByLabelText("Used so far"), "127");
    await pressControl("Save");

    expect(screen.getByText("That’s more than the credit.")).toBeOnTheScreen();
  });

  it("restores a deleted credit with Undo", async () => {
    await openCredit();
    await pressControl("Delete credit");
    expect(screen.getByText("No travel credits")).toBeOnTheScreen();

    await pressControl("Undo");

    expect(screen.getByText("JetBlue")).toBeOnTheScreen();
  });
});
