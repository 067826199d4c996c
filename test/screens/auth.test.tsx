import { screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { buildAccount } from "@/test/factories";
import { fillFields } from "@/test/fill-fields";
import { pressControl } from "@/test/press-control";
import { flushUpdates, renderApp } from "@/test/render-app";

const respondWithSession = () => ({ body: { token: "new-token", account: buildAccount() } });
const respondWithError = (status: number, code: string) => () => ({ status, body: { code } });

describe("Welcome", () => {
  function renderWelcome(credential: object | null, signInHandler = respondWithSession) {
    const requestCredential = jest.fn(async () => credential);
    return renderApp({
      account: null,
      capabilities: { identityProviders: ["google"] },
      services: { identity: { providers: ["apple", "google"], requestCredential } },
      api: {
        "POST /auth/nonce": () => ({ body: { nonce: "hash", nonceVerifier: "secret" } }),
        "POST /auth/provider-sign-in": signInHandler,
      },
    });
  }

  it("offers only the providers that the server accepts", async () => {
    await renderWelcome(null);

    expect(screen.getByText("Continue with Google")).toBeOnTheScreen();
    expect(screen.queryByText("Continue with Apple")).toBeNull();
  });

  it("offers no provider that the build has no client id for", async () => {
    await renderApp({ account: null, capabilities: { identityProviders: ["apple", "google"] } });

    expect(screen.queryByText(/Continue with (Apple|Google)/)).toBeNull();
  });

  it.each([
    [1, true],
    [2, false],
  ])("at font scale %p, whether the example trip shows is %p", async (fontScale, isShown) => {
    const dimensions = { width: 390, height: 844, scale: 3, fontScale };
    const getDimensions = jest.spyOn(Dimensions, "get").mockReturnValue(dimensions);

    await renderWelcome(null);
    getDimensions.mockRestore();

    expect(screen.queryByLabelText(/An example trip/) !== null).toBe(isShown);
  });

  it("gives the provider the nonce and the API its verifier", async () => {
    const app = await renderWelcome({ idToken: "a.b.c" });

    await pressControl("Continue with Google");

    expect(app.services.identity.requestCredential).toHaveBeenCalledWith("google", "hash");
    expect(app.api.listRequests("POST /auth/provider-sign-in")[0].body).toEqual({
      provider: "google",
      idToken: "a.b.c",
      nonceVerifier: "secret",
    });
    expect(screen).toHavePathname("/");
  });

  it("shows no error when the provider's page is closed", async () => {
    await renderWelcome(null);

    await pressControl("Continue with Google");

    expect(screen).toHavePathname("/welcome");
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  it("explains a clash with an unverified password account", async () => {
    await renderWelcome({ idToken: "a.b.c" }, respondWithError(409, "account_unverified"));

    await pressControl("Continue with Google");

    expect(screen.getByText(/already has a password account/)).toBeOnTheScreen();
  });
});

describe("sign-up", () => {
  const FIELDS = { Name: " Maya ", Email: " Maya@Example.com ", Password: "long enough" };
  const renderSignUp = (handler?: () => object) =>
    renderApp({
      url: "/sign-up",
      account: null,
      api: handler && { "POST /auth/sign-up": handler },
    });

  it("sends normalized values and opens Trips", async () => {
    const app = await renderSignUp(respondWithSession);

    fillFields(FIELDS);
    await pressControl("Create account");

    expect(app.api.listRequests("POST /auth/sign-up")[0].body).toEqual({
      displayName: "Maya",
      email: "maya@example.com",
      password: "long enough",
    });
    expect(screen).toHavePathname("/");
  });

  it("shows each invalid field without calling the API", async () => {
    const app = await renderSignUp();

    fillFields({ Email: "maya@example", Password: "short" });
    await pressControl("Create account");

    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
    expect(screen.getByText("Enter an email like name@example.com.")).toBeOnTheScreen();
    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(app.api.listRequests("POST /auth/sign-up")).toEqual([]);
  });

  it("shows a taken email until it is edited", async () => {
    await renderSignUp(respondWithError(409, "email_taken"));
    fillFields(FIELDS);
    await pressControl("Create account");
    expect(screen.getByText(/This email has an account/)).toBeOnTheScreen();

    fillFields({ Email: "other@example.com" });

    expect(screen.queryByText(/This email has an account/)).toBeNull();
  });

  it("can be retried after a network error without retyping", async () => {
    const app = await renderSignUp();
    fillFields(FIELDS);
    await pressControl("Create account");
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();

    app.api.handlers["POST /auth/sign-up"] = respondWithSession;
    await pressControl("Create account");

    expect(screen).toHavePathname("/");
  });
});

describe("sign-in", () => {
  it("says when the email or password is wrong", async () => {
    const api = { "POST /auth/sign-in": respondWithError(403, "invalid_credentials") };
    await renderApp({ url: "/sign-in", account: null, api });

    fillFields({ Email: "maya@example.com", Password: "wrong" });
    await pressControl("Sign in");

    expect(screen.getByText("Wrong email or password.")).toBeOnTheScreen();
  });

  it("opens after a refused session, with the email and the count of unsent edits", async () => {
    await renderApp({
      api: { "POST /sync/pull": respondWithError(401, "session_refused") },
      queueEdits: (editor) =>
        editor.createRecord("trips", { name: "Oslo", startDate: "2027-06-01" }),
    });
    await flushUpdates();

    expect(screen).toHavePathname("/sign-in");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("maya@example.com");
    expect(screen.getByText(/to keep 1 unsent edit\./)).toBeOnTheScreen();
  });

  it("hides password reset when the server cannot send mail", async () => {
    await renderApp({ url: "/sign-in", account: null, capabilities: { outboundMail: false } });

    expect(screen.queryByText("Forgot password?")).toBeNull();
  });

  it("resets the password with a pasted code", async () => {
    const app = await renderApp({
      url: "/forgot-password?email=maya@example.com",
      account: null,
      api: {
        "POST /auth/reset-code": () => ({ status: 204 }),
        "POST /auth/reset-password": respondWithSession,
      },
    });
    await pressControl("Send code");

    fillFields({ Code: " 1234 5678", "New password": "long enough" });
    await pressControl("Save and sign in");

    expect(app.api.listRequests("POST /auth/reset-password")[0].body).toEqual({
      email: "maya@example.com",
      code: "12345678",
      newPassword: "long enough",
    });
    expect(screen).toHavePathname("/");
  });
});

describe("email verification", () => {
  async function openVerification(verifyHandler: () => object) {
    const app = await renderApp({
      url: "/settings/account",
      account: buildAccount({ isEmailVerified: false }),
      api: {
        "POST /auth/verification-code": () => ({ status: 204 }),
        "POST /auth/verify-email": verifyHandler,
      },
    });
    await pressControl(/Verify email/);
    return () => app.api.listRequests("POST /auth/verify-email").map(({ body }) => body.code);
  }

  async function enterCode(code: string) {
    fillFields({ Code: code });
    await flushUpdates();
  }

  it.each(["12345678", " 1234-5678 "])("submits the complete code %p and closes", async (code) => {
    const listSentCodes = await openVerification(() => ({ status: 204 }));

    await enterCode(code);

    expect(listSentCodes()).toEqual(["12345678"]);
    expect(screen).toHavePathname("/settings/account");
  });

  it("neither submits nor shows an error before the last digit", async () => {
    const listSentCodes = await openVerification(() => ({ status: 204 }));

    await enterCode("1234567");

    expect(listSentCodes()).toEqual([]);
    expect(screen.queryByText(/Enter the 8 digits/)).toBeNull();
  });

  it("submits a corrected code", async () => {
    const listSentCodes = await openVerification(respondWithError(403, "invalid_code"));
    await enterCode("12345678");

    await enterCode("1234567");
    await enterCode("12345679");

    expect(listSentCodes()).toEqual(["12345678", "12345679"]);
  });

  it("sends the same code again with Verify after a server error", async () => {
    const listSentCodes = await openVerification(respondWithError(503, "service_unavailable"));
    await enterCode("12345678");

    await pressControl("Verify");

    expect(listSentCodes()).toEqual(["12345678", "12345678"]);
  });

  it("says when the code is wrong", async () => {
    await openVerification(respondWithError(403, "invalid_code"));

    await enterCode("12345678");

    expect(screen.getByText(/That code is wrong or expired/)).toBeOnTheScreen();
  });
});
