import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { createStylesHook } from "@/hooks/use-theme";
import { LABEL_INSET, RADII, SPACING } from "@/libs/theme";

import { Text } from "./text";

export const FIELD_HEIGHT = 45;
export const FIELD_PADDING = 13;

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Marks the box only, for a row that shows one error under all its fields. */
  isErrorTextHidden?: boolean;
  /** Overrides `label` for screen readers, when `label` is ambiguous alone. */
  accessibilityLabel?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, input box and message that all fields share. */
export function FieldFrame(props: FieldFrameProps) {
  const { label, hint, error, isErrorTextHidden, isFocused, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" numberOfLines={1} style={styles.inset}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {(error ? !isErrorTextHidden : hint) ? (
        <Text
          role={error ? "alert" : undefined}
          variant="detail"
          color={error ? "danger" : "secondary"}
          style={styles.inset}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldValueProps {
  text: string;
  placeholder: string;
  trailing?: ReactNode;
}

/** The content of a field whose value comes from a picker. */
export function FieldValue({ text, placeholder, trailing }: FieldValueProps) {
  const styles = useStyles();
  return (
    <View style={styles.value}>
      <Text color={text ? "text" : "secondary"} numberOfLines={1} style={styles.column}>
        {text || placeholder}
      </Text>
      {trailing}
    </View>
  );
}

/** Places fields side by side in equal columns, or stacks them at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={!isStacked && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6, paddingTop: 2 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  inset: { paddingHorizontal: LABEL_INSET },
  value: {
    minHeight: FIELD_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: FIELD_PADDING,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: "row", gap: SPACING.md },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
}));
