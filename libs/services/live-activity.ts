import type { LiveActivityContent } from "@/libs/api/generated";

/** With "start" the server starts an activity, and with "activity" it updates and ends one. */
export interface LiveActivityToken {
  kind: "start" | "activity";
  token: string;
}

/** The flight on the lock screen: a live activity on iOS, an ongoing notification on Android. */
export interface LiveActivity {
  /** Starts the activity, or updates the one that is running. */
  showActivity(content: LiveActivityContent): Promise<void>;
  endActivity(): Promise<void>;
  /** Returns the unsubscribe function. */
  addTokenListener(listener: (token: LiveActivityToken) => void): () => void;
}
