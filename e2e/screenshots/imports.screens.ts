import {
  addCompanion,
  buildHotelEmail,
  buildHotelText,
  captureScreen,
  createTrip,
  expect,
  forwardEmail,
  getSeededAccount,
  openApp,
  sendEmail,
  test,
} from "../support";

test("the import inbox and its entries", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"), "/imports");
  await expect(page.getByText("Sunset sail")).toBeVisible();
  await captureScreen(page, "imports", { narrow: true });

  await page.getByRole("button", { name: /Your CP ticket/ }).click();
  await expect(page.getByText("Original text")).toBeVisible();
  await captureScreen(page, "import-partial", { narrow: true });
  await page.getByRole("button", { name: /^Rossio to Sintra/ }).click();
  await expect(page.getByRole("button", { name: "Looks right" })).toBeVisible();
  await captureScreen(page, "import-check-details", { narrow: true });

  await page.goto("/imports");
  await page.getByRole("button", { name: /Sunset sail/ }).click();
  await expect(page.getByText(/marina in Belém/)).toBeVisible();
  await captureScreen(page, "import-failed");
  await page.getByRole("button", { name: "Add manually" }).click();
  await expect(page.getByText("Add to which trip?")).toBeVisible();
  await captureScreen(page, "import-add-manually");
});

test("the empty inbox and the paste sheet", async ({ page, account }) => {
  await openApp(page, account, "/imports");
  await expect(page.getByText("No imports yet")).toBeVisible();
  await captureScreen(page, "imports-empty", { narrow: true });

  await page.getByRole("button", { name: "Paste a confirmation" }).click();
  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Paste the text of your confirmation.")).toBeVisible();
  await captureScreen(page, "import-paste-error", { narrow: true });
  await page.getByLabel("Confirmation text", { exact: true }).fill(buildHotelText());
  await captureScreen(page, "import-paste");

  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Original text")).toBeVisible();
  await captureScreen(page, "import-added");
});

test("a long subject, and text that cannot be loaded", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowMessage(/ERR_FAILED/);
  const subject = "Re: Everything you need to know before your sunset sail along the Tagus estuary";
  await sendEmail({ from: account.email, to: account.forwardingAddress, subject, text: "Hello" });
  await page.route("**/imports/*/text", (route) => route.abort());
  await openApp(page, account, "/imports");

  await page.getByRole("button", { name: /Not added/ }).click();
  await expect(page.getByText("Couldn’t load the text")).toBeVisible();
  await captureScreen(page, "import-text-error", { narrow: true });
});

test("an import that was deleted", async ({ page, account }) => {
  await openApp(page, account, "/imports/deleted");
  await expect(page.getByText("This email was deleted")).toBeVisible();
  await captureScreen(page, "import-deleted");
});

test("the forwarding settings", async ({ page }) => {
  await openApp(page, await getSeededAccount("pro"), "/settings/forwarding");
  await expect(page.getByRole("button", { name: "Replace address" })).toBeVisible();
  await captureScreen(page, "forwarding-address", { narrow: true });

  await page.getByRole("link", { name: /^Send it from/ }).click();
  await expect(page.getByText("sam.okafor@mail.example")).toBeVisible();
  await captureScreen(page, "allowed-senders", { narrow: true });
});

test("the notices of imports", async ({ page, account }) => {
  const companion = await addCompanion(account, await createTrip(account, { name: "Portugal" }));
  const to = companion.forwardingAddress;
  await forwardEmail(companion, buildHotelEmail());
  await sendEmail({ from: companion.email, to, subject: "Sunset sail", text: "See you there." });
  await sendEmail({ from: "mia@work.example", to, text: "An unlisted sender." });
  await sendEmail({ from: companion.email, to, envelope: { from: "relay@other.example", to } });
  await sendEmail({
    from: "forwarding-noreply@google.com",
    to,
    subject: "Gmail Forwarding Confirmation - Receive Mail from mia.tanaka@gmail.com",
    text: "https://mail-settings.google.com/mail/vf-example",
  });

  await openApp(page, companion, "/alerts");
  await expect(page.getByRole("button", { name: "Move to Portugal" })).toBeVisible();
  await captureScreen(page, "import-notices", { narrow: true, height: 1000 });
});
