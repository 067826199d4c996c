import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

import { createIdentity } from "../identity";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "google-token" })),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
  digestStringAsync: async () => "digest",
}));

const identity = createIdentity("https://api.waylark.test", { apple: "apple-id", google: "g-id" });

/** Makes the browser return `params` with the request's own state, unless `params` has another. */
function respondWithRedirect(params: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get("state");
    return { type: "success", url: `${returnUrl}?${new URLSearchParams({ state, ...params })}` };
  });
}

function getOpenedRequest() {
  const [url, returnUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return { returnUrl, ...Object.fromEntries(new URL(url).searchParams) };
}

describe("createIdentity", () => {
  it("lists only the providers that have a client id", () => {
    expect(createIdentity("", { apple: "", google: "g-id" }).providers).toEqual(["google"]);
  });

  it("has Apple post to the API and waits on the app's scheme", async () => {
    const user = JSON.stringify({ name: { firstName: "Maya", lastName: "Lindqvist" } });
    respondWithRedirect({ id_token: "apple-token", code: "code-1", user });

    const credential = await identity.requestCredential("apple", "nonce-1");

    expect(credential).toEqual({
      idToken: "apple-token",
      authorizationCode: "code-1",
      displayName: "Maya Lindqvist",
    });
    expect(getOpenedRequest()).toMatchObject({
      nonce: "nonce-1",
      response_mode: "form_post",
      redirect_uri: "https://api.waylark.test/auth/apple/callback",
      returnUrl: "waylark://oauthredirect",
    });
  });

  it("exchanges Google's code with its PKCE verifier", async () => {
    respondWithRedirect({ code: "code-1" });

    const credential = await identity.requestCredential("google", "nonce-1");

    expect(credential).toEqual({ idToken: "google-token" });
    expect(getOpenedRequest()).toMatchObject({ nonce: "nonce-1", code_challenge_method: "S256" });
    expect(jest.mocked(exchangeCodeAsync).mock.lastCall[0]).toMatchObject({
      code: "code-1",
      extraParams: { code_verifier: expect.any(String) },
    });
  });

  it("treats a refusal on the provider's page as a cancellation", async () => {
    respondWithRedirect({ error: "user_cancelled_authorize" });

    expect(await identity.requestCredential("apple", "nonce-1")).toBeNull();
  });

  it("rejects a redirect with another state", async () => {
    respondWithRedirect({ id_token: "apple-token", state: "other" });

    await expect(identity.requestCredential("apple", "nonce-1")).rejects.toThrow("state_mismatch");
  });
});
