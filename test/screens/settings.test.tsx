import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { buildAccount, buildTrip } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

const respondWithNoContent = () => ({ status: 204 });
const refusePassword = () => ({ status: 403, body: { code: "wrong_password" } });
const createCancellingServices = () => ({ dialogs: { confirm: jest.fn(async () => false) } });

describe("Settings", () => {
  it("shows the current value of each row", async () => {
    const account = buildAccount({ tier: "pro", senderEmails: ["work@example.com"] });
    await renderApp({ url: "/settings", account });

    expect(screen.getByText(account.forwardingAddress)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Allowed senders/ })).toHaveTextContent(/2/);
    expect(screen.getByRole("button", { name: /Calendar feed/ })).toHaveTextContent(/On/);
  });

  it.each([
    ["Automatic forwarding", "forwarding"],
    ["Allowed senders", "senders"],
    ["Calendar feed", "calendar"],
    ["AI connections", "assistants"],
    ["Notifications", "notifications"],
    ["Subscription", "subscription"],
  ])("opens the screen of %s", async (title, routeName) => {
    await renderApp({ url: "/settings" });

    await pressControl(new RegExp(title));

    expect(screen).toHaveSegments(["(app)", "settings", routeName]);
  });

  it("applies the chosen appearance", async () => {
    const { services } = await renderApp({ url: "/settings/appearance" });

    fireEvent.press(screen.getByRole("radio", { name: /Dark/ }));
    await flushUpdates();

    expect(services.systemAppearance.applyPreference).toHaveBeenLastCalledWith("dark");
  });

  it("signs out and revokes the session", async () => {
    const app = await renderApp({ url: "/settings" });

    await pressControl(/Sign out/);

    expect(screen).toHavePathname("/welcome");
    expect(app.api.listRequests("POST /auth/sign-out")).toHaveLength(1);
  });

  it("warns about unsent edits, and keeps them when sign-out is cancelled", async () => {
    const app = await renderApp({
      url: "/settings",
      services: createCancellingServices(),
      queueEdits: (editor) =>
        editor.createRecord("trips", { name: "Oslo", startDate: "2027-06-01" }),
    });

    await pressControl(/Sign out/);

    expect(app.services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining("1 unsent edit") }),
    );
    expect(await app.listQueuedChanges()).toHaveLength(1);
  });
});

describe("Account", () => {
  it("saves a new name", async () => {
    const api = { "PATCH /account": respondWithNoContent };
    const app = await renderApp({ url: "/settings/account", api });
    await pressControl(/Change name/);

    fireEvent.changeText(screen.getByLabelText("Name"), "Maya L.");
    await pressControl("Save");

    expect(app.api.listRequests("PATCH /account")[0].body).toEqual({ displayName: "Maya L." });
    expect(screen).toHavePathname("/settings/account");
  });

  it("keeps the password sheet open when the current password is wrong", async () => {
    const api = { "POST /auth/change-password": refusePassword };
    await renderApp({ url: "/sheets/password", api });

    fireEvent.changeText(screen.getByLabelText("Current password"), "wrong");
    fireEvent.changeText(screen.getByLabelText("New password"), "long enough");
    await pressControl("Save");

    expect(screen.getByText("That isn’t your current password.")).toBeOnTheScreen();
  });

  it("sets a first password without asking for a current one", async () => {
    await renderApp({
      url: "/sheets/password",
      account: buildAccount({ hasPassword: false }),
      api: { "POST /auth/change-password": respondWithNoContent },
    });

    fireEvent.changeText(screen.getByLabelText("New password"), "long enough");
    await pressControl("Save");

    expect(screen.getByText("Password saved")).toBeOnTheScreen();
  });

  it("hands the export to the share sheet", async () => {
    const api = { "GET /account/export": () => ({ body: { trips: [] } }) };
    const { services } = await renderApp({ url: "/settings/account", api });

    await pressControl(/Export my data/);

    const [file] = services.fileStore.shareTextFile.mock.lastCall;
    expect(JSON.parse(file.text)).toEqual({ trips: [] });
  });
});

describe("Delete account", () => {
  const url = "/settings/delete-account";

  async function submitDeletion() {
    fireEvent.changeText(screen.getByLabelText("Password"), "my password");
    await pressControl("Delete my account");
  }

  it("names the companions who lose a trip", async () => {
    const companion = { userId: "account-2", displayName: "Mia Tanaka", email: "mia@example.com" };
    const trip = buildTrip({ members: [...buildTrip().members, companion] });
    await renderApp({ url, records: { trips: [trip] } });

    expect(screen.getByText("Shared with Mia Tanaka")).toBeOnTheScreen();
  });

  it("links to the store while the subscription renews", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp({ url, account: buildAccount({ tier: "pro", subscriptionWillRenew: true }) });

    await pressControl("Manage");

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining("/account/subscriptions"));
  });

  it("does not warn about a subscription that is already cancelled", async () => {
    await renderApp({ url, account: buildAccount({ tier: "pro", subscriptionWillRenew: false }) });

    expect(screen.getByText("This can’t be undone")).toBeOnTheScreen();
    expect(screen.queryByText("Your subscription keeps renewing")).toBeNull();
  });

  it("deletes nothing when the confirmation is cancelled", async () => {
    const app = await renderApp({ url, services: createCancellingServices() });

    await submitDeletion();

    expect(app.api.listRequests("POST /account/delete")).toEqual([]);
  });

  it("stays signed in when the password is wrong", async () => {
    await renderApp({ url, api: { "POST /account/delete": refusePassword } });

    await submitDeletion();

    expect(screen.getByText("That isn’t your current password.")).toBeOnTheScreen();
  });

  it("returns to Welcome after the deletion", async () => {
    await renderApp({ url, api: { "POST /account/delete": respondWithNoContent } });

    await submitDeletion();

    expect(screen).toHavePathname("/welcome");
  });
});
