import { useState } from "react";

import { RecordPlaceholder } from "@/components/plans/record-placeholder";
import { IconButton } from "@/components/ui/icon-button";
import { DetailScreen, SharedBannerContext } from "@/components/ui/screen";
import { useFullBrightness } from "@/hooks/use-full-brightness";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useShareDocument } from "@/hooks/use-share-document";
import { getDocumentTitle, listPlanDocuments } from "@/libs/documents/document-kinds";
import { goBack } from "@/libs/navigation";

import { DocumentMenu } from "./document-menu";
import { DocumentPager } from "./document-pager";

/** Opens at `attachmentId` and pages through the other files of its plan. */
export function DocumentViewerScreen({ attachmentId }: { attachmentId: string }) {
  const [currentId, setCurrentId] = useState(attachmentId);
  const attachmentsQuery = useRecords("attachments");
  const attachment = attachmentsQuery.data?.find(({ id }) => id === currentId);
  const { data: plan } = useRecord("plans", attachment?.planId);
  const { shareDocument } = useShareDocument();
  useFullBrightness(attachment?.kind === "boarding_pass");

  if (!attachment) {
    return (
      <DetailScreen>
        <RecordPlaceholder noun="document" queries={[attachmentsQuery]} />
      </DetailScreen>
    );
  }

  const attachments = listPlanDocuments(attachmentsQuery.data ?? [], attachment.planId);
  // The offline banner would take room from a pass that is being scanned.
  return (
    <SharedBannerContext value={null}>
      <DetailScreen
        title={getDocumentTitle(attachment)}
        subtitle={plan?.title}
        isScrollable={false}
        actions={
          <>
            <IconButton icon="share" label="Share" onPress={() => shareDocument(attachment)} />
            <DocumentMenu attachment={attachment} onDelete={goBack} />
          </>
        }
      >
        <DocumentPager
          attachments={attachments}
          index={attachments.indexOf(attachment)}
          onIndexChange={(index) => setCurrentId(attachments[index]?.id ?? currentId)}
        />
      </DetailScreen>
    </SharedBannerContext>
  );
}
