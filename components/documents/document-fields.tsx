import { ChipRow } from "@/components/ui/chip";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { AttachmentKind, AttachmentRecord } from "@/libs/api/generated";
import { DOCUMENT_KIND_NAMES, DOCUMENT_KINDS } from "@/libs/documents/document-kinds";

const KIND_OPTIONS = DOCUMENT_KIND_NAMES.map((kind) => ({
  value: kind,
  label: DOCUMENT_KINDS[kind].label,
}));

export type DocumentValues = Pick<AttachmentRecord, "kind" | "isPrivate">;

interface DocumentFieldsProps {
  values: DocumentValues;
  onChange: (values: DocumentValues) => void;
  /** Only the traveler who attached a file sets who sees it. */
  canSetPrivacy: boolean;
}

export function DocumentFields({ values, onChange, canSetPrivacy }: DocumentFieldsProps) {
  // Choosing Visa turns privacy on. No choice of kind turns it off, which could expose a file.
  function changeKind(kind: AttachmentKind) {
    onChange({ kind, isPrivate: values.isPrivate || (canSetPrivacy && kind === "visa") });
  }

  return (
    <>
      <ChipRow label="Kind" options={KIND_OPTIONS} value={values.kind} onChange={changeKind} />
      {canSetPrivacy && (
        <ListSection>
          <SwitchRow
            title="Private"
            subtitle="Hide it from others on the trip."
            icon="lock"
            iconColor="gray"
            value={values.isPrivate}
            onChange={(isPrivate) => onChange({ ...values, isPrivate })}
          />
        </ListSection>
      )}
    </>
  );
}
