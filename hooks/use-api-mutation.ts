import { useMutation, type UseMutationOptions } from "@tanstack/react-query";

import { getErrorStatus } from "@/libs/api/errors";

import { useDataStore } from "./use-data-store";

/** Runs an online-only call, and succeeds once a pull has brought in what the call changed. */
export function useApiMutation<Result, Variables = void>(
  callApi: (variables: Variables) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, "mutationFn">,
) {
  const { requestPull } = useDataStore();
  return useMutation({
    ...options,
    async mutationFn(variables: Variables) {
      try {
        const result = await callApi(variables);
        await requestPull();
        return result;
      } catch (error) {
        // A 401 can also mean a wrong password. The pull decides whether the session has ended.
        if (getErrorStatus(error) === 401) void requestPull();
        throw error;
      }
    },
  });
}
