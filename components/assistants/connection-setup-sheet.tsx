import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ChipRow } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { NewAssistantToken } from "@/libs/api/generated";
import { CLIENT_OPTIONS, type ClientId, getClientSetup } from "@/libs/assistants/client-setups";
import { copyToClipboard } from "@/libs/clipboard";
import { SPACING } from "@/libs/theme";

function CopyCard({ label, text }: { label: string; text: string }) {
  return (
    <Card
      aria-label={`Copy ${label.toLowerCase()}`}
      style={styles.card}
      onPress={() => copyToClipboard(text, `${label} copied`)}
    >
      <View style={styles.cardHeader}>
        <Text variant="label" color="secondary" style={styles.cardLabel}>
          {label}
        </Text>
        <Icon name="copy" size={16} color="action" />
        <Text variant="detail" weight="semibold" color="action">
          Copy
        </Text>
      </View>
      <Text variant="detail" isMonospace>
        {text}
      </Text>
    </Card>
  );
}

/** The only time that a token's secret is shown. */
export function ConnectionSetupSheet({ token }: { token: NewAssistantToken }) {
  const [clientId, setClientId] = useState<ClientId>("other");
  const { instruction, label, text } = getClientSetup(clientId, token);

  return (
    <Sheet title={`Connect ${token.label}`} closeLabel="Done">
      <View>
        <Banner
          tone="warning"
          icon="key"
          title="Copy this token now"
          message="You won’t see it again. Keep it private."
        />
        <CopyCard label="Token" text={token.secret} />
      </View>
      <SectionHeader title="Add it to your assistant" />
      <ChipRow label="Assistant" options={CLIENT_OPTIONS} value={clientId} onChange={setClientId} />
      <Text variant="callout" color="secondary">
        {instruction}
      </Text>
      <CopyCard label={label} text={text} />
      <Text variant="callout" color="secondary">
        Then ask: “Plan three days in Lisbon and save the trip to Waylark.”
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  cardHeader: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  cardLabel: { flex: 1 },
});
