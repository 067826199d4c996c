import { registerApp } from "@/components/register-app";
import { nativeServices } from "@/libs/native";
import { createCrashReporter } from "@/libs/native/crash-reporter";
import { unavailableBilling } from "@/libs/services/billing";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

registerApp({
  ...nativeServices,
  apiUrl,
  billing: unavailableBilling,
  crashReporter: createCrashReporter(),
});
