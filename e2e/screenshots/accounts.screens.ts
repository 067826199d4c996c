import {
  addCompanion,
  callApi,
  captureScreen,
  createAccount,
  createEmailAddress,
  createTrip,
  expect,
  fillField,
  getSeededAccount,
  goOffline,
  inviteToTrip,
  openApp,
  pressButton,
  test,
  verifyEmail,
} from "../support";
import { overrideCapabilities } from "../support/capabilities";

const LONG_NAME = "Summer through Portugal, Spain and the south of France with the whole family";

function createAccountWithLongValues() {
  const email = `alexandria.montgomery.${createEmailAddress()}`;
  return createAccount({ email, displayName: "Alexandria Montgomery-Fitzgerald" });
}

test("signed out", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(403);
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();
  await captureScreen(page, "welcome", { narrow: true });

  await pressButton(page, "Continue with email");
  await captureScreen(page, "sign-up", { narrow: true });
  await page.getByRole("textbox", { name: "Email" }).fill("sam@example");
  await pressButton(page, "Create account");
  await captureScreen(page, "sign-up-errors");

  await pressButton(page, "Sign in");
  await page.getByRole("textbox", { name: "Email" }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await pressButton(page, "Sign in");
  await expect(page.getByText("Wrong email or password.")).toBeVisible();
  await captureScreen(page, "sign-in-refused", { narrow: true });

  await pressButton(page, "Forgot password?");
  await captureScreen(page, "forgot-password");
  await pressButton(page, "Send code");
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "reset-password", { narrow: true });
});

test("sign-in without a connection", async ({ page, account }) => {
  await page.route("**/auth/sign-in", (route) => route.abort("internetdisconnected"));
  await page.goto("/sign-in");
  await fillField(page, "Email", account.email);
  await fillField(page, "Password", account.password);
  await pressButton(page, "Sign in");
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await captureScreen(page, "sign-in-offline");
});

test("expired session", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(401);
  await openApp(page, account, "/settings");
  await callApi("POST /auth/sign-out", { account });
  await page.reload();
  await expect(page.getByText("You were signed out")).toBeVisible();
  await captureScreen(page, "sign-in-expired");
});

test("settings", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"), "/settings");
  await expect(page.getByText("Forwarding address")).toBeVisible();
  await captureScreen(page, "settings", { narrow: true });

  await pressButton(page, /^Appearance/);
  await captureScreen(page, "settings-appearance");
  await pressButton(page, "Back");
  await pressButton(page, "Delete account");
  await expect(page.getByText("Shared with Mia Tanaka")).toBeVisible();
  await captureScreen(page, "settings-delete-account", { narrow: true });
});

test("settings on the free tier, offline", async ({ page }) => {
  await openApp(page, await createAccountWithLongValues(), "/settings");
  await expect(page.getByText("None")).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("Offline").last()).toBeVisible();
  await captureScreen(page, "settings-free-offline", { narrow: true });
});

test("account", async ({ page, consoleGuard }) => {
  consoleGuard.allowStatus(403);
  const account = await createAccountWithLongValues();
  await openApp(page, account, "/settings/account");
  await expect(page.getByText("Verify email")).toBeVisible();
  await captureScreen(page, "settings-account", { narrow: true });

  await pressButton(page, "Change password");
  await captureScreen(page, "settings-password");
  await pressButton(page, "Cancel");
  await pressButton(page, "Change name");
  await captureScreen(page, "settings-name");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Verify email/);
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "verify-email", { narrow: true });
  await fillField(page, "Code", "00000000");
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await captureScreen(page, "verify-email-refused");
});

test("share trip", async ({ page, secondPage, account }) => {
  const trip = await createTrip(account);
  const companion = await addCompanion(account, trip);
  await inviteToTrip(account, trip, "jordan.lee@example.com");

  await openApp(page, account, `/sheets/share-trip?tripId=${trip.id}`);
  await expect(page.getByText("jordan.lee@example.com")).toBeVisible();
  await captureScreen(page, "share-trip-owner", { narrow: true });
  await goOffline(page);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "share-trip-offline");

  await openApp(secondPage, companion, `/sheets/share-trip?tripId=${trip.id}`);
  await expect(secondPage.getByText("Leave trip")).toBeVisible();
  await captureScreen(secondPage, "share-trip-companion");
  await callApi(`DELETE /trips/${trip.id}/members/${companion.id}`, { account });
  await expect(secondPage.getByText("This trip is no longer here").last()).toBeVisible();
  await captureScreen(secondPage, "share-trip-removed");
});

test("share trip with long values and no outbound mail", async ({ page }) => {
  const account = await createAccountWithLongValues();
  const trip = await createTrip(account, { name: LONG_NAME });
  await inviteToTrip(account, trip, "maximilian.featherstonehaugh@example.com");
  await overrideCapabilities(page, { outboundMail: false });

  await openApp(page, account, `/sheets/share-trip?tripId=${trip.id}`);
  await expect(page.getByText("Invite emails are unavailable")).toBeVisible();
  await captureScreen(page, "share-trip-long", { narrow: true });
});

test("invites", async ({ page, account }) => {
  const owner = await createAccount({ displayName: "Mia Tanaka" });
  await inviteToTrip(owner, await createTrip(owner), account.email);
  await inviteToTrip(owner, await createTrip(owner, { name: LONG_NAME }), account.email);

  await openApp(page, account);
  await expect(page.getByText("Verify your email")).toBeVisible();
  await captureScreen(page, "invites-unverified", { narrow: true });
  await verifyEmail(account);
  await expect(page.getByRole("button", { name: "Join Lisbon" })).toBeVisible();
  await captureScreen(page, "invites-open", { narrow: true });
});
