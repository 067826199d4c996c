import { act } from "expo-router/testing-library";
import { AppState } from "react-native";

import { flushUpdates } from "./render-app";

/** Calls every recorded listener, so clear the mock of `AppState.addEventListener` before rendering. */
export async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener("active")));
  await flushUpdates();
}
