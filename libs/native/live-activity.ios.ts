import {
  addPushToStartTokenListener,
  createLiveActivity,
  type LiveActivity as ActivityInstance,
} from "expo-widgets";
import { AppState } from "react-native";

import type { LiveActivityContent } from "@/libs/api/generated";
import { selectCurrentStage } from "@/libs/flights/live-activity";
import type { LiveActivity, LiveActivityToken } from "@/libs/services/live-activity";

import { FlightActivity } from "./flight-activity";

const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

// The server's pushes address the layout by this name.
const factory = createLiveActivity("FlightActivity", FlightActivity);
const tokenListeners = new Set<(token: LiveActivityToken) => void>();
let tokenSubscription: { remove(): void } | undefined;

async function watchActivityToken(instance: ActivityInstance<LiveActivityContent>): Promise<void> {
  const emitToken = (token: string) =>
    tokenListeners.forEach((listener) => listener({ kind: "activity", token }));
  tokenSubscription?.remove();
  tokenSubscription = instance.addPushTokenListener(({ pushToken }) => emitToken(pushToken));
  const token = await instance.getPushToken();
  if (token) emitToken(token);
}

/** Returns undefined when the traveler has turned live activities off in Settings. */
function startActivity(content: LiveActivityContent, staleDate: Date) {
  try {
    return factory.start(content, undefined, staleDate);
  } catch (error) {
    if ((error as { code?: string }).code === DISABLED_ERROR_CODE) return undefined;
    throw error;
  }
}

/** In the background the server's pushes are newer than the local data, so they are left alone. */
export const liveActivity: LiveActivity = {
  async showActivity(content) {
    if (AppState.currentState !== "active") return;
    // iOS renders the widget again at the stale date, which moves it to its next stage.
    const staleDate = new Date(
      selectCurrentStage(content, Date.now())?.untilMs ?? content.endsAtMs,
    );
    const [runningInstance, ...duplicates] = factory.getInstances();
    const instance = runningInstance ?? startActivity(content, staleDate);
    await runningInstance?.update(content, staleDate);
    await Promise.all(duplicates.map((duplicate) => duplicate.end("immediate")));
    if (instance) await watchActivityToken(instance);
  },

  async endActivity() {
    if (AppState.currentState !== "active") return;
    await Promise.all(factory.getInstances().map((instance) => instance.end("immediate")));
  },

  addTokenListener(listener) {
    tokenListeners.add(listener);
    const subscription = addPushToStartTokenListener(({ activityPushToStartToken }) =>
      listener({ kind: "start", token: activityPushToStartToken }),
    );
    // After a start push, iOS launches the app so that it can report the new activity's token.
    const [instance] = factory.getInstances();
    if (instance) void watchActivityToken(instance);
    return () => {
      tokenListeners.delete(listener);
      subscription.remove();
    };
  },
};
