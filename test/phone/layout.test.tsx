import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Toaster } from "sonner-native";

import { NativeTabNavigator } from "@/libs/native/tab-navigator";
import { SPACING } from "@/libs/theme";
import { buildTrip } from "@/test/factories";
import { fakeControls } from "@/test/fake-controls";
import { flushUpdates, renderApp } from "@/test/render-app";

const BOTTOM_INSET = 34;

jest.mock("react-native-safe-area-context", () => {
  const { createContext, use } = require("react");
  const SafeAreaInsetsContext = createContext({ top: 59, right: 0, bottom: 34, left: 0 });
  return {
    ...jest.requireActual("react-native-safe-area-context"),
    SafeAreaInsetsContext,
    SafeAreaProvider: ({ children }) => children,
    useSafeAreaInsets: () => use(SafeAreaInsetsContext),
  };
});

it("applies the bottom inset once to a floating button in a tab", async () => {
  await renderApp({
    records: { trips: [buildTrip()] },
    services: { controls: { ...fakeControls, TabNavigator: NativeTabNavigator } },
  });

  // Android's tab bar covers the inset; that of iOS overlays the screen and is part of the inset.
  const expectedInset = Platform.select({ ios: BOTTOM_INSET, android: 0 });
  expect(screen.getByRole("button", { name: "New trip" })).toHaveStyle({
    bottom: expectedInset + SPACING.lg,
  });
});

it("shows toasts above the open keyboard", async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  await renderApp();

  expect(screen.UNSAFE_getByType(Toaster).props.offset).toBeGreaterThan(300);
});

it("keeps a changed form open when the system goes back and the user declines", async () => {
  await renderApp({ url: "/sheets/trip", services: { dialogs: { confirm: async () => false } } });
  fireEvent.changeText(screen.getByLabelText("Name"), "Lisbon");

  act(() => router.back());
  await flushUpdates();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lisbon");
});
