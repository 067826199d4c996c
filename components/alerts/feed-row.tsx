import type { ReactNode } from "react";
import { View } from "react-native";

import { ROW_PADDING } from "@/components/ui/divider";
import { IconCircle } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useNow } from "@/hooks/use-now";
import { createStylesHook } from "@/hooks/use-theme";
import { formatAge } from "@/libs/format/durations";
import { RADII, SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

const ICON_SIZE = 36;

interface FeedRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  /** The instant of the event. */
  time: string;
  isUnread: boolean;
  onPress?: () => void;
  /** Buttons under the text. */
  actions?: ReactNode;
}

export function FeedRow({ icon, tone, title, body, time, isUnread, ...props }: FeedRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const age = formatAge(time, useNow());
  // "now" or "5m", which leaves the width of the row to the title.
  const shortAge = age.replace(/^just | ago$/, "");
  const label = [isUnread && "Unread", title, body, age].filter(Boolean).join(", ");
  const iconCircle = <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />;
  const ageLabel = (
    <View style={styles.age}>
      <Text variant="detail" color="secondary">
        {shortAge}
      </Text>
      {isUnread && <View style={styles.unreadDot} />}
    </View>
  );
  const bodyText = (
    <Text variant="callout" color="secondary">
      {body}
    </Text>
  );
  // Large text gets the full width of the row, under the icon.
  const content = isTextLarge ? (
    <View style={styles.text}>
      <View style={styles.iconLine}>
        {iconCircle}
        {ageLabel}
      </View>
      <Text variant="rowTitle">{title}</Text>
      {bodyText}
    </View>
  ) : (
    <>
      {iconCircle}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          {ageLabel}
        </View>
        {bodyText}
      </View>
    </>
  );

  return (
    <View>
      {props.onPress ? (
        <Touchable aria-label={label} onPress={props.onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      {props.actions ? (
        <View style={[styles.actions, isTextLarge && styles.fullWidthActions]}>
          {props.actions}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  iconLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { flex: 1 },
  age: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.action },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    marginTop: -SPACING.md,
    paddingLeft: ROW_PADDING + ICON_SIZE + SPACING.sm,
    paddingRight: ROW_PADDING,
  },
  fullWidthActions: { paddingLeft: ROW_PADDING - SPACING.xs },
}));
