import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  type AssistantTokenRequest,
  type AssistantTokenSummary,
  createAssistantToken,
  listAssistantTokens,
  revokeAssistantToken,
} from "@/libs/api/generated";
import { getErrorStatus } from "@/libs/api/errors";

import { useSyncStatus } from "./use-sync-status";

const QUERY_KEY = ["assistantTokens"];

/** The active AI connections, newest first. Online only. */
export function useAssistantTokens() {
  const { isOnline } = useSyncStatus();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await listAssistantTokens({ throwOnError: true })).data,
    enabled: isOnline,
  });
}

/** Returns a function that resolves to the token with its secret, which is never cached. */
export function useCreateAssistantToken() {
  const queryClient = useQueryClient();
  return async (body: AssistantTokenRequest) => {
    const { data } = await createAssistantToken({ body, throwOnError: true });
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    return data;
  };
}

export function useRevokeAssistantToken() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(tokenId: string) {
      try {
        await revokeAssistantToken({ path: { token_id: tokenId }, throwOnError: true });
      } catch (error) {
        // 404 means that another device, or an attempt whose response was lost, revoked it.
        if (getErrorStatus(error) !== 404) throw error;
      }
      queryClient.setQueryData<AssistantTokenSummary[]>(QUERY_KEY, (tokens) =>
        tokens?.filter(({ id }) => id !== tokenId),
      );
    },
  });
}
