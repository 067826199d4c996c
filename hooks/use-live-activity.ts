import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { registerActivityToken, registerStartToken } from "@/libs/api/generated";
import { addForegroundListener } from "@/libs/app-state";
import { selectCurrentLeg, selectCurrentStage } from "@/libs/flights/live-activity";
import { redactError } from "@/libs/redact-error";
import type { LiveActivityToken } from "@/libs/services/live-activity";

import { useNow } from "./use-now";
import { useRecords } from "./use-records";
import { useServices } from "./use-services";

const TOKEN_RETRY_COUNT = 5;

function registerToken({ kind, token }: LiveActivityToken) {
  const register = kind === "start" ? registerStartToken : registerActivityToken;
  return register({ body: { token }, throwOnError: true });
}

/** Keeps the current leg on the lock screen while the app runs. It needs no network. */
export function useLiveActivity(): void {
  const { liveActivity, crashReporter } = useServices();
  const { data: statuses } = useRecords("flightStatuses");
  const nowMs = useNow().getTime();
  const { mutate: sendToken } = useMutation({
    mutationFn: registerToken,
    retry: TOKEN_RETRY_COUNT,
  });

  const isLoaded = statuses !== undefined;
  const legs = statuses?.flatMap((status) => status.liveActivity ?? []) ?? [];
  const leg = selectCurrentLeg(legs, nowMs);
  const stage = leg && selectCurrentStage(leg, nowMs);

  useEffect(() => liveActivity.addTokenListener(sendToken), [liveActivity, sendToken]);

  useEffect(() => {
    if (!isLoaded) return;
    function applyContent() {
      const result = leg && stage ? liveActivity.showActivity(leg) : liveActivity.endActivity();
      result.catch((error) => crashReporter.reportError(redactError(error)));
    }
    applyContent();
    return addForegroundListener(applyContent);
  }, [liveActivity, crashReporter, isLoaded, leg, stage]);

  // Sign-out unmounts the caller.
  useEffect(
    () => () =>
      void liveActivity
        .endActivity()
        .catch((error) => crashReporter.reportError(redactError(error))),
    [liveActivity, crashReporter],
  );
}
