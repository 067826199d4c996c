import { router } from "expo-router";

import { getErrorMessage } from "@/libs/api/errors";
import {
  createInvite,
  removeMember,
  revokeInvite,
  type PendingInviteSummary,
  type TripMemberSummary,
  type TripRecord,
} from "@/libs/api/generated";
import { showErrorToast, showToast } from "@/libs/toast";

import { useApiMutation } from "./use-api-mutation";
import { useServices } from "./use-services";
import { useSyncStatus } from "./use-sync-status";

const ERROR_MESSAGES = {
  invite_not_found: "That invite was already answered.",
  member_not_found: "They’re no longer on this trip.",
  rate_limited: "That’s a lot of invites. Try again tomorrow.",
};

/** The actions on a trip's members and pending invites. Each reports its result in a toast. */
export function useTripSharing(trip: TripRecord) {
  const { dialogs } = useServices();
  const { syncNow } = useSyncStatus();
  const { mutate: runAction, isPending } = useApiMutation(
    (action: () => Promise<string>) => action(),
    {
      onSuccess: (message) => showToast(message),
      onError: (error) => showErrorToast(getErrorMessage(error, ERROR_MESSAGES)),
    },
  );
  const path = { trip_id: trip.id };

  function resendInvite({ email }: PendingInviteSummary) {
    runAction(async () => {
      await createInvite({ path, body: { email }, throwOnError: true });
      return "Invite sent again";
    });
  }

  function cancelInvite({ id }: PendingInviteSummary) {
    runAction(async () => {
      await revokeInvite({ path: { ...path, invite_id: id }, throwOnError: true });
      return "Invite revoked";
    });
  }

  async function removeCompanion({ userId, displayName }: TripMemberSummary) {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${displayName}?`,
      message: "They lose access right away. Their plans stay and their private documents go.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runAction(async () => {
      await removeMember({ path: { ...path, member_id: userId }, throwOnError: true });
      return `${displayName} was removed`;
    });
  }

  async function leaveTrip(userId: string) {
    const isConfirmed = await dialogs.confirm({
      title: `Leave ${trip.name}?`,
      message:
        "Plans you added stay on the trip and your private documents in it are deleted. To come back, you’ll need a new invite.",
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runAction(async () => {
      // Unsent edits to the trip would be refused afterwards.
      await syncNow();
      await removeMember({ path: { ...path, member_id: userId }, throwOnError: true });
      router.dismissTo("/");
      return `You left ${trip.name}`;
    });
  }

  return { isPending, resendInvite, cancelInvite, removeCompanion, leaveTrip };
}
