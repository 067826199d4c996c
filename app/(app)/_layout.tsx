import { Stack, type NativeStackNavigationOptions } from "expo-router";
import { Platform } from "react-native";

import { BackgroundEffects } from "@/components/background-effects";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SharedBannerContext } from "@/components/ui/screen";

export { ErrorRecovery as ErrorBoundary } from "@/components/ui/error-recovery";

/** Keeps the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  // Android cannot intercept the swipe that dismisses a form sheet, which would lose typed text.
  presentation: Platform.OS === "android" ? "modal" : "formSheet",
  animation: Platform.select({ android: "slide_from_bottom" }),
  sheetGrabberVisible: true,
};

const PAYWALL_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom" };

const SYNC_BANNER = <SyncBanner />;

export default function SignedInLayout() {
  return (
    <SharedBannerContext value={SYNC_BANNER}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith("sheets/") ? SHEET_OPTIONS : SCREEN_OPTIONS
        }
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={PAYWALL_OPTIONS} />
      </Stack>
      <BackgroundEffects />
    </SharedBannerContext>
  );
}
