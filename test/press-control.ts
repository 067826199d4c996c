import { fireEvent, screen } from "expo-router/testing-library";

import { flushUpdates } from "./render-app";

/** Presses the control with this accessible `name` and waits for what it starts. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
