export type NotificationPermission = "granted" | "denied" | "undetermined";

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  /** Reusing an id replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the APNs or FCM device token, or null when the device cannot register. */
  getPushId(): Promise<string | null>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Shows or updates a silent notification that stays until dismissed by id. For Android. */
  showOngoingNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every shown one. */
  clearNotifications(): Promise<void>;
  /** Calls `listener` for each tap, including the tap that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (data: NotificationData) => void): () => void;
}
