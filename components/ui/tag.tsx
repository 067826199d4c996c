import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Icon } from "./icon";
import { Text } from "./text";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  allowFontScaling?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = "secondary", icon, allowFontScaling, style }: TagProps) {
  const { tints, onTints } = useTheme();
  const backgroundStyle = { backgroundColor: tints[tone] };
  const labelStyle = { color: onTints[tone] };

  // The outer row keeps the tag at its content width in a column and centered in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.tag, backgroundStyle]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text
          variant="caption"
          allowFontScaling={allowFontScaling}
          style={[styles.label, labelStyle]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  tag: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
