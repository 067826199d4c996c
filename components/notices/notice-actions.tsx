import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import { useAllowSender } from "@/hooks/use-allowed-senders";
import { useMoveSuggestion } from "@/hooks/use-move-suggestion";
import type { NoticeRecord } from "@/libs/api/generated";
import { openLink } from "@/libs/open-link";

export interface NoticeActionProps {
  notice: NoticeRecord;
  /** Marks the notice as read. */
  onAction: () => void;
}

export function AllowSenderAction({ notice, onAction }: NoticeActionProps) {
  const account = useAccount();
  const { mutate: allowSender, isPending } = useAllowSender(
    notice.kind === "unlisted_sender" ? "Allowed. Forward the email again." : "Sender allowed",
  );
  const { senderEmail } = notice;
  if (!account || !senderEmail) return null;
  if ([account.email, ...account.senderEmails].includes(senderEmail)) return null;

  return (
    <Button
      label="Allow this sender"
      variant="plain"
      isLoading={isPending}
      onPress={() => {
        onAction();
        allowSender(senderEmail);
      }}
    />
  );
}

export function PasteAction({ onAction }: NoticeActionProps) {
  return (
    <Button
      label="Paste the text"
      variant="plain"
      onPress={() => {
        onAction();
        router.push("/sheets/paste-confirmation");
      }}
    />
  );
}

/** Also allows the Gmail address, since its forwards would otherwise be dropped. */
export function GmailSetupAction({ notice, onAction }: NoticeActionProps) {
  const { mutate: allowSender, isPending } = useAllowSender("Sender allowed");
  const { linkUrl, senderEmail } = notice;
  if (!linkUrl) return <AllowSenderAction notice={notice} onAction={onAction} />;

  return (
    <Button
      label="Confirm with Google"
      variant="plain"
      isLoading={isPending}
      onPress={() => {
        onAction();
        if (senderEmail) allowSender(senderEmail, { onSuccess: () => openLink(linkUrl) });
        else openLink(linkUrl);
      }}
    />
  );
}

export function MoveAction({ notice, onAction }: NoticeActionProps) {
  const suggestion = useMoveSuggestion(notice);
  if (!suggestion) return null;

  return (
    <Button
      label={`Move to ${suggestion.tripName}`}
      variant="plain"
      onPress={() => {
        onAction();
        void suggestion.movePlans();
      }}
    />
  );
}
