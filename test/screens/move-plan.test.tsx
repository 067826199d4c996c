import { fireEvent, screen } from "expo-router/testing-library";

import { ACCOUNT_ID, buildFlight, buildHotel, buildPlan, buildTrip } from "@/test/factories";
import { pressControl } from "@/test/press-control";
import { renderApp } from "@/test/render-app";

const [MAYA] = buildTrip().members;
const ANA = { userId: "ana", displayName: "Ana", email: "ana@example.com" };

describe("Move to day", () => {
  const renderSheet = (plan) =>
    renderApp({
      url: `/sheets/move-to-day?planId=${plan.id}`,
      records: { trips: [buildTrip()], plans: [plan] },
    });

  it("moves a stay with all of its nights", async () => {
    const app = await renderSheet(buildHotel());

    await pressControl(/Thu, May 6/, "radio");
    await pressControl("Move");

    expect(await app.listQueuedChanges()).toMatchObject([
      { fields: { date: "2027-05-06", startTime: "15:00", endDate: "2027-05-10" } },
    ]);
  });

  it("refuses a date that would make the trip longer than two years", async () => {
    const app = await renderSheet(buildPlan());

    fireEvent.changeText(screen.getByLabelText("New date"), "2031-01-01");
    await pressControl("Move");

    expect(screen.getByText("A trip and its plans can span up to 2 years.")).toBeOnTheScreen();
    expect(await app.listQueuedChanges()).toEqual([]);
  });
});

describe("Move to another trip", () => {
  const renderSheet = (plans, { source = {}, target = {} } = {}) =>
    renderApp({
      url: `/sheets/move-plan?planId=${plans[0].id}`,
      records: {
        trips: [buildTrip(source), buildTrip({ id: "porto", name: "Porto", ...target })],
        plans,
      },
    });
  const buildLegs = () => [buildFlight({ bookingId: "b" }), buildFlight({ bookingId: "b" })];

  async function moveToPorto() {
    await pressControl(/Porto/, "radio");
    await pressControl("Move");
  }

  it("first names the members and invitees who gain access", async () => {
    const pendingInvites = [{ id: "invite-1", email: "ben@example.com" }];
    const target = { members: [MAYA, ANA], pendingInvites };
    const app = await renderSheet([buildPlan()], { target });
    app.services.dialogs.confirm.mockResolvedValue(false);

    await moveToPorto();

    expect(app.services.dialogs.confirm.mock.calls[0][0].message).toMatch(
      /^Ana and ben@example.com \(invited\) will be able to see this plan/,
    );
    expect(await app.listQueuedChanges()).toEqual([]);
  });

  it("moves a booking's other legs along by default", async () => {
    const legs = buildLegs();
    const app = await renderSheet([...legs, buildPlan()]);

    await moveToPorto();

    expect(await app.listQueuedChanges()).toMatchObject(
      legs.map(({ id }) => ({ recordId: id, fields: { tripId: "porto" } })),
    );
  });

  it("moves one leg when the switch is off", async () => {
    const legs = buildLegs();
    const app = await renderSheet(legs);

    await pressControl("Also move 1 other leg", "switch");
    await moveToPorto();

    expect(await app.listQueuedChanges()).toMatchObject([{ recordId: legs[0].id }]);
  });

  it.each([
    ["its creator", { createdBy: ACCOUNT_ID, ownerId: ANA.userId }],
    ["the trip's owner", { createdBy: ANA.userId, ownerId: ACCOUNT_ID }],
  ])("lets %s move a plan", async (_, { createdBy, ownerId }) => {
    const app = await renderSheet([buildPlan({ createdBy })], { source: { ownerId } });

    await moveToPorto();

    expect(await app.listQueuedChanges()).toHaveLength(1);
  });

  it("explains why a companion cannot move someone else's plan", async () => {
    await renderSheet([buildPlan({ createdBy: ANA.userId })], { source: { ownerId: ANA.userId } });

    expect(screen.getByText("You can’t move this plan")).toBeOnTheScreen();
  });
});
