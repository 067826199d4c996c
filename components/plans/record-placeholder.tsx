import { AfterPull } from "@/components/sync/after-pull";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { SkeletonList } from "@/components/ui/skeleton";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { goBack } from "@/libs/navigation";

interface RecordPlaceholderProps {
  noun: "plan" | "trip" | "document";
  /** The local queries that the screen waits for. */
  queries: { isPending: boolean; isError: boolean; refetch: () => unknown }[];
}

/** Shown in place of a record that is loading, failed to load or no longer exists. */
export function RecordPlaceholder({ noun, queries }: RecordPlaceholderProps) {
  const { firstSync, syncNow } = useSyncStatus();
  const failedQuery = queries.find(({ isError }) => isError);
  const errorTitle = `Couldn’t load this ${noun}`;

  if (failedQuery)
    return <ErrorState title={errorTitle} message="Try again." onRetry={failedQuery.refetch} />;
  if (firstSync === "failed") return <ErrorState title={errorTitle} onRetry={syncNow} />;
  if (firstSync === "loading") return <SkeletonList />;
  if (queries.some(({ isPending }) => isPending)) return null;
  return (
    <AfterPull>
      <EmptyState
        icon="trash"
        tone="secondary"
        title={`This ${noun} is no longer here`}
        message="It was deleted, or it’s no longer shared with you."
        action={{ label: "Go back", onPress: goBack }}
      />
    </AfterPull>
  );
}
