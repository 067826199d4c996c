import { Stack } from "expo-router";

export { ErrorRecovery as ErrorBoundary } from "@/components/ui/error-recovery";

export const unstable_settings = { anchor: "welcome" };

export default function SignedOutLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
