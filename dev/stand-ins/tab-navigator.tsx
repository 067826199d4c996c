import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import type { TabDefinition, TabNavigatorProps } from "@/libs/services/controls";
import { RADII, THEMES } from "@/libs/theme";

const BAR_HEIGHT = 62;
const BAR_MARGIN = 22;

// As on iOS, the safe area of a tab's screen includes the tab bar.
const TAB_SCREEN_INSETS = { top: 0, right: 0, bottom: BAR_HEIGHT + BAR_MARGIN, left: 0 };

export function TabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={TAB_SCREEN_INSETS}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ tabs, state, navigation }: TabNavigatorProps & BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Main" style={styles.bar}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? "action" : "text";
  return (
    <Touchable
      role="tab"
      aria-label={tab.badgeCount ? `${tab.title}, ${tab.badgeCount} unread` : tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={tab.icon} size={25} color={color} />
      <Text variant="caption" color={color} style={styles.title}>
        {tab.title}
      </Text>
      {tab.badgeCount ? (
        <Text variant="caption" color="onAccent" align="center" style={styles.badge}>
          {tab.badgeCount}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    position: "absolute",
    bottom: BAR_MARGIN,
    alignSelf: "center",
    flexDirection: "row",
    height: BAR_HEIGHT,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.divider}, ${shadows.floating}`,
  },
  tab: { width: 94, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  selectedTab: { backgroundColor: colors.fill },
  title: { fontSize: 11 },
  badge: {
    position: "absolute",
    top: 2,
    left: 51,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: THEMES.light.colors.danger,
  },
}));
