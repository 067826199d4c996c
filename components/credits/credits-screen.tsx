import { router } from "expo-router";

import { MoneySummary, TotalsHeadline } from "@/components/alerts/money-summary";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useNow } from "@/hooks/use-now";
import { useRecords } from "@/hooks/use-records";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { TravelCreditRecord } from "@/libs/api/generated";
import { getCreditStatus, sumUnusedCredits } from "@/libs/credits/credit-status";
import { getToday } from "@/libs/time/days";

import { CreditRow } from "./credit-row";

const NO_EXPIRY = "9999-12-31";

function openNewCredit() {
  router.push("/sheets/credit");
}

function CreditList({ credits }: { credits: TravelCreditRecord[] }) {
  const today = getToday(useNow());
  if (credits.length === 0) {
    return (
      <EmptyState
        icon="ticket"
        title="No travel credits"
        message="Credits from your claims are kept here. You can add any other airline credit too."
        action={{ label: "Add a credit", onPress: openNewCredit }}
      />
    );
  }

  const renderRows = (isUnused: boolean) =>
    credits
      .filter((credit) => (getCreditStatus(credit, today) === "unused") === isUnused)
      .sort((a, b) => (a.expiresOn ?? NO_EXPIRY).localeCompare(b.expiresOn ?? NO_EXPIRY))
      .map((credit) => <CreditRow key={credit.id} credit={credit} />);

  return (
    <>
      <MoneySummary
        label="Unused credit"
        headline={
          <TotalsHeadline totals={sumUnusedCredits(credits, today)} emptyText="None left" />
        }
      />
      <ListSection title="Ready to use" footer="We remind you 30 and 7 days before one expires.">
        {renderRows(true)}
      </ListSection>
      <ListSection title="Used or expired">{renderRows(false)}</ListSection>
    </>
  );
}

export function CreditsScreen() {
  const { data: credits, isError, refetch } = useRecords("travelCredits");
  const { firstSync, syncNow } = useSyncStatus();

  return (
    <DetailScreen
      title="Travel credits"
      actions={<IconButton icon="add" label="Add credit" onPress={openNewCredit} />}
    >
      {isError || firstSync === "failed" ? (
        <ErrorState
          title="Couldn’t load your credits"
          onRetry={() => void (isError ? refetch() : syncNow())}
        />
      ) : firstSync === "loading" ? (
        <SkeletonList />
      ) : (
        credits && <CreditList credits={credits} />
      )}
    </DetailScreen>
  );
}
