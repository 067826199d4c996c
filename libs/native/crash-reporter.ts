import Constants from "expo-constants";

import { redactError } from "@/libs/redact-error";
import type { CrashReporter } from "@/libs/services/crash-reporter";

/** Returns Crashlytics, or a console reporter in a build without Firebase files. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return { reportError: console.error };

  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws when Firebase is not linked
    require("@react-native-firebase/crashlytics") as typeof import("@react-native-firebase/crashlytics");
  // Creating the instance installs a handler for uncaught errors, which uploads their messages.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  return { reportError: (error) => recordError(crashlytics, error) };
}
