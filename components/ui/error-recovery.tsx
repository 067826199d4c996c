import { router, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { ScrollView } from "react-native";

import { useServices } from "@/hooks/use-services";
import { createStylesHook } from "@/hooks/use-theme";
import { redactError } from "@/libs/redact-error";
import { SPACING } from "@/libs/theme";

import { Button } from "./button";
import { ErrorState } from "./empty-state";

/** Replaces a screen or a layout that throws while it renders. */
export function ErrorRecovery({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(redactError(error));
    // An error during launch would otherwise stay behind the splash screen.
    hideSplashScreen();
  }, [crashReporter, error]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorState
        title="Something went wrong"
        message="Your trips are safe. Try again to get back to them."
        onRetry={retry}
      />
      {router.canGoBack() && <Button variant="plain" label="Go back" onPress={router.back} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
}));
