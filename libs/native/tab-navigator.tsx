import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import { use } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabNavigatorProps } from "@/libs/services/controls";
import { ThemeContext } from "@/libs/theme/context";
import { ICONS } from "@/libs/theme/icons";

export function NativeTabNavigator({ tabs }: TabNavigatorProps) {
  const { colors, tints } = use(ThemeContext);
  const windowInsets = useSafeAreaInsets();
  // On Android a tab's content ends above the tab bar, which already covers the bottom inset.
  const insets = Platform.OS === "android" ? { ...windowInsets, bottom: 0 } : windowInsets;

  return (
    <SafeAreaInsetsContext value={insets}>
      <NativeTabs
        tintColor={colors.action}
        indicatorColor={tints.action}
        backgroundColor={Platform.select({ android: colors.card })}
      >
        {tabs.map(({ routeName, title, icon, badgeCount }) => (
          <NativeTabs.Trigger
            key={routeName}
            name={routeName}
            // On iOS the safe area includes the tab bar, and screens already pad by the safe area.
            disableAutomaticContentInsets={Platform.OS === "ios"}
          >
            <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon
              sf={ICONS[icon].sf}
              src={
                <NativeTabs.Trigger.VectorIcon
                  family={MaterialCommunityIcons}
                  name={ICONS[icon].material}
                />
              }
            />
            {badgeCount ? (
              <NativeTabs.Trigger.Badge>{String(badgeCount)}</NativeTabs.Trigger.Badge>
            ) : null}
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
