import { recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import createConfig from "@/app.config";

import { createCrashReporter } from "../crash-reporter";

jest.mock("@/firebase-files", () => ({ FIREBASE_FILES: {}, hasFirebaseFiles: true }));
jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "crashlytics",
  recordError: jest.fn(),
}));

beforeEach(() => {
  Constants.expoConfig = createConfig({ config: {} });
});

describe("in a build with Firebase files", () => {
  it("records an error with Crashlytics", () => {
    const error = new Error("TypeError");

    createCrashReporter().reportError(error);

    expect(recordError).toHaveBeenCalledWith("crashlytics", error);
  });

  it("removes the message of an uncaught error", () => {
    const crashlyticsHandler = jest.fn();
    jest.spyOn(ErrorUtils, "getGlobalHandler").mockReturnValue(crashlyticsHandler);
    const setGlobalHandler = jest.spyOn(ErrorUtils, "setGlobalHandler");
    createCrashReporter();

    setGlobalHandler.mock.lastCall[0](new RangeError("sam@example.com"), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("RangeError"), true);
  });
});
