import { captureScreen, expect, openApp, test } from "../support";

for (const [name, url] of [
  ["trips", "/"],
  ["timeline", "/trips/unsynced"],
  ["plan", "/plans/unsynced"],
  ["documents", "/trips/unsynced/documents"],
  ["alerts", "/alerts"],
  ["claim", "/claims/unsynced"],
  ["import", "/imports/unsynced"],
  ["credits", "/credits"],
]) {
  test(`${name} during the first sync`, async ({ page, account, consoleGuard }) => {
    consoleGuard.allowStatus(503);
    let releaseResponse = () => {};
    const responseReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
    await page.route("**/sync/pull", async (route) => {
      await responseReleased;
      await route.fulfill({ status: 503, json: {} });
    });
    await openApp(page, account, url);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    releaseResponse();
    await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
