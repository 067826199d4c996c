import { useServices } from "@/hooks/use-services";
import { useUnreadAlertCount } from "@/hooks/use-unread-alert-count";

export default function TabsLayout() {
  const { TabNavigator } = useServices().controls;
  const unreadAlertCount = useUnreadAlertCount();

  return (
    <TabNavigator
      tabs={[
        { routeName: "index", title: "Trips", icon: "luggage" },
        { routeName: "alerts", title: "Alerts", icon: "bell", badgeCount: unreadAlertCount },
        { routeName: "settings", title: "Settings", icon: "settings" },
      ]}
    />
  );
}
