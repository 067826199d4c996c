import { useState } from "react";

import { RecordPlaceholder } from "@/components/plans/record-placeholder";
import { FormSheet } from "@/components/ui/form-sheet";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecord } from "@/hooks/use-records";
import type { AttachmentRecord } from "@/libs/api/generated";
import { DOCUMENT_KINDS, formatFileSize } from "@/libs/documents/document-kinds";

import { DocumentFields, type DocumentValues } from "./document-fields";

const TITLE = "Edit document";

function EditDocumentForm({ attachment }: { attachment: AttachmentRecord }) {
  const { updateRecord } = useRecordEditor();
  const isOwner = useAccount()?.id === attachment.ownerId;
  const [initialRecord] = useState(attachment);
  const { kind, isPrivate } = initialRecord;
  const [values, setValues] = useState<DocumentValues>({ kind, isPrivate });

  async function saveDocument() {
    await updateRecord("attachments", attachment.id, values, initialRecord);
    return true;
  }

  return (
    <FormSheet
      title={TITLE}
      isDirty={values.kind !== kind || values.isPrivate !== isPrivate}
      onSave={saveDocument}
    >
      <ListSection>
        <ListRow
          title={attachment.fileName}
          isTitleSingleLine
          subtitle={formatFileSize(attachment.sizeBytes)}
          leading={<IconCircle icon={DOCUMENT_KINDS[values.kind].icon} />}
        />
      </ListSection>
      <DocumentFields values={values} onChange={setValues} canSetPrivacy={isOwner} />
    </FormSheet>
  );
}

export function EditDocumentSheet({ attachmentId }: { attachmentId: string }) {
  const attachmentQuery = useRecord("attachments", attachmentId);
  if (attachmentQuery.data) return <EditDocumentForm attachment={attachmentQuery.data} />;
  return (
    <Sheet title={TITLE}>
      <RecordPlaceholder noun="document" queries={[attachmentQuery]} />
    </Sheet>
  );
}
