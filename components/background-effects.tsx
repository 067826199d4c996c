import { useLiveActivity } from "@/hooks/use-live-activity";
import { useDocumentSync } from "@/hooks/use-document-sync";
import { useLocalReminders } from "@/hooks/use-local-reminders";
import { useNotificationCleanup } from "@/hooks/use-notification-cleanup";
import { useNotificationPrompt } from "@/hooks/use-notification-prompt";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { usePushRegistration } from "@/hooks/use-push-registration";
import { usePendingReceiptRetry } from "@/hooks/use-receipt-redemption";

/** Hosts the hooks that run on every screen while the user is signed in. */
export function BackgroundEffects() {
  useDocumentSync();
  useLiveActivity();
  useLocalReminders();
  useNotificationCleanup();
  useNotificationPrompt();
  useNotificationTaps();
  usePendingReceiptRetry();
  usePushRegistration();
  return null;
}
