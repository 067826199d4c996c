import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { NotificationData } from "@/libs/services/notifications";

import { useDataStore } from "./use-data-store";
import { useServices } from "./use-services";

const TAB_PATHS = ["/", "/alerts"];
/** A route of the app. The router would open any other address outside it. */
const ROUTE_PATTERN = /^\/([\w-]+(\/[\w-]+)*)?$/;

/** Opens the route in a tapped notification's `data.url`, also when the tap launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { requestPull } = useDataStore();
  const pathname = usePathname();

  const openNotification = useEffectEvent(({ url }: NotificationData) => {
    void requestPull();
    if (typeof url !== "string" || !ROUTE_PATTERN.test(url) || url === pathname) return;
    if (!TAB_PATHS.includes(url)) return router.push(url);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(url);
  });

  useEffect(() => notifications.addTapListener((data) => openNotification(data)), [notifications]);
}
