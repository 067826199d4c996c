import { setStringAsync } from "expo-clipboard";

import { playHaptic } from "./haptics";
import { showErrorToast, showToast } from "./toast";

/** Copies `text` and confirms with a toast. */
export async function copyToClipboard(text: string, successMessage = "Copied"): Promise<void> {
  if (await setStringAsync(text)) {
    playHaptic("success");
    showToast(successMessage);
  } else {
    showErrorToast("Couldn’t copy. Try again.");
  }
}
