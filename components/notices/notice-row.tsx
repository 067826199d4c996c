import { router, type Href } from "expo-router";
import type { ComponentType } from "react";

import { FeedRow } from "@/components/alerts/feed-row";
import { Button } from "@/components/ui/button";
import { useRecordEditor } from "@/hooks/use-record-editor";
import type { NoticeRecord } from "@/libs/api/generated";
import type { Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";
import { showUndoToast } from "@/libs/toast";

import {
  AllowSenderAction,
  GmailSetupAction,
  MoveAction,
  PasteAction,
  type NoticeActionProps,
} from "./notice-actions";

interface NoticePresentation {
  icon: IconName;
  tone: Tone;
  Actions?: ComponentType<NoticeActionProps>;
  /** A notice with `Actions` can always be dismissed. */
  isDismissible?: boolean;
}

const PRESENTATIONS: Record<NoticeRecord["kind"], NoticePresentation> = {
  unlisted_sender: { icon: "mail", tone: "secondary", Actions: AllowSenderAction },
  unverified_sender: { icon: "mail", tone: "warning", Actions: PasteAction },
  forwarding_setup: { icon: "mailForward", tone: "action", Actions: GmailSetupAction },
  import_failed: { icon: "error", tone: "warning" },
  imported_to_shared_trip: { icon: "people", tone: "action" },
  move_suggestion: { icon: "merge", tone: "action", Actions: MoveAction },
  affected_plans: { icon: "warning", tone: "warning", isDismissible: true },
  invite: { icon: "personAdd", tone: "action" },
  membership_changed: { icon: "people", tone: "secondary" },
  cancellation_reminder: { icon: "clock", tone: "warning" },
  credit_expiry: { icon: "money", tone: "warning" },
  double_booking: { icon: "warning", tone: "warning", isDismissible: true },
};

// The server can be newer than the installed app.
const UNKNOWN_KIND_PRESENTATION: NoticePresentation = { icon: "info", tone: "secondary" };

function getNoticeRoute({ kind, planId, tripId, subjectId, occurrenceCount }: NoticeRecord) {
  if (kind === "import_failed") {
    return subjectId && occurrenceCount === 1 ? `/imports/${subjectId}` : "/imports";
  }
  if (kind === "invite") return "/";
  if (kind === "credit_expiry") return "/credits";
  if (planId) return `/plans/${planId}`;
  return tripId ? `/trips/${tripId}` : undefined;
}

function getNoticeTitle({ kind, title, occurrenceCount }: NoticeRecord): string {
  if (occurrenceCount === 1) return title;
  if (kind === "unlisted_sender") return `${occurrenceCount} emails not added`;
  const isCounted = kind === "import_failed" || kind === "unverified_sender";
  return isCounted ? `${title} (${occurrenceCount})` : title;
}

export function NoticeRow({ notice }: { notice: NoticeRecord }) {
  const { updateRecord, deleteRecord, restoreRecord } = useRecordEditor();
  const { icon, tone, Actions, isDismissible } =
    PRESENTATIONS[notice.kind] ?? UNKNOWN_KIND_PRESENTATION;
  const route: Href | undefined = getNoticeRoute(notice);

  function markAsRead() {
    if (!notice.readAt)
      void updateRecord("notices", notice.id, { readAt: new Date().toISOString() });
  }

  function openNotice() {
    markAsRead();
    if (route) router.navigate(route);
  }

  async function dismissNotice() {
    await deleteRecord("notices", notice.id);
    showUndoToast("Dismissed", () => restoreRecord("notices", notice.id));
  }

  return (
    <FeedRow
      icon={icon}
      tone={tone}
      title={getNoticeTitle(notice)}
      body={notice.body}
      time={notice.createdAt}
      isUnread={!notice.readAt}
      onPress={route || !notice.readAt ? openNotice : undefined}
      actions={
        (Actions || isDismissible) && (
          <>
            {Actions && <Actions notice={notice} onAction={markAsRead} />}
            <Button label="Dismiss" variant="muted" onPress={dismissNotice} />
          </>
        )
      }
    />
  );
}
