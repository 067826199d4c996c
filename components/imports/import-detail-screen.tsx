import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AfterPull } from "@/components/sync/after-pull";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ROW_PADDING } from "@/components/ui/divider";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useNow } from "@/hooks/use-now";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { getErrorMessage } from "@/libs/api/errors";
import { deleteImport, type InboundEmailRecord, type PlanRecord } from "@/libs/api/generated";
import { formatAge } from "@/libs/format/durations";
import {
  describeImport,
  getImportSource,
  getImportTitle,
  listImportedPlans,
} from "@/libs/imports/describe-import";
import { goBack } from "@/libs/navigation";
import { SPACING } from "@/libs/theme";
import { showErrorToast } from "@/libs/toast";

import { ImportText } from "./import-text";
import { ImportedPlanRow } from "./imported-plan-row";

export function ImportDetailScreen({ emailId }: { emailId: string }) {
  const { data: email } = useRecord("inboundEmails", emailId);
  const { data: plans } = useRecords("plans");
  const { firstSync, syncNow } = useSyncStatus();

  if (email && plans) return <ImportDetail email={email} plans={listImportedPlans(email, plans)} />;
  return (
    <DetailScreen title="Import">
      {firstSync === "failed" ? (
        <ErrorState title="Couldn’t load this email" onRetry={syncNow} />
      ) : email === null && firstSync === "done" ? (
        <AfterPull>
          <EmptyState
            icon="inbox"
            tone="secondary"
            title="This email was deleted"
            message="Any plans it added are still in your trips."
            action={{ label: "Go back", onPress: goBack }}
          />
        </AfterPull>
      ) : (
        <SkeletonList />
      )}
    </DetailScreen>
  );
}

function ImportDetail({ email, plans }: { email: InboundEmailRecord; plans: PlanRecord[] }) {
  const now = useNow();
  const { dialogs } = useServices();
  const { label, explanation, tone, icon } = describeImport(email, plans);
  const { mutate: deleteEmail } = useApiMutation(
    async () => {
      await deleteImport({ path: { email_id: email.id }, throwOnError: true });
      // Before the pull, which would replace this screen with its deleted state.
      goBack();
    },
    { onError: (error) => showErrorToast(getErrorMessage(error)) },
  );

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: "Delete this email?",
      message: plans.length > 0 ? "The plans it added stay in your trips." : undefined,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteEmail();
  }

  return (
    <DetailScreen
      title="Import"
      actions={<IconButton icon="trash" label="Delete email" size={20} onPress={confirmDeletion} />}
      footer={
        email.parseStatus === "failed" && (
          <Button label="Add manually" onPress={() => router.push("/sheets/add-manually")} />
        )
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle">
          {getImportTitle(email)}
        </Text>
        <Text variant="callout" color="secondary">
          {getImportSource(email)} · {formatAge(email.receivedAt, now)}
        </Text>
      </View>
      <Card role="status" style={styles.status}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.statusText}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="callout" color="secondary">
            {explanation}
          </Text>
        </View>
      </Card>
      {email.skippedFileNames.length > 0 && (
        <Banner
          tone="warning"
          icon="paperclip"
          title="Files over 10 MB weren’t attached"
          message={email.skippedFileNames.join(", ")}
        />
      )}
      <ListSection>
        {plans.map((plan) => (
          <ImportedPlanRow key={plan.id} plan={plan} />
        ))}
      </ListSection>
      {email.parseStatus !== "queued" && <ImportText emailId={email.id} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: 2 },
  status: { flexDirection: "row", gap: SPACING.md, padding: ROW_PADDING },
  statusText: { flex: 1 },
});
