import axios from "axios";

import type { Identity, ProviderCredential } from "@/libs/services/identity";

/** Signs in as apple@ or google@waylark.example, with a token from the dev server's fake provider. */
export function createFakeIdentity(apiUrl: string): Identity {
  return {
    providers: ["apple", "google"],
    async requestCredential(provider, nonce) {
      const claims = { provider, nonce, email: `${provider}@waylark.example`, name: "Robin Shah" };
      return (await axios.post<ProviderCredential>(`${apiUrl}/dev/id-tokens`, claims)).data;
    },
  };
}
