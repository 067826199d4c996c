import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { RADII, SPACING } from "@/libs/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps) {
  const styles = useStyles();
  const positionStyle = { bottom: useSafeAreaInsets().bottom + SPACING.lg };

  function handlePress() {
    playHaptic("tap");
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.button, positionStyle]}>
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    position: "absolute",
    right: 20,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.actionFill,
    boxShadow: shadows.accent,
  },
}));
