import { openURL } from "expo-linking";
import { screen } from "expo-router/testing-library";

import { buildHotel, buildNotice, buildTrip, TRIP_ID } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { renderApp } from "@/test/render-app";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const hotel = buildHotel({ id: "hotel-1" });

function renderNotice(fields: object, { trips = [buildTrip()], api = {} } = {}) {
  const notices = [buildNotice({ id: "notice-1", title: "A notice", ...fields })];
  return renderApp({ url: "/alerts", records: { trips, plans: [hotel], notices }, api });
}

describe("a notice", () => {
  it.each([
    [{ kind: "import_failed", subjectId: "email-1" }, "/imports/email-1"],
    [{ kind: "import_failed", subjectId: "email-1", occurrenceCount: 2 }, "/imports"],
    [{ kind: "cancellation_reminder", planId: hotel.id, tripId: TRIP_ID }, "/plans/hotel-1"],
    [{ kind: "membership_changed", tripId: TRIP_ID }, `/trips/${TRIP_ID}`],
    [{ kind: "kind_from_a_newer_server", tripId: TRIP_ID }, `/trips/${TRIP_ID}`],
    [{ kind: "credit_expiry" }, "/credits"],
    [{ kind: "invite", tripId: "not-yet-joined" }, "/"],
  ])("with %j opens %s and becomes read", async (fields, expectedPath) => {
    const app = await renderNotice(fields);

    await pressControl(/A notice/);

    expect(screen).toHavePathname(expectedPath);
    expect(await app.listQueuedChanges()).toMatchObject([
      { recordId: "notice-1", fields: { readAt: expect.any(String) } },
    ]);
  });

  it("allows an unlisted sender", async () => {
    const route = "POST /forwarding/senders";
    const api = { [route]: () => ({ status: 204 }) };
    const app = await renderNotice(
      { kind: "unlisted_sender", senderEmail: "maya@work.example" },
      { api },
    );

    await pressControl("Allow this sender");

    expect(app.api.listRequests(route)[0].body).toEqual({ email: "maya@work.example" });
  });

  it("offers Paste for an unverified sender", async () => {
    await renderNotice({ kind: "unverified_sender", senderEmail: "maya@example.com" });

    await pressControl("Paste the text");

    expect(screen).toHavePathname("/sheets/paste-confirmation");
  });

  it("allows the Gmail address, then opens its confirmation link", async () => {
    const linkUrl = "https://mail-settings.google.com/mail/vf-example";
    const route = "POST /forwarding/senders";
    const app = await renderNotice(
      { kind: "forwarding_setup", linkUrl, senderEmail: "maya@gmail.com" },
      { api: { [route]: () => ({ status: 204 }) } },
    );

    await pressControl("Confirm with Google");

    expect(app.api.listRequests(route)[0].body).toEqual({ email: "maya@gmail.com" });
    expect(openURL).toHaveBeenCalledWith(linkUrl);
  });

  it("disappears when dismissed", async () => {
    await renderNotice({ kind: "double_booking", planId: hotel.id });

    await pressControl("Dismiss");

    expect(screen.queryByText("A notice")).toBeNull();
  });
});

describe("a move suggestion", () => {
  const suggestion = { kind: "move_suggestion", tripId: TRIP_ID, planId: hotel.id, subjectId: "b" };
  const owner = { userId: "mia", displayName: "Mia Tanaka", email: "mia@example.com" };
  const ownTrip = buildTrip({ source: "email" });
  const members = [owner, ...ownTrip.members];
  const trips = [ownTrip, buildTrip({ id: "b", name: "Portugal", ownerId: "mia", members })];

  it("names who gains access before it moves the booking", async () => {
    const app = await renderNotice(suggestion, { trips });

    await pressControl("Move to Portugal");

    expect(app.services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/^Mia Tanaka will be able/) }),
    );
    expect(await app.listQueuedChanges()).toContainEqual(
      expect.objectContaining({ recordId: hotel.id, fields: { tripId: "b" } }),
    );
  });

  it("names the people who are invited to the trip too", async () => {
    const pendingInvites = [{ id: "invite-1", email: "ben@example.com" }];
    const app = await renderNotice(suggestion, {
      trips: [ownTrip, { ...trips[1], pendingInvites }],
    });

    await pressControl("Move to Portugal");

    expect(app.services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining("ben@example.com (invited)") }),
    );
  });

  it("keeps the emptied trip while the server has not accepted the move", async () => {
    const app = await renderNotice(suggestion, { trips });

    await pressControl("Move to Portugal");

    const changes = await app.listQueuedChanges();
    expect(changes.map(({ collection }) => collection)).not.toContain("trips");
  });

  it("has no Move action once the trip is no longer shared", async () => {
    await renderNotice(suggestion, { trips: [ownTrip] });

    expect(screen.queryByRole("button", { name: /^Move to/ })).toBeNull();
  });
});
