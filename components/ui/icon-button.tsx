import type { ReactNode } from "react";
import { View } from "react-native";

import { useServices } from "@/hooks/use-services";
import { createStylesHook } from "@/hooks/use-theme";
import type { MenuAction } from "@/libs/services/controls";
import { MIN_TOUCH_SIZE, RADII, type ColorName } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 22 }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

interface MenuButtonProps {
  label: string;
  actions: MenuAction[];
  icon?: IconName;
  color?: ColorName;
}

/** An icon button that opens the platform's menu. */
export function MenuButton({ label, actions, icon = "more", color }: MenuButtonProps) {
  const styles = useStyles();
  const { Menu } = useServices().controls;
  return (
    <Menu accessibilityLabel={label} actions={actions}>
      <View style={styles.button}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </Menu>
  );
}

/** The raised background of header buttons: a circle around one, a pill around several. */
export function ButtonPill({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.pill}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
}));
