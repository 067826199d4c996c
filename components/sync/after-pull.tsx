import { useEffect, useState, type ReactNode } from "react";

import { SkeletonList } from "@/components/ui/skeleton";
import { useDataStore } from "@/hooks/use-data-store";
import { useSyncStatus } from "@/hooks/use-sync-status";

/**
 * Delays a "not found" message until a pull has ended, because a notification or a link can open a
 * record before the phone has it.
 */
export function AfterPull({ children }: { children: ReactNode }) {
  const { requestPull } = useDataStore();
  const { isOnline } = useSyncStatus();
  const [hasPullEnded, setHasPullEnded] = useState(false);

  useEffect(() => {
    void requestPull().then(() => setHasPullEnded(true));
  }, [requestPull]);

  return hasPullEnded || !isOnline ? children : <SkeletonList />;
}
