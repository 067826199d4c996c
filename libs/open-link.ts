import { openURL } from "expo-linking";

import { showErrorToast } from "./toast";

/** Opens `url` in another app, and says so when none accepts it. */
export function openLink(url: string): void {
  openURL(url).catch(() => showErrorToast("Couldn’t open the link."));
}
