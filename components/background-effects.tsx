import { useLiveActivity } from "@/hooks/use-live-activity";
import { useDocumentSync } from "@/hooks/use-document-sync";

/** Hosts the hooks that run on every screen while the user is signed in. */
export function BackgroundEffects() {
  useDocumentSync();
  useLiveActivity();
  return null;
}
