import { fireEvent, screen } from "expo-router/testing-library";

import { openLink } from "@/libs/open-link";
import { buildAccount } from "@/test/factories";
import { renderApp } from "@/test/render-app";

jest.mock("@/libs/open-link");

const legalUrls = { terms: "https://waylark.test/terms", privacy: "https://waylark.test/privacy" };
const billing = {
  products: async () => [{ id: "yearly", period: "year", price: "39.99", currency: "USD" }],
};

describe("legal links", () => {
  beforeEach(() => jest.mocked(openLink).mockClear());

  it.each([
    ["/paywall", buildAccount({ tier: "free" })],
    ["/settings", buildAccount()],
    ["/sign-up", null],
  ])("open the terms and the privacy policy from %s", async (url, account) => {
    await renderApp({ url, account, services: { billing, legalUrls } });

    fireEvent.press(screen.getByRole("link", { name: "Terms of Use" }));
    fireEvent.press(screen.getByRole("link", { name: "Privacy Policy" }));

    expect(jest.mocked(openLink).mock.calls).toEqual([[legalUrls.terms], [legalUrls.privacy]]);
  });

  it("leave out a link whose address the build lacks", async () => {
    await renderApp({ url: "/settings", services: { legalUrls: { ...legalUrls, terms: "" } } });

    expect(screen.queryByText("Terms of Use")).toBeNull();
    expect(screen.getByText("Privacy Policy")).toBeOnTheScreen();
  });
});
