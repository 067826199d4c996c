export type IdentityProviderName = "apple" | "google";

export interface ProviderCredential {
  idToken: string;
  /** Apple sends the name beside the token, on the first sign-in only. */
  displayName?: string;
  /** Apple's, which lets the server revoke the sign-in when the account is deleted. */
  authorizationCode?: string;
}

export interface Identity {
  /** The providers that this build has a client id for. */
  providers: IdentityProviderName[];
  /** Opens the provider's sign-in page. Resolves to null when the user cancels. */
  requestCredential(
    provider: IdentityProviderName,
    nonce: string,
  ): Promise<ProviderCredential | null>;
}
