import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
} from "@/libs/services/notifications";

const PERMISSION_KEY = "notificationPermission";
const PUSH_ID_KEY = "pushId";
const SCHEDULED_KEY = "scheduledNotifications";
const ONGOING_KEY = "ongoingNotifications";
const TAP_EVENT_NAME = "notificationTap";

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? "granted";
}

function readNotifications(key: string): Record<string, LocalNotification> {
  return JSON.parse(localStorage.getItem(key) ?? "{}");
}

/** An undefined `notification` removes the entry. */
function writeNotification(key: string, id: string, notification?: LocalNotification): void {
  localStorage.setItem(key, JSON.stringify({ ...readNotifications(key), [id]: notification }));
}

/**
 * Keeps its state in localStorage, where a test can set and read it. To simulate a tap, run
 * `dispatchEvent(new CustomEvent("notificationTap", { detail: data }))`.
 */
export const notifications: Notifications = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
    return readPermission();
  },

  async getPushId() {
    const pushId = localStorage.getItem(PUSH_ID_KEY) ?? `preview-${crypto.randomUUID()}`;
    localStorage.setItem(PUSH_ID_KEY, pushId);
    return pushId;
  },

  scheduleNotification: async (notification) =>
    writeNotification(SCHEDULED_KEY, notification.id, notification),
  cancelNotification: async (id) => writeNotification(SCHEDULED_KEY, id),
  listScheduledIds: async () => Object.keys(readNotifications(SCHEDULED_KEY)),
  showOngoingNotification: async (notification) =>
    writeNotification(ONGOING_KEY, notification.id, notification),
  dismissNotification: async (id) => writeNotification(ONGOING_KEY, id),

  async clearNotifications() {
    localStorage.removeItem(SCHEDULED_KEY);
    localStorage.removeItem(ONGOING_KEY);
  },

  addTapListener(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent<NotificationData>).detail);
    window.addEventListener(TAP_EVENT_NAME, handleTap);
    return () => window.removeEventListener(TAP_EVENT_NAME, handleTap);
  },
};
