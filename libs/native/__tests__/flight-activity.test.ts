import { runInNewContext } from "node:vm";
import * as views from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";

import { buildActivityContent } from "@/test/flight-factories";

import { FlightActivity } from "../flight-activity";

/** Runs the serialized function as the widget does: with `@expo/ui` as its only globals. */
function renderLayout(now: string) {
  const createNode = (type, props) => ({ type, props });
  const globals = {
    ...modifiers,
    ...Object.fromEntries(Object.keys(views).map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: "widget",
    Date: class extends Date {
      static now = () => Date.parse(now);
    },
  };
  return runInNewContext(`(${FlightActivity})`, globals)(buildActivityContent());
}

function listTexts(node): string[] {
  if (typeof node === "string") return [node.replace(/\s[AP]M$/, "").replace(/^0/, "")];
  const timer = node?.type === "Text" && node.props.timerInterval;
  if (timer) return [`timer to ${timer.upper.toISOString()}`];
  return [node?.props.children ?? []].flat().flatMap(listTexts);
}

it("shows both ends, the countdown and the gate on the lock screen", () => {
  expect(listTexts(renderLayout("2027-05-04T05:15:00Z").banner).join(" | ")).toBe(
    "KL 1579 | Seat 14A | AMS | 9:15 | On time | 11:20 | LIS | On time | " +
      "Departs in | timer to 2027-05-04T07:15:00.000Z | D7",
  );
});

it("counts down to landing once the departure has passed without an update", () => {
  expect(listTexts(renderLayout("2027-05-04T08:00:00Z").banner)).toEqual(
    expect.arrayContaining(["No recent update", "Lands in", "timer to 2027-05-04T10:20:00.000Z"]),
  );
});

it("shows the gate and the countdown in the compact Dynamic Island", () => {
  const { compactLeading, compactTrailing } = renderLayout("2027-05-04T05:15:00Z");

  expect([compactLeading, compactTrailing].flatMap(listTexts)).toEqual([
    "D7",
    "timer to 2027-05-04T07:15:00.000Z",
  ]);
});

it.each([
  ["current", "2027-05-04T05:15:00Z", true],
  ["stale", "2027-05-04T08:00:00Z", false],
])("decides on the on-time color for %s times", (_, now, expected) => {
  expect(JSON.stringify(renderLayout(now).banner).includes("#30D158")).toBe(expected);
});
