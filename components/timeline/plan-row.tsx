import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";

import { ROW_PADDING } from "@/components/ui/divider";
import { FactsText } from "@/components/ui/facts-text";
import { GateChip } from "@/components/ui/gate-chip";
import { Icon } from "@/components/ui/icon";
import { IconCircle, PLAN_TYPE_ICONS } from "@/components/ui/icon-circle";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { HOLD_DURATION_MS } from "@/hooks/use-plan-drag";
import { SPACING } from "@/libs/theme";
import type { PlanRowDescription } from "@/libs/timeline/describe-plan-row";

import { TimeColumn } from "./time-column";

const ACCESSIBILITY_ACTIONS = [{ name: "moveToDay", label: "Move to day" }];
// Below this width, in units of the text size, the icon shrinks and the gate joins the tags.
const MIN_REGULAR_WIDTH = 350;

interface PlanRowProps {
  row: PlanRowDescription;
}

function DetailLine({ row }: PlanRowProps) {
  const { detail, confirmationCode, hasOfflineDocument, isUnsent } = row;
  const isStacked = useIsTextLarge();
  if (!detail && !confirmationCode && !hasOfflineDocument && !isUnsent) return null;
  return (
    <View style={!isStacked && styles.detailLine}>
      {detail ? (
        <FactsText
          facts={confirmationCode && !isStacked ? `${detail} ·` : detail}
          variant="detail"
          color="secondary"
          numberOfLines={isStacked ? 3 : 1}
          style={styles.shrink}
        />
      ) : null}
      {/* Wraps as one unit, so that an icon is never alone on a line. */}
      <View style={styles.codeGroup}>
        {confirmationCode && (
          <Text
            variant="detail"
            color="secondary"
            isMonospace
            numberOfLines={1}
            style={styles.code}
          >
            {confirmationCode}
          </Text>
        )}
        {hasOfflineDocument && <Icon name="offlineDocument" size={15} color="secondary" />}
        {isUnsent && <Icon name="sync" size={15} color="secondary" />}
        {!detail && !confirmationCode && (
          <Text variant="detail" color="secondary">
            {isUnsent ? "Waiting to sync" : "Document saved"}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PlanRowContent({ row }: PlanRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const gateChip = row.gate ? <GateChip gate={row.gate} /> : null;
  const isLanding = row.type === "flight" && row.phase === "end";
  return (
    <View style={styles.content}>
      <TimeColumn row={row} />
      <IconCircle
        icon={isLanding ? "airplaneLanding" : PLAN_TYPE_ICONS[row.type]}
        tone={row.isCancelled ? "secondary" : row.type}
        size={isCompact ? 28 : 36}
      />
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={row.isCancelled ? "secondary" : "text"}
          isStruckThrough={row.isCancelled}
          numberOfLines={3}
        >
          {row.title}
        </Text>
        {row.location && (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {row.location}
          </Text>
        )}
        <DetailLine row={row} />
        {(row.tags.length > 0 || (isCompact && gateChip)) && (
          <View style={styles.tags}>
            {row.tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
            {isCompact && gateChip}
          </View>
        )}
      </View>
      {!isCompact && gateChip}
    </View>
  );
}

function ignoreLongPress() {
  // A long press starts the list's drag gesture. Having a handler suppresses `onPress` on release.
}

export const PlanRow = memo(
  function PlanRow({ row }: PlanRowProps) {
    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      if (nativeEvent.actionName !== "moveToDay") return;
      router.push({ pathname: "/sheets/move-to-day", params: { planId: row.planId } });
    }

    return (
      <Touchable
        aria-label={row.accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => router.push(`/plans/${row.planId}`)}
        onLongPress={ignoreLongPress}
        delayLongPress={HOLD_DURATION_MS}
      >
        <PlanRowContent row={row} />
      </Touchable>
    );
  },
  (previous, next) => JSON.stringify(previous.row) === JSON.stringify(next.row),
);

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  text: { flex: 1, marginLeft: 6 },
  detailLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs,
  },
  codeGroup: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
  shrink: { flexShrink: 1 },
  code: { flexShrink: 1, fontSize: 12 },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
