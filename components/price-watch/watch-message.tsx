import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";
import type { InactiveWatchState } from "@/libs/price-watch/watch-state";
import { SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

interface Message {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  action?: { label: string; target: "paywall" | "planForm" };
}

const MESSAGES: Record<InactiveWatchState, Message> = {
  upgrade: {
    icon: "trendDown",
    tone: "success",
    title: "Get money back if the price drops",
    body: "Waylark Pro keeps checking this booking and shows you how to claim the difference.",
    action: { label: "Upgrade to Pro", target: "paywall" },
  },
  paused: {
    icon: "pause",
    tone: "warning",
    title: "Price watch is paused",
    body: "It picks up again when you renew Waylark Pro. Your past claims are still in Alerts.",
    action: { label: "Renew Pro", target: "paywall" },
  },
  noPrice: {
    icon: "money",
    tone: "action",
    title: "What did you pay?",
    body: "Add the total you paid, and we’ll tell you if the price drops.",
    action: { label: "Add the price", target: "planForm" },
  },
  suggestion: {
    icon: "sparkles",
    tone: "action",
    title: "Not booked yet?",
    body: "Once you book it, add the confirmation code and we’ll watch the price.",
    action: { label: "Add the code", target: "planForm" },
  },
  waiting: {
    icon: "radar",
    tone: "action",
    title: "Waiting for the first price",
    body: "We’ll keep checking, and tell you if it drops.",
  },
  noMatch: {
    icon: "search",
    tone: "secondary",
    title: "No matching price right now",
    body: "We compare only the exact thing you booked. We’ll keep looking for it.",
  },
  ended: {
    icon: "checkCircle",
    tone: "secondary",
    title: "Price watch has ended",
    body: "We stop checking when a booking starts or is cancelled.",
  },
  unavailable: {
    icon: "info",
    tone: "secondary",
    title: "Price watch isn’t available",
    body: "We can’t check prices right now. Cancellation reminders still work.",
  },
};

/** The price-watch card of a booking that has no price to show. */
export function WatchMessage({ state, planId }: { state: InactiveWatchState; planId: string }) {
  const { icon, tone, title, body, action } = MESSAGES[state];

  function openTarget() {
    router.push(action?.target === "paywall" ? "/paywall" : `/sheets/plan?planId=${planId}`);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="secondary">
        Price watch
      </Text>
      <View accessible style={styles.row}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="callout" color="secondary">
            {body}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" isCompact label={action.label} onPress={openTarget} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
