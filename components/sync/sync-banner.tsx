import { useMutation } from "@tanstack/react-query";

import { Banner } from "@/components/ui/banner";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatCount } from "@/libs/format/text";

import { describeRejection } from "./rejection-text";

function ConnectionBanner() {
  const { firstSync, isOnline, isRetrying, pendingCount, syncNow } = useSyncStatus();
  const retry = useMutation({ mutationFn: syncNow });
  const pendingText = `${formatCount(pendingCount, "edit")} waiting to sync`;

  if (!isOnline) {
    const savedText = firstSync === "done" ? "Your trips are saved on this phone" : undefined;
    const message = pendingCount > 0 ? pendingText : savedText;
    return <Banner tone="warning" icon="offline" title="Offline" message={message} />;
  }
  // An edit that goes through at the first attempt shows nothing, so the list does not jump.
  if (!isRetrying) return null;
  return (
    <Banner
      tone="warning"
      icon="sync"
      title={pendingText}
      message="Saved here. We’ll keep trying."
      action={{ label: "Retry", onPress: () => retry.mutate(), isLoading: retry.isPending }}
    />
  );
}

function RejectionBanner() {
  const { rejections, dismissRejection } = useSyncStatus();
  const [rejection] = rejections;
  if (!rejection) return null;

  const { title, message } = describeRejection(rejection);
  const position = rejections.length > 1 ? ` (1 of ${rejections.length})` : "";
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={title + position}
      message={message}
      onDismiss={() => void dismissRejection(rejection.id)}
    />
  );
}

/** Renders nothing while the phone is online and every edit is accepted. */
export function SyncBanner() {
  return (
    <>
      <ConnectionBanner />
      <RejectionBanner />
    </>
  );
}
