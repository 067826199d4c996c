import { createLiveActivity } from "expo-widgets";
import { AppState } from "react-native";

import { buildActivityContent, FLIGHT, TWO_HOURS_BEFORE } from "@/test/flight-factories";

import { liveActivity } from "../live-activity.ios";

jest.mock("expo-widgets", () => ({
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
  addPushToStartTokenListener: () => ({ remove() {} }),
}));

const factory = jest.mocked(createLiveActivity).mock.results[0].value;
const CONTENT = buildActivityContent();

const createInstance = () => ({
  update: jest.fn(),
  end: jest.fn(),
  getPushToken: async () => "token-1",
  addPushTokenListener: () => ({ remove() {} }),
});

beforeEach(() => {
  jest.useFakeTimers({ now: TWO_HOURS_BEFORE });
  AppState.currentState = "active";
  factory.getInstances.mockReturnValue([]);
  factory.start.mockReset().mockImplementation(createInstance);
});

it("starts an activity that turns stale at departure, and reports its token", async () => {
  const listener = jest.fn();
  liveActivity.addTokenListener(listener);

  await liveActivity.showActivity(CONTENT);

  expect(factory.start).toHaveBeenCalledWith(CONTENT, undefined, new Date(FLIGHT.startsAt));
  expect(listener).toHaveBeenCalledWith({ kind: "activity", token: "token-1" });
});

it("updates the running activity and ends a duplicate", async () => {
  const [running, duplicate] = [createInstance(), createInstance()];
  factory.getInstances.mockReturnValue([running, duplicate]);

  await liveActivity.showActivity(CONTENT);

  expect(factory.start).not.toHaveBeenCalled();
  expect(running.update).toHaveBeenCalled();
  expect(duplicate.end).toHaveBeenCalled();
});

it("leaves a pushed activity alone in the background", async () => {
  const pushed = createInstance();
  factory.getInstances.mockReturnValue([pushed]);
  AppState.currentState = "background";

  await liveActivity.endActivity();

  expect(pushed.end).not.toHaveBeenCalled();
});

it("does nothing when live activities are turned off", async () => {
  factory.start.mockImplementation(() => {
    throw Object.assign(new Error(), { code: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });
  });

  await expect(liveActivity.showActivity(CONTENT)).resolves.toBeUndefined();
});
