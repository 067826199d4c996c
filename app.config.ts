import type { ConfigContext, ExpoConfig } from "expo/config";

import { FIREBASE_FILES, hasFirebaseFiles } from "./firebase-files";

function addFirebase(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    extra: { ...config.extra, hasFirebase: true },
    plugins: [
      ...(config.plugins ?? []),
      // Firebase's Swift packages do not support the static linkage set in app.json.
      ["@react-native-firebase/app", { ios: { disableSPM: true } }],
      "@react-native-firebase/crashlytics",
    ],
  };
}

/** Adds to app.json the settings that depend on keys and files outside the repository. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
  const baseConfig: ExpoConfig = {
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ["react-native-maps", { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
  return hasFirebaseFiles ? addFirebase(baseConfig) : baseConfig;
}
