import { formatOngoingNotification } from "@/libs/flights/live-activity";
import type { LiveActivity } from "@/libs/services/live-activity";

import { notifications } from "./notifications";

const NOTIFICATION_ID = "current-flight";

/** Android's ongoing notification. iOS uses `live-activity.ios.ts`. */
export const liveActivity: LiveActivity = {
  showActivity: (content) =>
    notifications.showOngoingNotification({
      id: NOTIFICATION_ID,
      data: { url: `/plans/${content.planId}` },
      ...formatOngoingNotification(content, Date.now()),
    }),
  endActivity: () => notifications.dismissNotification(NOTIFICATION_ID),
  addTokenListener: () => () => {},
};
