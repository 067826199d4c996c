import { Platform } from "react-native";

import { registerApp } from "@/components/register-app";
import { nativeServices } from "@/libs/native";
import { createCrashReporter } from "@/libs/native/crash-reporter";
import { createIdentity } from "@/libs/native/identity";
import { unavailableBilling } from "@/libs/services/billing";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

registerApp({
  ...nativeServices,
  apiUrl,
  billing: unavailableBilling,
  crashReporter: createCrashReporter(),
  identity: createIdentity(apiUrl, {
    apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    google: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
  }),
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
});
