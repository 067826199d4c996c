import { useState } from "react";
import {
  Modal,
  Pressable,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import type { MenuAction, MenuProps } from "@/libs/services/controls";

const MENU_WIDTH = 250;
const ITEM_HEIGHT = 44;
const MARGIN = 16;

export function Menu({ accessibilityLabel, actions, children }: MenuProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [position, setPosition] = useState<{ top: number; left: number } | null>(null);

  // Testing Library's press has no event.
  function openMenu(event?: GestureResponderEvent) {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    const maxTop = height - actions.length * ITEM_HEIGHT - 2 * MARGIN;
    const maxLeft = width - MENU_WIDTH - MARGIN;
    setPosition({
      top: Math.max(MARGIN, Math.min(pageY + 28, maxTop)),
      left: Math.max(MARGIN, Math.min(pageX - MENU_WIDTH + 22, maxLeft)),
    });
  }

  function selectAction(action: MenuAction) {
    setPosition(null);
    action.onPress();
  }

  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={openMenu}>
        {children}
      </Touchable>
      {position && (
        <Modal transparent aria-label="Menu" onRequestClose={() => setPosition(null)}>
          <Pressable
            role="button"
            aria-label="Close menu"
            onPress={() => setPosition(null)}
            style={styles.backdrop}
          />
          <View role="menu" style={[styles.menu, position]}>
            {actions.map((action) => (
              <MenuItem key={action.title} action={action} onPress={() => selectAction(action)} />
            ))}
          </View>
        </Modal>
      )}
    </>
  );
}

function MenuItem({ action, onPress }: { action: MenuAction; onPress: () => void }) {
  const styles = useStyles();
  const color = action.isDestructive ? "danger" : "text";
  return (
    <Touchable role="menuitem" aria-label={action.title} onPress={onPress} style={styles.item}>
      {action.icon && <Icon name={action.icon} color={color} />}
      <Text color={color} style={styles.title}>
        {action.title}
      </Text>
      {action.isSelected && <Icon name="check" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ scheme, colors, shadows }) => ({
  backdrop: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  menu: {
    position: "absolute",
    width: MENU_WIDTH,
    paddingVertical: 8,
    borderRadius: 24,
    backgroundColor: scheme === "dark" ? colors.fill : colors.card,
    boxShadow: shadows.floating,
  },
  item: {
    minHeight: ITEM_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 18,
  },
  title: { flex: 1 },
}));
