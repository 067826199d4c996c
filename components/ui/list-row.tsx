import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useServices } from "@/hooks/use-services";
import { playHaptic } from "@/libs/haptics";
import { RADII, SPACING, TILE_COLORS } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { ROW_PADDING } from "./divider";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  /** See `isSingleLine` of `Text`. */
  isTitleSingleLine?: boolean;
  isSubtitleSingleLine?: boolean;
  /** Drawn on a square of `iconColor`. */
  icon?: IconName;
  iconColor?: keyof typeof TILE_COLORS;
  /** An `IconCircle` or `Avatar` in place of `icon`. It makes the title semibold. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  isTitleSingleLine,
  isSubtitleSingleLine,
  icon,
  iconColor = "blue",
  leading,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const tileStyle = { backgroundColor: TILE_COLORS[iconColor] };
  return (
    <>
      {icon && (
        <View style={[styles.tile, tileStyle]}>
          <Icon name={icon} size={19} color="onAccent" />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <Text
          variant={leading ? "rowTitle" : "body"}
          color={isDestructive ? "danger" : "text"}
          isSingleLine={isTitleSingleLine}
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="detail" color="secondary" isSingleLine={isSubtitleSingleLine}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {children}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. It must not be pressable when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled,
  accessibilityLabel,
  ...contentProps
}: ListRowProps) {
  const isValueBelow = useIsTextLarge();
  const content = (
    <>
      <RowContent {...contentProps}>
        {value && isValueBelow ? <Text color="secondary">{value}</Text> : null}
      </RowContent>
      {value && !isValueBelow ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevronRight" color="secondary" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  const { Switch } = useServices().controls;

  function toggleValue() {
    playHaptic("selection");
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View aria-hidden style={styles.switch}>
        <Switch isOn={value} />
      </View>
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps) {
  function selectRow() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={selectRow} style={styles.row}>
      <RowContent {...contentProps} />
      {isSelected && <Icon name="check" size={22} color="action" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  tile: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tag,
  },
  text: { flex: 1 },
  value: { maxWidth: "45%" },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  switch: { pointerEvents: "none" },
});
