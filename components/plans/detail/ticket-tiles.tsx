import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { PlanRecord } from "@/libs/api/generated";
import { copyToClipboard } from "@/libs/clipboard";
import { SPACING } from "@/libs/theme";

function Tile({
  label,
  value,
  isCopyable,
}: {
  label: string;
  value: string;
  isCopyable?: boolean;
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      accessible
      aria-label={isCopyable ? `Copy ${label}, ${value}` : undefined}
      onPress={isCopyable ? () => copyToClipboard(value) : undefined}
      style={[styles.tile, isTextLarge && styles.fullWidth]}
    >
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="headline" style={styles.value}>
          {value}
        </Text>
        {isCopyable && <Icon name="copy" size={16} color="action" />}
      </View>
    </Card>
  );
}

/** What staff ask for on a flight or train: the coach, seat and confirmation code. */
export function TicketTiles({ plan }: { plan: PlanRecord }) {
  const { confirmationCode, coachNumber, seat } = plan;
  if (!confirmationCode && !coachNumber && !seat) return null;
  return (
    <View style={styles.row}>
      {coachNumber ? <Tile label="Coach" value={coachNumber} /> : null}
      {seat ? <Tile label="Seat" value={seat} /> : null}
      {confirmationCode ? <Tile label="Confirmation" value={confirmationCode} isCopyable /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: 130, gap: SPACING.xs },
  fullWidth: { flexBasis: "100%" },
  valueRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  value: { flexShrink: 1 },
});
