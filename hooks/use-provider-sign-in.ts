import { useMutation } from "@tanstack/react-query";

import { createNonce, signInWithProvider } from "@/libs/api/generated";
import { describeFailure } from "@/libs/auth/errors";
import type { IdentityProviderName } from "@/libs/services/identity";

import { useCapabilities } from "./use-capabilities";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

export function useProviderSignIn() {
  const { identity } = useServices();
  const { startSession } = useSession();
  const serverProviders = useCapabilities()?.identityProviders ?? [];

  const mutation = useMutation({
    async mutationFn(provider: IdentityProviderName) {
      const { nonce, nonceVerifier } = (await createNonce({ throwOnError: true })).data;
      const credential = await identity.requestCredential(provider, nonce);
      if (!credential) return;
      const body = { provider, nonceVerifier, ...credential };
      await startSession((await signInWithProvider({ body, throwOnError: true })).data);
    },
  });

  return {
    providers: identity.providers.filter((provider) => serverProviders.includes(provider)),
    pendingProvider: mutation.isPending ? mutation.variables : undefined,
    errorMessage: mutation.error ? describeFailure(mutation.error).message : undefined,
    signIn: mutation.mutate,
  };
}
