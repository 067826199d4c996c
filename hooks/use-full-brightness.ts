import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { redactError } from "@/libs/redact-error";

import { useServices } from "./use-services";

/** Keeps the screen at full brightness while `isEnabled` and the calling screen is visible. */
export function useFullBrightness(isEnabled: boolean): void {
  const { brightness, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const isRaised = isEnabled && isFocused && isAppActive;

  // iOS keeps an app's brightness after the traveler switches to another app.
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) =>
      setIsAppActive(state === "active"),
    );
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (!isRaised) return;
    const reportError = (error: unknown) => crashReporter.reportError(redactError(error));
    const restorePromise = brightness.maximizeBrightness().catch(reportError);
    return () => void restorePromise.then((restore) => restore?.()).catch(reportError);
  }, [isRaised, brightness, crashReporter]);
}
