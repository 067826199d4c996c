import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationPermission, Notifications } from "@/libs/services/notifications";

const ALERT_CHANNEL_ID = "alerts";
const ONGOING_CHANNEL_ID = "flight-progress";

ExpoNotifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isOngoing = "sticky" in request.content && request.content.sticky === true;
    return {
      shouldShowBanner: !isOngoing,
      shouldShowList: true,
      shouldPlaySound: !isOngoing,
      shouldSetBadge: false,
    };
  },
});

/** Android shows neither a notification nor the permission prompt before a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: "Travel alerts",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  await ExpoNotifications.setNotificationChannelAsync(ONGOING_CHANNEL_ID, {
    name: "Flight progress",
    importance: ExpoNotifications.AndroidImportance.LOW,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannels();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getPushId() {
    await createChannels();
    // Registration fails offline, and on Android builds without Firebase files.
    const token = await ExpoNotifications.getDevicePushTokenAsync().catch(() => null);
    return token && String(token.data);
  },

  async scheduleNotification({ id, triggerAt, ...content }) {
    await createChannels();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      // iOS is silent without this; Android takes the sound from the channel.
      content: { ...content, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: ALERT_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async showOngoingNotification({ id, ...content }) {
    await createChannels();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sticky: true, autoDismiss: false, sound: false },
      trigger: { channelId: ONGOING_CHANNEL_ID },
    });
  },

  dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),

  async clearNotifications() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse) {
      // Cleared so that a later subscriber does not receive the same tap.
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
