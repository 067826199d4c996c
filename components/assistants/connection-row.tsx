import { Button } from "@/components/ui/button";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { useRevokeAssistantToken } from "@/hooks/use-assistant-tokens";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/libs/api/errors";
import type { AssistantTokenSummary } from "@/libs/api/generated";
import { formatAge } from "@/libs/format/durations";
import { showErrorToast, showToast } from "@/libs/toast";

export function ConnectionRow({ token }: { token: AssistantTokenSummary }) {
  const { dialogs } = useServices();
  const now = useNow();
  const { mutateAsync: revokeToken, isPending } = useRevokeAssistantToken();
  const access = token.scopes.includes("trips:read") ? "Reads all trips" : "Sees only what it adds";
  const lastUse = token.lastUsedAt ? `Last used ${formatAge(token.lastUsedAt, now)}` : "Never used";

  async function confirmRevocation() {
    const isConfirmed = await dialogs.confirm({
      title: `Revoke ${token.label}?`,
      message: "It loses access right away. The trips and plans it added stay.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await revokeToken(token.id);
      showToast("Connection revoked");
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <ListRow
      leading={<IconCircle icon="sparkles" tone="hotel" />}
      title={token.label}
      subtitle={`${access}\n${lastUse}`}
      trailing={
        <Button
          variant="plain"
          label="Revoke"
          accessibilityLabel={`Revoke ${token.label}`}
          isLoading={isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
