import { act, fireEvent, screen } from "expo-router/testing-library";

import { showUndoToast } from "@/libs/toast";
import { flushUpdates, renderApp } from "@/test/render-app";

describe("the app shell", () => {
  it("redirects a signed-out user to Welcome", async () => {
    await renderApp({ url: "/settings", account: null });

    expect(screen).toHavePathname("/welcome");
  });

  it("redirects a signed-in user from Welcome to Trips", async () => {
    await renderApp({ url: "/welcome" });

    expect(screen).toHavePathname("/");
  });

  it("goes back to Trips from a link that left no history", async () => {
    await renderApp({ url: "/unknown/link" });

    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    await flushUpdates();

    expect(screen).toHavePathname("/");
  });

  it("calls onUndo when the user presses Undo in a toast", async () => {
    const onUndo = jest.fn();
    await renderApp();
    act(() => showUndoToast("Plan deleted", onUndo));

    fireEvent.press(screen.getByRole("button", { name: "Undo" }));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});
