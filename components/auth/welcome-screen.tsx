import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-session";
import { createStylesHook } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

import { PromptLink } from "./auth-screen";
import { ProviderButtons } from "./provider-buttons";
import { WelcomeIllustration } from "./welcome-illustration";

export function WelcomeScreen() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { isExpired } = useSession();
  const bottomPadding = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };

  useEffect(() => {
    if (isExpired) router.navigate("/sign-in");
  }, [isExpired]);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <WelcomeIllustration />
      <View style={[styles.body, bottomPadding]}>
        <Text role="heading" variant="title">
          {"Forward a booking.\nGet the whole trip."}
        </Text>
        <Text color="secondary" style={styles.message}>
          One timeline for every plan, and a heads-up when a gate or a price changes.
        </Text>
        <Button label="Continue with email" onPress={() => router.push("/sign-up")} />
        <ProviderButtons />
        <PromptLink
          prompt="Have an account?"
          label="Sign in"
          onPress={() => router.push("/sign-in")}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  body: { gap: 10, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.sm },
}));
