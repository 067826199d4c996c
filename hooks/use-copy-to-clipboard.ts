import { setStringAsync } from "expo-clipboard";

import { playHaptic } from "@/libs/haptics";
import { showErrorToast, showToast } from "@/libs/toast";

async function copyToClipboard(text: string, successMessage = "Copied"): Promise<void> {
  if (await setStringAsync(text)) {
    playHaptic("success");
    showToast(successMessage);
  } else {
    showErrorToast("Couldn’t copy. Try again.");
  }
}

/** Returns a function that copies `text` and confirms with a toast. */
export function useCopyToClipboard() {
  return copyToClipboard;
}
