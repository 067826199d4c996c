import { router } from "expo-router";
import { useEffect, useRef } from "react";

import { clearPendingLink, getPendingPath } from "@/libs/auth/pending-link";

/** After sign-in, opens the link that the router refused while signed out. */
export function usePendingLink(isSignedIn: boolean): void {
  const wasSignedOut = useRef(false);

  useEffect(() => {
    if (!isSignedIn) {
      wasSignedOut.current = true;
      return;
    }
    const path = getPendingPath();
    if (path && wasSignedOut.current) router.push(path);
    // The router opens a link that arrives during a session, so the next session must not.
    return clearPendingLink;
  }, [isSignedIn]);
}
