import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { exportAccount } from "@/libs/api/generated";
import { describeFailure } from "@/libs/auth/errors";
import { getToday } from "@/libs/time/days";
import { showErrorToast } from "@/libs/toast";

export function ExportRow() {
  const { fileStore } = useServices();
  const { syncNow } = useSyncStatus();
  const { mutate, isPending } = useApiMutation(
    async () => {
      // The server builds the export, so unsent edits go there first.
      await syncNow();
      const { data } = await exportAccount({ throwOnError: true });
      await fileStore.shareTextFile({
        fileName: `waylark-${getToday(new Date())}.json`,
        mimeType: "application/json",
        text: JSON.stringify(data, null, 2),
      });
    },
    { onError: (error) => showErrorToast(describeFailure(error).message) },
  );

  return (
    <ListRow
      icon="share"
      iconColor="teal"
      title="Export my data"
      trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
