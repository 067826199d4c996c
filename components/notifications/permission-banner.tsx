import { Linking } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useNotificationPermission } from "@/hooks/use-notification-permission";

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  // After a denial only the phone's settings can grant the permission.
  const turnOn = () => (permission === "denied" ? Linking.openSettings() : requestPermission());

  return (
    <Banner
      tone="warning"
      icon="bellOff"
      title="Notifications are off"
      message="You could miss a gate change."
      action={{ label: "Turn on", onPress: turnOn }}
    />
  );
}
