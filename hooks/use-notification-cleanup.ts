import { useEffect } from "react";

import { sessionAtom } from "@/db/data-store";
import { redactError } from "@/libs/redact-error";

import { useDataStore } from "./use-data-store";
import { useServices } from "./use-services";

/** Removes scheduled and shown notifications at sign-out: they name the account's bookings. */
export function useNotificationCleanup(): void {
  const { notifications, crashReporter } = useServices();
  const { atoms } = useDataStore();

  // A subscription, because sign-out unmounts the caller before it could render again.
  useEffect(
    () =>
      atoms.sub(sessionAtom, () => {
        const { token, isExpired } = atoms.get(sessionAtom);
        if (token === null && !isExpired) {
          notifications
            .clearNotifications()
            .catch((error: unknown) => crashReporter.reportError(redactError(error)));
        }
      }),
    [atoms, notifications, crashReporter],
  );
}
