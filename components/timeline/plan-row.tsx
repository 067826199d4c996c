import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";

import { ROW_PADDING } from "@/components/ui/divider";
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
// Below this width, in units of the text size, the icon shrinks to leave room for the title.
const MIN_REGULAR_WIDTH = 350;

interface PlanRowProps {
  row: PlanRowDescription;
}

function DetailLine({ row }: PlanRowProps) {
  const { detail, confirmationCode, hasOfflineDocument, isUnsent } = row;
  if (!detail && !confirmationCode && !hasOfflineDocument && !isUnsent) return null;
  return (
    <View style={styles.detailLine}>
      {detail ? (
        <Text variant="detail" color="secondary" numberOfLines={1} style={styles.shrink}>
          {confirmationCode ? `${detail} ·` : detail}
        </Text>
      ) : null}
      {confirmationCode && (
        <Text variant="detail" color="secondary" isMonospace numberOfLines={1} style={styles.code}>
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
  );
}

export function PlanRowContent({ row }: PlanRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const gateChip = row.gate ? <GateChip gate={row.gate} /> : null;
  const isLanding = row.type === "flight" && row.phase === "end";
  return (
    <View style={styles.content}>
      <TimeColumn row={row} />
      <IconCircle
        icon={isLanding ? "airplaneLanding" : PLAN_TYPE_ICONS[row.type]}
        tone={row.isCancelled ? "secondary" : row.type}
        size={width / fontScale < MIN_REGULAR_WIDTH ? 28 : 36}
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
        {row.tags.length > 0 && (
          <View style={styles.tags}>
            {row.tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        )}
        {isTextLarge && gateChip && <View style={styles.tags}>{gateChip}</View>}
      </View>
      {!isTextLarge && gateChip}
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
  shrink: { flexShrink: 1 },
  code: { flexShrink: 1, fontSize: 12 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
});
