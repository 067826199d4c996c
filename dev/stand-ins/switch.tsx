import { View } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";
import type { SwitchProps } from "@/libs/services/controls";

export function Switch({ isOn }: SwitchProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { width: 51, padding: 2, borderRadius: 16, backgroundColor: colors.divider },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.actionFill },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.control,
  },
}));
