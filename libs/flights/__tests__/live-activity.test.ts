import { buildActivityContent, TWO_HOURS_BEFORE } from "@/test/flight-factories";

import { formatOngoingNotification, selectCurrentLeg } from "../live-activity";

const NOW_MS = TWO_HOURS_BEFORE.getTime();
const FIRST_LEG = buildActivityContent();
const SECOND_LEG = buildActivityContent({ planId: "leg-2", startsAtMs: NOW_MS });

it("keeps the earlier leg while two windows overlap", () => {
  expect(selectCurrentLeg([SECOND_LEG, FIRST_LEG], NOW_MS)).toBe(FIRST_LEG);
});

it("moves to the next leg once the earlier one has landed", () => {
  const landedLeg = { ...FIRST_LEG, isFinished: true };

  expect(selectCurrentLeg([landedLeg, SECOND_LEG], NOW_MS)).toBe(SECOND_LEG);
});

it("selects no leg outside its window", () => {
  expect(selectCurrentLeg([FIRST_LEG], FIRST_LEG.startsAtMs - 1)).toBeUndefined();
  expect(selectCurrentLeg([FIRST_LEG], FIRST_LEG.endsAtMs)).toBeUndefined();
});

it("puts the gate and both local times in the ongoing notification", () => {
  const { title, body } = formatOngoingNotification(FIRST_LEG, NOW_MS);

  expect(title).toBe("KL 1579 · On time · Gate D7");
  expect(body).toMatch(/^AMS 0?9:15.* · On time\nLIS 11:20.* · On time\nSeat 14A$/);
});
