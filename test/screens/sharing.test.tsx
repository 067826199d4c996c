import { fireEvent, screen } from "expo-router/testing-library";

import { ACCOUNT_ID, buildAccount, buildTrip, TRIP_ID } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { renderApp } from "@/test/render-app";

const MIA = { userId: "account-2", displayName: "Mia Tanaka", email: "mia@example.com" };
const SHARED_TRIP = buildTrip({
  members: [...buildTrip().members, MIA],
  pendingInvites: [{ id: "invite-1", email: "jordan@example.com" }],
});
const JOINED_TRIP = { ...SHARED_TRIP, ownerId: MIA.userId };
const INVITE_ROUTE = `POST /trips/${TRIP_ID}/invites`;

const respondWithNoContent = () => ({ status: 204 });

function renderShareSheet(trip = SHARED_TRIP, options = {}) {
  const url = `/sheets/share-trip?tripId=${TRIP_ID}`;
  return renderApp({ url, records: { trips: [trip] }, ...options });
}

describe("Share Trip", () => {
  it("says that an account is needed when the server cannot send mail", async () => {
    await renderShareSheet(SHARED_TRIP, { capabilities: { outboundMail: false } });

    expect(screen.getByText(/Only people with a verified Waylark account/)).toBeOnTheScreen();
    expect(screen.queryByText("They don’t need an account yet.")).toBeNull();
  });

  it("sends an invite and clears the field", async () => {
    const app = await renderShareSheet(SHARED_TRIP, {
      api: { [INVITE_ROUTE]: respondWithNoContent },
    });

    fireEvent.changeText(screen.getByLabelText("Invite by email"), " Ana@Example.com");
    await pressControl("Send invite");

    expect(app.api.listRequests(INVITE_ROUTE)[0].body).toEqual({ email: "ana@example.com" });
    expect(screen.getByLabelText("Invite by email")).toHaveDisplayValue("");
  });

  it("keeps the address and names the limit when the trip is full", async () => {
    const api = { [INVITE_ROUTE]: () => ({ status: 422, body: { code: "too_many_members" } }) };
    await renderShareSheet(SHARED_TRIP, { api });

    fireEvent.changeText(screen.getByLabelText("Invite by email"), "ana@example.com");
    await pressControl("Send invite");

    expect(screen.getByText("A trip can have up to 50 people.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Invite by email")).toHaveDisplayValue("ana@example.com");
  });

  it("revokes a pending invite", async () => {
    const api = { [`DELETE /trips/${TRIP_ID}/invites/invite-1`]: respondWithNoContent };
    await renderShareSheet(SHARED_TRIP, { api });

    await pressControl("Options for jordan@example.com");
    await pressControl("Revoke invite", "menuitem");

    expect(screen.getByText("Invite revoked")).toBeOnTheScreen();
  });

  it("removes a companion after a confirmation", async () => {
    const api = { [`DELETE /trips/${TRIP_ID}/members/${MIA.userId}`]: respondWithNoContent };
    const { services } = await renderShareSheet(SHARED_TRIP, { api });

    await pressControl("Options for Mia Tanaka");
    await pressControl("Remove from trip", "menuitem");

    expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Mia Tanaka was removed")).toBeOnTheScreen();
  });

  it("gives a companion no control over members", async () => {
    await renderShareSheet(JOINED_TRIP);

    expect(screen.queryByLabelText("Invite by email")).toBeNull();
    expect(screen.queryByRole("button", { name: /^Options for/ })).toBeNull();
  });

  it("returns to Trips after a companion leaves", async () => {
    const api = { [`DELETE /trips/${TRIP_ID}/members/${ACCOUNT_ID}`]: respondWithNoContent };
    await renderShareSheet(JOINED_TRIP, { api });

    await pressControl("Leave trip");

    expect(screen).toHavePathname("/");
  });

  it("lists the members offline and disables inviting", async () => {
    await renderShareSheet(SHARED_TRIP, { isOnline: false });

    expect(screen.getByText("Mia Tanaka")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send invite" })).toBeDisabled();
  });

  it("waits for the first sync before it calls a trip missing", async () => {
    const api = { "POST /sync/pull": () => new Promise(() => {}) };

    await renderShareSheet(SHARED_TRIP, { records: null, api });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("says so when the trip is removed while it is open", async () => {
    const app = await renderShareSheet();

    await app.receiveChanges({ removedTripIds: [TRIP_ID] });

    expect(screen.getByText("This trip is no longer here")).toBeOnTheScreen();
  });
});

describe("invites on Trips", () => {
  const invites = [
    {
      id: "offer-1",
      inviteId: "invite-1",
      tripName: "Lisbon",
      startDate: "2027-05-04",
      inviterName: "Mia Tanaka",
      createdAt: "2027-04-01T12:00:00Z",
    },
  ];

  it("opens the trip after joining", async () => {
    const api = { "POST /invites/invite-1/accept": () => ({ body: { tripId: TRIP_ID } }) };
    await renderApp({ records: { invites }, api });

    await pressControl("Join Lisbon");

    expect(screen).toHavePathname(`/trips/${TRIP_ID}`);
  });

  it("keeps the forwarding address under an invite, without the empty state", async () => {
    await renderApp({ records: { invites } });

    expect(screen.getByRole("button", { name: "Copy address" })).toBeOnTheScreen();
    expect(screen.queryByText("Your first trip is one email away")).toBeNull();
  });

  it("declines an invite", async () => {
    const api = { "POST /invites/invite-1/decline": respondWithNoContent };
    await renderApp({ records: { invites }, api });

    await pressControl("Decline Lisbon");

    expect(screen.getByText("Invite declined")).toBeOnTheScreen();
  });

  it("says when the invite was withdrawn meanwhile", async () => {
    const refuse = () => ({ status: 404, body: { code: "invite_not_found" } });
    await renderApp({ records: { invites }, api: { "POST /invites/invite-1/accept": refuse } });

    await pressControl("Join Lisbon");

    expect(screen.getByText("This invite is no longer open.")).toBeOnTheScreen();
  });

  it("prompts an unverified account until the prompt is dismissed", async () => {
    await renderApp({ account: buildAccount({ isEmailVerified: false }) });
    expect(screen.getByText("Verify your email")).toBeOnTheScreen();

    await pressControl("Dismiss");

    expect(screen.queryByText("Verify your email")).toBeNull();
  });
});
