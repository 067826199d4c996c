import { router } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { MenuButton } from "@/components/ui/icon-button";
import { DetailScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAlertActions } from "@/hooks/use-alert-actions";
import { useNow } from "@/hooks/use-now";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecord } from "@/hooks/use-records";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { PriceAlertRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { joinFacts } from "@/libs/format/text";
import { openLink } from "@/libs/open-link";
import { formatFlightCode } from "@/libs/plans/flight-code";
import { isAlertOpen } from "@/libs/price-watch/alert-status";
import type { MenuAction } from "@/libs/services/controls";
import { SPACING } from "@/libs/theme";

import { ClaimedAlert, ClosedAlert } from "./claim-outcome";
import { ClaimSteps } from "./claim-steps";
import { ClaimSummary } from "./claim-summary";

// Below this height, measured in units of the text size, pinned buttons would hide the steps.
const MIN_HEIGHT_FOR_FOOTER = 720;

function ClaimActions({ alert }: { alert: PriceAlertRecord }) {
  const { closeAlert } = useAlertActions(alert);
  const { providerUrl } = alert;
  return (
    <View style={styles.actions}>
      {providerUrl ? (
        <Button
          label={`Open ${alert.providerName}`}
          trailingIcon="arrowUpRight"
          onPress={() => openLink(providerUrl)}
        />
      ) : null}
      <Button
        variant={providerUrl ? "secondary" : "primary"}
        label="Mark as claimed"
        onPress={() => router.push(`/sheets/claim?alertId=${alert.id}`)}
      />
      <View style={styles.closeActions}>
        <Button variant="muted" label="Not worth it" onPress={() => void closeAlert("declined")} />
        <Button variant="muted" label="Dismiss" onPress={() => void closeAlert("dismissed")} />
      </View>
    </View>
  );
}

function ClaimDetail({ alert }: { alert: PriceAlertRecord }) {
  const now = useNow();
  const { data: plan } = useRecord("plans", alert.planId);
  const { updateRecord } = useRecordEditor();
  const { height, fontScale } = useWindowDimensions();
  const { id, status, providerUrl } = alert;

  useEffect(() => {
    if (status === "new") void updateRecord("priceAlerts", id, { status: "viewed" });
  }, [id, status, updateRecord]);

  const menuActions: MenuAction[] = [];
  if (plan) {
    const onPress = () => router.push(`/plans/${plan.id}`);
    menuActions.push({ title: "View booking", icon: "luggage", onPress });
  }
  if (providerUrl) {
    // Providers move their booking pages, and the home page always exists.
    const onPress = () => openLink(new URL(providerUrl).origin);
    menuActions.push({ title: `${alert.providerName} home page`, icon: "globe", onPress });
  }
  // An alert for several legs has a title of its own, and no single flight number.
  const isSingleLeg = plan?.title === alert.title;
  const isOpen = isAlertOpen(alert, now);
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;

  return (
    <DetailScreen
      title={alert.title}
      subtitle={
        plan
          ? joinFacts([isSingleLeg && formatFlightCode(plan), formatDay(plan.date, "weekday")])
          : undefined
      }
      actions={menuActions.length > 0 && <MenuButton label="Claim options" actions={menuActions} />}
      footer={isOpen && hasFooter && <ClaimActions alert={alert} />}
    >
      {isOpen ? (
        <>
          <ClaimSummary alert={alert} />
          <ClaimSteps alert={alert} plan={plan} now={now} />
          {!hasFooter && <ClaimActions alert={alert} />}
        </>
      ) : status === "claimed" ? (
        <ClaimedAlert alert={alert} />
      ) : (
        <ClosedAlert alert={alert} now={now} />
      )}
    </DetailScreen>
  );
}

export function ClaimScreen({ alertId }: { alertId: string }) {
  const { data: alert, isPending, isError, refetch } = useRecord("priceAlerts", alertId);
  const { firstSync, syncNow } = useSyncStatus();
  if (alert) return <ClaimDetail alert={alert} />;

  return (
    <DetailScreen title="Price drop">
      {isError ? (
        <ErrorState title="Couldn’t load this alert" onRetry={() => void refetch()} />
      ) : isPending || firstSync === "loading" ? (
        <SkeletonList />
      ) : (
        // A tapped push can arrive before the pull that brings its alert.
        <EmptyState
          icon="trendDown"
          title="This alert isn’t here yet"
          message="It will show up once this phone has synced."
          action={{ label: "Try again", onPress: () => void syncNow() }}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  closeActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    marginBottom: -SPACING.sm,
  },
});
