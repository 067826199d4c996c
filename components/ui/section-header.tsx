import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { LABEL_INSET, SPACING } from "@/libs/theme";

import { Button } from "./button";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  /** The smaller size, for day and date groups. */
  isCompact?: boolean;
}

export function SectionHeader({ title, detail, action, isCompact }: SectionHeaderProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping]}>
      <Text
        role="heading"
        variant={isCompact ? "headline" : "section"}
        weight="bold"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="secondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: LABEL_INSET,
    paddingTop: SPACING.sm,
  },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  // Keeps the 44 pt target without making the header taller.
  action: { marginVertical: -10 },
});
