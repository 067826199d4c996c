import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildAccount } from "../factories";
import { pressControl } from "../press-control";
import { flushUpdates, renderApp } from "../render-app";

const RECEIPT_ROUTE = "POST /subscription/receipt";
const PRO_ACCOUNT = buildAccount({
  tier: "pro",
  proExpiresAt: "2028-05-04T12:00:00Z",
  subscriptionProductId: "yearly",
});

function buildBilling(overrides = {}) {
  return {
    products: async () => [
      { id: "monthly", period: "month", price: "4.99", currency: "USD" },
      { id: "yearly", period: "year", price: "39.99", currency: "USD" },
    ],
    purchase: jest.fn(async () => ({ status: "purchased", receipt: "receipt-1" })),
    restore: async () => null,
    ...overrides,
  };
}

function renderPaywall({ billing = {}, ...options } = {}) {
  return renderApp({ url: "/paywall", services: { billing: buildBilling(billing) }, ...options });
}

function acceptReceipts(app) {
  app.api.handlers[RECEIPT_ROUTE] = () => {
    app.api.enqueuePull({ account: PRO_ACCOUNT });
    return { status: 204 };
  };
}

describe("paywall", () => {
  it("preselects the yearly product and shows its saving", async () => {
    await renderPaywall();

    expect(screen.getByRole("button", { name: "Subscribe for $39.99 a year" })).toBeTruthy();
    expect(screen.getByText("Save 33%")).toBeTruthy();
  });

  it("buys the selected product and has the server validate the receipt", async () => {
    const app = await renderPaywall();
    acceptReceipts(app);

    fireEvent.press(screen.getByRole("radio", { name: /Monthly/ }));
    await pressControl(/^Subscribe for/);

    expect(app.services.billing.purchase).toHaveBeenCalledWith("monthly");
    expect(app.api.listRequests(RECEIPT_ROUTE).map(({ body }) => body)).toEqual([
      { receipt: "receipt-1" },
    ]);
    expect(screen.getByText(/You’re on Pro/)).toBeTruthy();
  });

  it("explains a refused payment", async () => {
    await renderPaywall({ billing: { purchase: async () => ({ status: "refused" }) } });

    await pressControl(/^Subscribe for/);

    expect(screen.getByText(/The store declined the payment/)).toBeTruthy();
  });

  it("explains a receipt that serves another account, and does not send it again", async () => {
    const app = await renderPaywall({
      api: { [RECEIPT_ROUTE]: () => ({ status: 409, body: { code: "receipt_in_use" } }) },
    });

    await pressControl(/^Subscribe for/);
    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByText(/belongs to another Waylark account/)).toBeTruthy();
    expect(app.api.listRequests(RECEIPT_ROUTE)).toHaveLength(1);
  });

  it("offers no second purchase while a receipt waits for the server", async () => {
    await renderPaywall();

    await pressControl(/^Subscribe for/);

    expect(screen.getByText("Your purchase is saved")).toBeTruthy();
    expect(screen.queryByRole("button", { name: /^Subscribe for/ })).toBeNull();
  });

  it("sends a waiting receipt again within a minute", async () => {
    const app = await renderPaywall();
    await pressControl(/^Subscribe for/);
    acceptReceipts(app);

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();

    expect(screen.getByText(/You’re on Pro/)).toBeTruthy();
  });

  it("says when there is nothing to restore", async () => {
    await renderPaywall();

    await pressControl("Restore purchase");

    expect(screen.getByText(/We found no subscription/)).toBeTruthy();
  });

  it.each([
    ["the store has no products", { billing: { products: async () => [] } }],
    ["the server cannot validate receipts", { capabilities: { billing: false } }],
  ])("sells nothing when %s", async (_description, options) => {
    await renderPaywall(options);

    expect(screen.getByText("Pro isn’t available right now")).toBeTruthy();
  });

  it("asks for a connection when offline", async () => {
    await renderPaywall({ isOnline: false });

    expect(screen.getByText(/Connect to subscribe/)).toBeTruthy();
  });

  it("loads the prices again after a store failure", async () => {
    const products = jest.fn(buildBilling().products).mockRejectedValueOnce(new Error("timeout"));
    await renderPaywall({ billing: { products } });

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: /^Subscribe for/ })).toBeTruthy();
  });

  it("does not advertise price watch where there is no price feed", async () => {
    await renderPaywall({ capabilities: { priceWatch: false } });

    expect(screen.queryByText(/Price/)).toBeNull();
    expect(screen.getByText("Calendar sync")).toBeTruthy();
  });
});

describe("subscription screen", () => {
  const renderSubscription = (account, billing = buildBilling()) =>
    renderApp({ url: "/settings/subscription", account, services: { billing } });

  it.each([
    [true, "Yearly · Renews on May 4, 2028"],
    [false, "Yearly · Ends on May 4, 2028"],
  ])("shows the next date when subscriptionWillRenew is %s", async (willRenew, expectedText) => {
    await renderSubscription({ ...PRO_ACCOUNT, subscriptionWillRenew: willRenew });

    expect(screen.getByText(expectedText)).toBeTruthy();
  });

  it("restores a purchase", async () => {
    const billing = buildBilling({ restore: async () => "receipt-0" });
    acceptReceipts(await renderSubscription(buildAccount(), billing));

    await pressControl("Restore purchase");

    expect(screen.getByText("Purchase restored")).toBeTruthy();
    expect(screen.getByText("Waylark Pro")).toBeTruthy();
  });
});
