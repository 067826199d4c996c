import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { isRetryableError } from "@/libs/api/errors";
import { registerDevice } from "@/libs/api/generated";
import { addForegroundListener } from "@/libs/app-state";

import { useNotificationPermission } from "./use-notification-permission";
import { useServices } from "./use-services";
import { useSession } from "./use-session";
import { useSyncStatus } from "./use-sync-status";

const MAX_RETRY_COUNT = 5;

/** Registers the phone once per launch and session, and again when the system changes its id. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { token } = useSession();
  const { isOnline } = useSyncStatus();
  const { permission } = useNotificationPermission();
  const registration = useRef<{ sessionToken: string; pushId: string }>(undefined);

  const { mutate: registerPushId } = useMutation({
    scope: { id: "pushRegistration" },
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
    async mutationFn(sessionToken: string) {
      const pushId = await notifications.getPushId();
      const previous = registration.current;
      if (!pushId || (previous?.pushId === pushId && previous.sessionToken === sessionToken))
        return;
      await registerDevice({ body: { pushId }, throwOnError: true });
      registration.current = { sessionToken, pushId };
    },
  });

  useEffect(() => {
    if (!token || !isOnline || permission !== "granted") return;
    registerPushId(token);
    return addForegroundListener(() => registerPushId(token));
  }, [token, isOnline, permission, registerPushId]);
}
