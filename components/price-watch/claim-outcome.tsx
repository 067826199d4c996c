import { router } from "expo-router";

import { CreditRow } from "@/components/credits/credit-row";
import { Button } from "@/components/ui/button";
import { DetailRow } from "@/components/ui/detail-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { useAlertActions } from "@/hooks/use-alert-actions";
import { useServices } from "@/hooks/use-services";
import type { PriceAlertRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatMoney } from "@/libs/format/money";
import { toDay } from "@/libs/time/days";

import { ClaimSummary } from "./claim-summary";

export function ClaimedAlert({ alert }: { alert: PriceAlertRecord }) {
  const { dialogs } = useServices();
  const { credit, reopenAlert } = useAlertActions(alert);

  async function confirmUndo() {
    const isConfirmed = await dialogs.confirm({
      title: "Undo this claim?",
      message: credit
        ? "The amount comes off your total, and its travel credit is removed from Waylark."
        : "The amount comes off your total.",
      confirmLabel: "Undo claim",
      isDestructive: true,
    });
    if (isConfirmed) await reopenAlert();
  }

  return (
    <>
      <ClaimSummary alert={alert} />
      <ListSection>
        {alert.resolvedAt ? (
          <DetailRow label="Claimed" value={formatDay(toDay(new Date(alert.resolvedAt)), "year")} />
        ) : null}
        {alert.providerName ? <DetailRow label="From" value={alert.providerName} /> : null}
      </ListSection>
      <ListSection title="Travel credit">{credit && <CreditRow credit={credit} />}</ListSection>
      <Button variant="muted" label="Undo claim" onPress={() => void confirmUndo()} />
    </>
  );
}

function describeClosedAlert(alert: PriceAlertRecord, isPastDeadline: boolean) {
  if (alert.replacedById) {
    const message = "A newer alert has the latest saving.";
    return { icon: "trendDown", title: "The price dropped further", message } as const;
  }
  if (isPastDeadline || alert.status === "expired") {
    const reason = isPastDeadline ? "The deadline has passed." : "It can’t be claimed right now.";
    const message = `${reason} Keep your booking as it is.`;
    return { icon: "clock", title: "This saving has expired", message } as const;
  }
  const title =
    alert.status === "declined" ? "Marked as not worth it" : "You dismissed this saving";
  return { icon: "bellOff", title, message: "We’ll tell you if the price drops further." } as const;
}

/** An alert that is expired, replaced or turned down. It shows no steps: they could cost money. */
export function ClosedAlert({ alert, now }: { alert: PriceAlertRecord; now: Date }) {
  const { reopenAlert } = useAlertActions(alert);
  const { id, currency, replacedById } = alert;
  const isPastDeadline = Date.parse(alert.expiresAt) <= now.getTime();
  const canReopen = Boolean(alert.resolvedAt) && !isPastDeadline && !replacedById;

  return (
    <EmptyState
      tone={replacedById ? "success" : "secondary"}
      {...describeClosedAlert(alert, isPastDeadline)}
    >
      <ListSection>
        <DetailRow label="You paid" value={formatMoney(alert.pricePaid, currency)} />
        <DetailRow label="Dropped to" value={formatMoney(alert.newPrice, currency)} />
      </ListSection>
      {replacedById ? (
        <Button
          label="See the new saving"
          onPress={() => router.replace(`/claims/${replacedById}`)}
        />
      ) : null}
      {canReopen && <Button label="Show the steps again" onPress={() => void reopenAlert()} />}
      <Button
        variant="secondary"
        label="I already claimed it"
        onPress={() => router.push(`/sheets/claim?alertId=${id}`)}
      />
    </EmptyState>
  );
}
