import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssistantTokens } from "@/hooks/use-assistant-tokens";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { copyToClipboard } from "@/libs/clipboard";

import { ConnectionRow } from "./connection-row";

function Connections() {
  const { isOnline } = useSyncStatus();
  const { data: tokens, isError, refetch } = useAssistantTokens();

  if (tokens?.length === 0) {
    return (
      <EmptyState
        icon="sparkles"
        tone="hotel"
        title="Plan with your assistant"
        message="Let an AI assistant save the trips you plan together straight to Waylark."
      />
    );
  }
  if (tokens) {
    return (
      <ListSection title="Connected" footer="An assistant can never delete or book anything.">
        {tokens.map((token) => (
          <ConnectionRow key={token.id} token={token} />
        ))}
      </ListSection>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        tone="secondary"
        title="You’re offline"
        message="Connect to the internet to see, add or revoke connections."
      />
    );
  }
  if (!isError) return <SkeletonList rowCount={2} />;
  return <ErrorState title="Couldn’t load your connections" onRetry={() => void refetch()} />;
}

function SetupSteps() {
  const serverUrl = `${useServices().apiUrl}/mcp`;
  return (
    <ListSection
      title="How to connect"
      footer="Works with assistants that can add a remote MCP server with a token."
    >
      <ListRow
        icon="key"
        iconColor="orange"
        title="Create a connection"
        subtitle="You get a token, shown once"
      />
      <ListRow
        icon="link"
        iconColor="teal"
        title="Add this server with the token"
        subtitle={serverUrl}
        isSubtitleSingleLine
        accessibilityLabel={`Copy server address, ${serverUrl}`}
        trailing={<Icon name="copy" color="action" />}
        onPress={() => copyToClipboard(serverUrl, "Address copied")}
      />
      <ListRow
        icon="sparkles"
        iconColor="purple"
        title="Ask your assistant"
        subtitle="“Save this trip to Waylark”"
      />
    </ListSection>
  );
}

export function AssistantsScreen() {
  const { isOnline } = useSyncStatus();
  return (
    <DetailScreen
      title="AI connections"
      footer={
        <Button
          icon="add"
          label="New connection"
          isDisabled={!isOnline}
          onPress={() => router.push("/sheets/ai-connection")}
        />
      }
    >
      <Connections />
      <SetupSteps />
    </DetailScreen>
  );
}
