import { registerApp } from "@/components/register-app";

import { platformServices } from "./platform-services";
import { withPresetSession } from "./preset-session";
import { fakeBilling } from "./stand-ins/billing";
import { createFakeIdentity } from "./stand-ins/identity";

declare global {
  /** Set by end-to-end tests, so that one web export serves any stack. */
  var WAYLARK_API_URL: string | undefined;
}

const apiUrl =
  globalThis.WAYLARK_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";

registerApp(
  withPresetSession({
    ...platformServices,
    apiUrl,
    billing: fakeBilling,
    crashReporter: { reportError: console.error },
    identity: createFakeIdentity(apiUrl),
  }),
);
