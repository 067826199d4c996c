import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, useState } from "react";
import { Linking } from "react-native";

import { RecordPlaceholder } from "@/components/plans/record-placeholder";
import { Banner } from "@/components/ui/banner";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useDocumentFiles } from "@/hooks/use-document-files";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import type { AttachmentKind, PlanRecord, PlanType } from "@/libs/api/generated";
import { formatFileSize, MAX_FILE_BYTES } from "@/libs/documents/document-kinds";
import { formatDay } from "@/libs/format/dates";
import { playHaptic } from "@/libs/haptics";
import { goBack } from "@/libs/navigation";
import { sortByStart } from "@/libs/plans/bookings";
import type { FileSource } from "@/libs/services/file-picker";

import { DocumentFields, type DocumentValues } from "./document-fields";

const SOURCES = [
  { source: "document", title: "Choose a file", icon: "document", iconColor: "blue" },
  { source: "photoLibrary", title: "Choose a photo", icon: "photo", iconColor: "green" },
  { source: "camera", title: "Take a photo", icon: "camera", iconColor: "orange" },
] as const;

const DEFAULT_KINDS: Partial<Record<PlanType, AttachmentKind>> = {
  flight: "boarding_pass",
  train: "ticket",
  activity: "ticket",
};

type Refusal = Pick<ComponentProps<typeof Banner>, "title" | "message" | "action">;

const READ_FAILURE: Refusal = {
  title: "Couldn’t add this file",
  message: "Check that your phone has free space, then try again.",
};

function describeDenial(source: FileSource): Refusal {
  return {
    title: `Waylark can’t use your ${source === "camera" ? "camera" : "photos and files"}`,
    message: "Allow access in Settings.",
    action: { label: "Settings", onPress: () => void Linking.openSettings() },
  };
}

function AddDocumentForm({ plan }: { plan: PlanRecord }) {
  const { filePicker } = useServices();
  const { attachFile } = useDocumentFiles();
  const [values, setValues] = useState<DocumentValues>({
    kind: DEFAULT_KINDS[plan.type] ?? "other",
    isPrivate: false,
  });

  async function pickAndAttach(source: FileSource): Promise<Refusal | "attached" | "cancelled"> {
    const result = await filePicker.pickFile(source);
    if (result.status === "cancelled") return "cancelled";
    if (result.status === "denied") return describeDenial(source);
    if (result.file.sizeBytes > MAX_FILE_BYTES) {
      return {
        title: `This file is ${formatFileSize(result.file.sizeBytes)}`,
        message: "Files can be up to 10 MB. Try a screenshot or a smaller file.",
      };
    }
    await attachFile(result.file, { planId: plan.id, ...values });
    return "attached";
  }

  const { mutate, data: outcome, isError, isPending } = useMutation({ mutationFn: pickAndAttach });
  const refusal = isError ? READ_FAILURE : typeof outcome === "object" && outcome;

  // A callback of `mutate` does not run once the sheet is closed, so it cannot close another screen.
  function addDocument(source: FileSource) {
    mutate(source, {
      onSuccess(result) {
        if (result !== "attached") return;
        playHaptic("success");
        goBack();
      },
    });
  }

  return (
    <>
      <DocumentFields values={values} onChange={setValues} canSetPrivacy />
      <ListSection footer={`Up to 10 MB. It’s added to “${plan.title}”.`}>
        {SOURCES.map(({ source, ...rowProps }) => (
          <ListRow
            key={source}
            {...rowProps}
            isDisabled={isPending}
            onPress={() => addDocument(source)}
          />
        ))}
      </ListSection>
      {refusal && <Banner tone="danger" icon="error" {...refusal} />}
    </>
  );
}

function PlanChoices({ plans, onSelect }: { plans: PlanRecord[]; onSelect: (id: string) => void }) {
  return (
    <ListSection title="Which plan is it for?">
      {sortByStart(plans).map(({ id, type, title, date }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={formatDay(date, "weekday")}
          leading={<PlanTypeIcon type={type} />}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListSection>
  );
}

/** Without `planId`, it first asks for one of the plans of `tripId`. */
export function AddDocumentSheet({ tripId, planId }: { tripId: string; planId?: string }) {
  const plansQuery = useRecords("plans", { tripId });
  const [chosenPlanId, setChosenPlanId] = useState(planId);
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === chosenPlanId);

  function renderContent() {
    if (plan) return <AddDocumentForm plan={plan} />;
    if (!chosenPlanId && plans.length > 0) {
      return <PlanChoices plans={plans} onSelect={setChosenPlanId} />;
    }
    return <RecordPlaceholder noun="plan" queries={[plansQuery]} />;
  }

  return (
    <Sheet title="Add document" closeLabel="Cancel">
      {renderContent()}
    </Sheet>
  );
}
