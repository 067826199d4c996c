import { screen } from "expo-router/testing-library";

import { buildHotel, buildTrip } from "@/test/factories";
import { fakeControls } from "@/test/fake-controls";
import { createFakeServices } from "@/test/fake-services";
import { pressControl } from "@/test/press-control";
import { renderApp } from "@/test/render-app";

const hotel = buildHotel({ latitude: 38.71, longitude: -9.13 });

async function renderThrowingScreen() {
  const Map = jest.fn(() => {
    throw new TypeError(`cannot draw ${hotel.title}`);
  });
  const { services } = await renderApp({
    url: `/plans/${hotel.id}`,
    records: { trips: [buildTrip()], plans: [hotel] },
    services: { controls: { ...fakeControls, Map } },
  });
  return { Map, reportError: services.crashReporter.reportError };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));

describe("a screen that throws", () => {
  it("shows the recovery view", async () => {
    await renderThrowingScreen();

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  it("reports the error type and stack without the message", async () => {
    const { reportError } = await renderThrowingScreen();

    const [[{ message, stack }]] = reportError.mock.calls;
    expect(message).toBe("TypeError");
    expect(stack).toContain("error-recovery.test.tsx");
    expect(stack).not.toContain(hotel.title);
  });

  it("renders again after Try again", async () => {
    const { Map } = await renderThrowingScreen();
    Map.mockImplementation(() => null);

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Plan options" })).toBeOnTheScreen();
  });

  it("returns to Trips after Go back", async () => {
    await renderThrowingScreen();

    await pressControl("Go back");

    expect(screen).toHavePathname("/");
  });
});

it("shows the recovery view when the database cannot be opened", async () => {
  const { openDatabase } = createFakeServices();
  // renderApp opens the database once itself, to store the session.
  const failingOpenDatabase = jest
    .fn(() => Promise.reject(new Error("disk full")))
    .mockImplementationOnce(openDatabase);

  await renderApp({ services: { openDatabase: failingOpenDatabase } });

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
