import { Platform } from "react-native";

import { registerApp } from "@/components/register-app";

import { withPresetSession } from "./preset-session";
import { fakeBilling } from "./stand-ins/billing";
import { createFakeIdentity } from "./stand-ins/identity";

declare global {
  /** Set by end-to-end tests, so that one web export serves any stack. */
  var WAYLARK_API_URL: string | undefined;
}

const apiUrl =
  globalThis.WAYLARK_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws at import on the other platform */
const platformServices =
  Platform.OS === "web"
    ? (require("./stand-ins") as typeof import("./stand-ins")).browserServices
    : (require("@/libs/native") as typeof import("@/libs/native")).nativeServices;
/* eslint-enable @typescript-eslint/no-require-imports */

registerApp(
  withPresetSession({
    ...platformServices,
    apiUrl,
    billing: fakeBilling,
    crashReporter: { reportError: console.error },
    identity: createFakeIdentity(apiUrl),
    legalUrls: {
      terms: "https://waylark.example/terms",
      privacy: "https://waylark.example/privacy",
    },
  }),
);
