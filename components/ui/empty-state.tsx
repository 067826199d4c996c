import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Button } from "./button";
import { IconCircle } from "./icon-circle";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** Full-width content under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={88} />
        <Text role="heading" variant="subtitle" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = "Check your connection and try again.",
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="warning"
      tone="warning"
      title={title}
      message={message}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: 44, paddingBottom: SPACING.xl },
  summary: { alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 310 },
  action: { alignSelf: "center", minWidth: 200 },
});
