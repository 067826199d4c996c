import { buildDateLineFlight, buildHotel, buildPlan, buildTrip } from "@/test/factories";

import { buildTimeline } from "../build-timeline";
import { findDropTarget, getAutoScrollSpeed } from "../drop-target";
import { buildMoveEdits, invertEdits, shiftSchedule } from "../reschedule";

const DAY = "2027-05-05";

describe("shiftSchedule", () => {
  it("keeps the nights and check-out time of a stay across a clock change", () => {
    expect(shiftSchedule(buildHotel(), "2027-10-29")).toEqual({
      date: "2027-10-29",
      endDate: "2027-11-02",
      endTime: "11:00",
    });
  });

  it("keeps the duration of a night train across a clock change", () => {
    const train = buildPlan({
      type: "train",
      startTime: "21:40",
      endDate: "2027-05-06",
      endTime: "07:55",
    });
    expect(shiftSchedule(train, "2027-10-30")).toMatchObject({
      endDate: "2027-10-31",
      endTime: "06:55",
    });
  });

  it("keeps an arrival that is a day before its departure", () => {
    const flight = buildDateLineFlight();
    expect(shiftSchedule(flight, "2027-06-12").endDate).toBe("2027-06-11");
  });
});

describe("buildMoveEdits", () => {
  const buildDay = (sortIndices) => sortIndices.map((sortIndex) => buildPlan({ sortIndex }));

  it("edits only the moved plan when an index is free between its neighbors", () => {
    const plans = buildDay([0, 10, 20]);
    expect(buildMoveEdits(plans[2], plans, { day: DAY, untimedIndex: 1 })).toMatchObject([
      { plan: plans[2], changes: { sortIndex: 5 } },
    ]);
  });

  it("renumbers the day when the neighbors are tied", () => {
    const [first, second, third] = buildDay([0, 0, 0]);
    const edits = buildMoveEdits(third, [first, second, third], { day: DAY, untimedIndex: 1 });
    expect(edits.map(({ plan, changes }) => [plan.id, changes.sortIndex])).toEqual([
      [first.id, 0],
      [third.id, 1024],
      [second.id, 2048],
    ]);
  });

  it("appends to the untimed plans of another day by default", () => {
    const moved = buildPlan({ date: "2027-05-04" });
    const [{ changes }] = buildMoveEdits(moved, [moved, ...buildDay([7])], { day: DAY });
    expect(changes.date).toBe(DAY);
    expect(changes.sortIndex).toBeGreaterThan(7);
  });

  it.each([undefined, "20:00"])("has no edit for a plan at %s that stays put", (startTime) => {
    const plan = buildPlan({ startTime });
    expect(buildMoveEdits(plan, [plan], { day: DAY, untimedIndex: 0 })).toEqual([]);
  });

  it("is restored by invertEdits", () => {
    const hotel = buildHotel();
    const [{ changes }] = invertEdits(buildMoveEdits(hotel, [hotel], { day: "2027-05-06" }));
    expect(changes).toEqual({ date: "2027-05-04", endDate: "2027-05-08", endTime: "11:00" });
  });
});

describe("findDropTarget", () => {
  const untimed = buildPlan({ date: "2027-05-04" });
  const timed = buildPlan({ date: "2027-05-04", startTime: "12:00" });
  // Items: 0 header, 1 untimed, 2 timed | 3 header, 4 untimed, 5 09:00, 6 20:00 | 7 header, 8 empty
  const timeline = buildTimeline(buildTrip(), [
    untimed,
    timed,
    buildPlan(),
    buildPlan({ startTime: "09:00" }),
    buildPlan({ startTime: "20:00" }),
  ]);

  it.each([
    [3, true, 0, 4],
    [4, false, 0, 4],
    [4, true, 1, 5],
    [6, true, 1, 5],
  ])(
    "keeps an untimed plan above timed ones (item %i, lower half %s)",
    (index, isInLowerHalf, untimedIndex, gapIndex) => {
      const target = findDropTarget(timeline, untimed, { index, isInLowerHalf });
      expect(target).toEqual({ day: DAY, untimedIndex, gapIndex });
    },
  );

  it("opens the gap for a timed plan at its time", () => {
    const target = findDropTarget(timeline, timed, { index: 3, isInLowerHalf: false });
    expect(target).toEqual({ day: DAY, gapIndex: 6 });
  });

  it("accepts an empty day", () => {
    const target = findDropTarget(timeline, timed, { index: 8, isInLowerHalf: true });
    expect(target).toEqual({ day: "2027-05-06", gapIndex: 8 });
  });
});

describe("getAutoScrollSpeed", () => {
  it("scrolls only near an edge, toward that edge", () => {
    const directions = [10, 300, 590].map((y) => Math.sign(getAutoScrollSpeed(y, 600, 0)));
    expect(directions).toEqual([-1, 0, 1]);
  });

  it("accelerates while the pointer stays at the edge", () => {
    expect(getAutoScrollSpeed(590, 600, 4000)).toBeGreaterThan(getAutoScrollSpeed(590, 600, 0));
  });
});
