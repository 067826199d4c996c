import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from "expo-auth-session";
import { discovery as GOOGLE_DISCOVERY } from "expo-auth-session/providers/google";
import { z } from "zod";

import type { Identity, ProviderCredential } from "@/libs/services/identity";

const APPLE_DISCOVERY = { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" };
// Both schemes are registered in app.json. Google requires the application id as the scheme.
const APPLE_RETURN_URI = "waylark://oauthredirect";
const GOOGLE_REDIRECT_URI = "com.waylark.app:/oauthredirect";
const CANCELLATION_CODES = ["access_denied", "user_cancelled_authorize"];
const MAX_NAME_LENGTH = 80;

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string(), lastName: z.string() }).partial().optional(),
});

/** Returns the redirect's parameters, or null when the user cancelled. */
function getResponseParams(result: AuthSessionResult): Record<string, string> | null {
  if (result.type === "success") return result.params;
  if (result.type !== "error" || CANCELLATION_CODES.includes(result.params.error ?? ""))
    return null;
  throw new Error(`Authorization failed with error code ${result.error?.code}`);
}

function requireValue(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The provider's response has no ${name}`);
  return value;
}

function parseAppleName(userJson = "{}"): string | undefined {
  const { name } = appleUserSchema.parse(JSON.parse(userJson));
  return [name?.firstName, name?.lastName].join(" ").trim().slice(0, MAX_NAME_LENGTH) || undefined;
}

async function requestAppleCredential(
  clientId: string,
  apiUrl: string,
  nonce: string,
): Promise<ProviderCredential | null> {
  const authorization = new AuthRequest({
    clientId,
    // Apple posts its response to the API, which redirects to APPLE_RETURN_URI.
    redirectUri: `${apiUrl}/auth/apple/callback`,
    responseType: "code id_token",
    scopes: ["name", "email"],
    usePKCE: false,
    extraParams: { nonce, response_mode: "form_post" },
  });
  const url = await authorization.makeAuthUrlAsync(APPLE_DISCOVERY);
  // An AuthRequest waits for its own redirectUri, so a second one with the same state opens `url`.
  const { state } = authorization;
  const returnRequest = new AuthRequest({ clientId, state, redirectUri: APPLE_RETURN_URI });
  const params = getResponseParams(await returnRequest.promptAsync(APPLE_DISCOVERY, { url }));
  if (!params) return null;
  return {
    idToken: requireValue("id_token", params.id_token),
    authorizationCode: params.code,
    displayName: parseAppleName(params.user),
  };
}

async function requestGoogleCredential(
  clientId: string,
  nonce: string,
): Promise<ProviderCredential | null> {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  const authorization = new AuthRequest({
    ...client,
    scopes: ["openid", "email", "profile"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const params = getResponseParams(await authorization.promptAsync(GOOGLE_DISCOVERY));
  if (!params) return null;
  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: requireValue("code", params.code),
      extraParams: { code_verifier: requireValue("code_verifier", authorization.codeVerifier) },
    },
    GOOGLE_DISCOVERY,
  );
  return { idToken: requireValue("id_token", idToken) };
}

export function createIdentity(
  apiUrl: string,
  clientIds: { apple?: string; google?: string },
): Identity {
  const { apple = "", google = "" } = clientIds;
  return {
    providers: (["apple", "google"] as const).filter((provider) => clientIds[provider]),
    requestCredential: (provider, nonce) =>
      provider === "apple"
        ? requestAppleCredential(apple, apiUrl, nonce)
        : requestGoogleCredential(google, nonce),
  };
}
