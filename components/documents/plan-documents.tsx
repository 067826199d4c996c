import { router } from "expo-router";

import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeader } from "@/components/ui/section-header";
import { useRecords } from "@/hooks/use-records";
import type { PlanRecord, PlanType } from "@/libs/api/generated";
import { listPlanDocuments } from "@/libs/documents/document-kinds";

import { DocumentList } from "./document-list";

const TICKET_TITLES: Partial<Record<PlanType, string>> = {
  flight: "Add a boarding pass",
  train: "Add a ticket or file",
  activity: "Add a ticket or file",
};

function getEmptyTitle({ type, status }: PlanRecord): string {
  return (status !== "cancelled" && TICKET_TITLES[type]) || "Add a receipt or file";
}

/** The Documents section of Plan Detail. */
export function PlanDocuments({ plan }: { plan: PlanRecord }) {
  const { data: tripAttachments } = useRecords("attachments", { tripId: plan.tripId });
  if (!tripAttachments) return null;
  const attachments = listPlanDocuments(tripAttachments, plan.id);
  const addAction = {
    accessibilityLabel: "Add document",
    onPress: () => router.push(`/sheets/add-document?tripId=${plan.tripId}&planId=${plan.id}`),
  };

  if (attachments.length > 0) {
    return (
      <>
        <SectionHeader title="Documents" action={{ label: "Add", ...addAction }} />
        <DocumentList attachments={attachments} />
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Documents" />
      <ListSection>
        <ListRow
          title={getEmptyTitle(plan)}
          subtitle="It opens offline, too."
          leading={<IconCircle icon="paperclip" />}
          {...addAction}
        />
      </ListSection>
    </>
  );
}
