import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Provider as JotaiProvider } from "jotai";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppearanceProvider } from "@/components/appearance-provider";
import { DataProvider } from "@/components/data-provider";
import { ErrorRecovery } from "@/components/ui/error-recovery";
import { usePendingLink } from "@/hooks/use-pending-link";
import { useSession } from "@/hooks/use-session";

export const ErrorBoundary = ErrorRecovery;

function SessionNavigator() {
  const isSignedIn = useSession().status === "signedIn";
  usePendingLink(isSignedIn);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ErrorRecovery}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <JotaiProvider>
          <AppearanceProvider>
            <DataProvider>
              <SessionNavigator />
            </DataProvider>
          </AppearanceProvider>
        </JotaiProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
