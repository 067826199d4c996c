import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { DetailScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/libs/theme";

interface AuthHeadingProps {
  title: string;
  message: string;
  /** Shown on a line of its own, where a long address cannot break mid-word. */
  email?: string;
}

export function AuthHeading({ title, message, email }: AuthHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View>
        <Text color="secondary">{message}</Text>
        {email ? (
          <Text weight="semibold" isSingleLine>
            {email}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function AuthScreen({ children, ...heading }: AuthHeadingProps & { children: ReactNode }) {
  return (
    <DetailScreen>
      <AuthHeading {...heading} />
      {children}
    </DetailScreen>
  );
}

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** A question followed by the action that answers it. */
export function PromptLink({ prompt, ...buttonProps }: PromptLinkProps) {
  return (
    <View style={styles.prompt}>
      <Text variant="callout" color="secondary">
        {prompt}
      </Text>
      <Button variant="plain" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
});
