import { callApi, createTrip, expect, goOffline, goOnline, openApp, test } from "./support";

test("a cold start offline stays signed in, and pulls on reconnect", async ({ page, account }) => {
  await openApp(page, account);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  const trip = await createTrip(account);

  const pull = page.waitForResponse("**/sync/pull");
  await goOnline(page);

  expect((await (await pull).json()).trips).toMatchObject([{ id: trip.id }]);
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});

test("a change on the server makes the open app pull it", async ({ page, account }) => {
  await openApp(page, account);
  const pulledTripIds: string[] = [];
  page.on("response", async (response) => {
    if (!response.url().endsWith("/sync/pull")) return;
    pulledTripIds.push(...(await response.json()).trips.map(({ id }) => id));
  });
  await page.waitForLoadState("networkidle");

  const trip = await createTrip(account);

  await expect.poll(() => pulledTripIds).toContain(trip.id);
});

test("a revoked session returns to sign-in", async ({ page, account, consoleGuard }) => {
  consoleGuard.allowStatus(401);
  await openApp(page, account);

  await callApi("POST /auth/sign-out", { account });
  await page.reload();

  await expect(page).toHaveURL(/sign-in/);
});
