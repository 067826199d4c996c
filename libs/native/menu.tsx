import { MenuView } from "@expo/ui/community/menu";
import { use } from "react";
import { View } from "react-native";

import type { MenuProps } from "@/libs/services/controls";
import { ThemeContext } from "@/libs/theme/context";
import { ICONS } from "@/libs/theme/icons";

export function NativeMenu({ accessibilityLabel, actions, children }: MenuProps) {
  const { scheme } = use(ThemeContext);
  return (
    <MenuView
      colorScheme={scheme}
      actions={actions.map((action, index) => ({
        id: String(index),
        title: action.title,
        image: action.icon && ICONS[action.icon].sf,
        state: action.isSelected ? "on" : undefined,
        attributes: { destructive: action.isDestructive },
      }))}
      onPressAction={({ nativeEvent }) => actions[Number(nativeEvent.event)]?.onPress()}
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
