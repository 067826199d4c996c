import { router } from "expo-router";
import { Fragment } from "react";

import { RecordPlaceholder } from "@/components/plans/record-placeholder";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { DetailScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useRecord, useRecords } from "@/hooks/use-records";
import { listPlanDocuments } from "@/libs/documents/document-kinds";
import { formatDay } from "@/libs/format/dates";
import { sortByStart } from "@/libs/plans/bookings";

import { DocumentList } from "./document-list";

export function TripDocumentsScreen({ tripId }: { tripId: string }) {
  const tripQuery = useRecord("trips", tripId);
  const plansQuery = useRecords("plans", { tripId });
  const attachmentsQuery = useRecords("attachments", { tripId });
  const { data: trip } = tripQuery;
  const { data: attachments } = attachmentsQuery;

  if (!trip || !attachments || !plansQuery.data) {
    return (
      <DetailScreen title="Documents">
        <RecordPlaceholder noun="trip" queries={[tripQuery, plansQuery, attachmentsQuery]} />
      </DetailScreen>
    );
  }

  const plans = sortByStart(plansQuery.data);
  const groups = plans
    .map((plan) => ({ plan, documents: listPlanDocuments(attachments, plan.id) }))
    .filter(({ documents }) => documents.length > 0);
  const addDocumentAction = {
    label: "Add document",
    onPress: () => router.push(`/sheets/add-document?tripId=${tripId}`),
  };
  const addPlanAction = {
    label: "Add a plan first",
    onPress: () => router.push(`/sheets/plan?tripId=${tripId}`),
  };

  return (
    <DetailScreen
      title="Documents"
      subtitle={trip.name}
      actions={groups.length > 0 && <IconButton icon="add" {...addDocumentAction} />}
    >
      {groups.length === 0 && (
        <EmptyState
          icon="folder"
          title="No documents yet"
          message="Keep boarding passes, tickets and visas here. They open offline, too."
          action={plans.length > 0 ? addDocumentAction : addPlanAction}
        />
      )}
      {groups.map(({ plan, documents }) => (
        <Fragment key={plan.id}>
          <SectionHeader title={plan.title} detail={formatDay(plan.date, "weekday")} isCompact />
          <DocumentList attachments={documents} />
        </Fragment>
      ))}
    </DetailScreen>
  );
}
