import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ServicesContext } from "@/hooks/use-services";
import { createFakeServices } from "@/test/fake-services";

import { ErrorRecovery } from "../error-recovery";

async function renderRecovery(retry = jest.fn()) {
  const services = createFakeServices();
  render(
    <ServicesContext value={services}>
      <ErrorRecovery error={new RangeError("sam@example.com")} retry={retry} />
    </ServicesContext>,
  );
  await act(async () => {});
  return services;
}

describe("ErrorRecovery", () => {
  it("reports the error without its message", async () => {
    const { crashReporter } = await renderRecovery();

    expect(crashReporter.reportError.mock.calls[0][0].message).toBe("RangeError");
  });

  it("retries when the user presses Try again", async () => {
    const retry = jest.fn();
    await renderRecovery(retry);

    fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(retry).toHaveBeenCalledTimes(1);
  });
});
