import { useEffect, useEffectEvent, useState } from "react";

import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useServices } from "@/hooks/use-services";
import { playHaptic } from "@/libs/haptics";
import { goBack } from "@/libs/navigation";
import { redactError } from "@/libs/redact-error";
import { showErrorToast } from "@/libs/toast";

import { Sheet, type SheetProps } from "./sheet";

interface FormSheetProps extends Pick<SheetProps, "title" | "children" | "footer"> {
  isDirty: boolean;
  /** Resolves to true once saved, or false when the form now shows an error. Must not navigate. */
  onSave: () => Promise<boolean>;
  /** Navigates after a successful save. Defaults to closing the sheet. */
  onSaved?: () => void;
  saveLabel?: string;
  isSaveDisabled?: boolean;
}

/** A sheet with Cancel and Save that asks before it discards changes. */
export function FormSheet({
  isDirty,
  onSave,
  onSaved = goBack,
  saveLabel = "Save",
  isSaveDisabled,
  ...sheetProps
}: FormSheetProps) {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<"editing" | "saving" | "saved">("editing");
  useDiscardConfirmation(isDirty && status !== "saved");

  // Navigation waits for the render that turns the discard confirmation off.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === "saved") handleSaved();
  }, [status]);

  async function saveForm() {
    setStatus("saving");
    const isSaved = await onSave().catch((error: unknown) => {
      crashReporter.reportError(redactError(error));
      showErrorToast("Couldn’t save. Try again.");
      return false;
    });
    playHaptic(isSaved ? "success" : "error");
    setStatus(isSaved ? "saved" : "editing");
  }

  return (
    <Sheet
      {...sheetProps}
      action={{
        label: saveLabel,
        onPress: saveForm,
        isLoading: status !== "editing",
        isDisabled: isSaveDisabled,
      }}
    />
  );
}
