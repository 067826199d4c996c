import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { copyToClipboard } from "@/libs/clipboard";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";

import { ROW_PADDING } from "./divider";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface DetailRowProps {
  label: string;
  value: string;
  isCopyable?: boolean;
  /** Shows `value` as a link. */
  onPress?: () => void;
}

export function DetailRow({ label, value, isCopyable, onPress }: DetailRowProps) {
  const isStacked = useIsTextLarge();
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const content = (
    <>
      <Text
        variant="callout"
        color="secondary"
        style={isStacked ? styles.stackedLabel : styles.label}
      >
        {label}
      </Text>
      <Text
        variant="callout"
        color={onPress ? "action" : "text"}
        align={isStacked ? undefined : "right"}
        style={styles.value}
      >
        {value}
      </Text>
      {isCopyable && <Icon name="copy" size={16} color="action" />}
    </>
  );

  if (onPress) {
    return (
      <Touchable role="link" aria-label={`${label}, ${value}`} onPress={onPress} style={rowStyle}>
        {content}
      </Touchable>
    );
  }
  if (isCopyable) {
    return (
      <Touchable
        aria-label={`Copy ${label}, ${value}`}
        onPress={() => copyToClipboard(value)}
        style={rowStyle}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
  },
  label: { maxWidth: "50%", marginRight: SPACING.md },
  stackedRow: { flexWrap: "wrap" },
  stackedLabel: { width: "100%" },
  value: { flex: 1 },
});
