import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { addForegroundListener } from "@/libs/app-state";

import { useServices } from "./use-services";

const QUERY_KEY = ["notificationPermission"];

/** `permission` is undefined until it has been read. Every caller sees a change at once. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  // The user can change the permission in the phone's settings.
  useEffect(() => addForegroundListener(() => void refetch({ cancelRefetch: false })), [refetch]);

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }, [notifications, queryClient]);

  return { permission, requestPermission };
}
