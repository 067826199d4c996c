import { readdirSync } from "node:fs";
import { screen } from "expo-router/testing-library";

import { NativeDateTimePicker } from "@/libs/native/date-time-picker";
import { NativeMap } from "@/libs/native/map";
import { NativeMenu } from "@/libs/native/menu";
import { NativePdfViewer } from "@/libs/native/pdf-viewer";
import { NativeSwitch } from "@/libs/native/switch";
import { NativeTabNavigator } from "@/libs/native/tab-navigator";
import { buildAccount, buildAttachment, buildHotel, buildTrip, TRIP_ID } from "@/test/factories";
import { buildFlightStatus, FLIGHT, TWO_HOURS_BEFORE } from "@/test/flight-factories";
import { buildPriceAlert, buildPriceWatch, WATCHED_FLIGHT } from "@/test/price-factories";
import { renderApp } from "@/test/render-app";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("react-native-pdf-renderer", () => ({ __esModule: true, default: () => null }));

const controls = {
  DateTimePicker: NativeDateTimePicker,
  Map: NativeMap,
  Menu: NativeMenu,
  PdfViewer: NativePdfViewer,
  Switch: NativeSwitch,
  TabNavigator: NativeTabNavigator,
};

const hotel = buildHotel({ latitude: 38.71, longitude: -9.13 });
const attachment = buildAttachment({ planId: hotel.id });
const records = {
  trips: [buildTrip()],
  plans: [FLIGHT, WATCHED_FLIGHT, hotel],
  attachments: [attachment],
  flightStatuses: [buildFlightStatus()],
  priceWatches: [buildPriceWatch()],
  priceAlerts: [buildPriceAlert()],
};
const PARAMS = {
  tripId: TRIP_ID,
  planId: hotel.id,
  attachmentId: attachment.id,
  alertId: "alert-1",
  emailId: "email-1",
  email: "maya@example.com",
};

/** Returns the path of each route file in `group`, with its parameters filled in. */
function listPaths(group) {
  return readdirSync(`app/${group}`, { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/")
    .map((path) => path.replace(/\[(\w+)\]/, (_, name) => PARAMS[name]));
}

async function renderRoute(path, account) {
  jest.setSystemTime(TWO_HOURS_BEFORE);
  // Sheets and signed-out screens take their parameters from the query.
  const hasQuery = path.startsWith("/sheets/") || account === null;
  const url = hasQuery ? `${path}?${new URLSearchParams(PARAMS)}` : path;
  return renderApp({ url, account, records, services: { controls } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockClear();
  jest.spyOn(console, "warn").mockClear();
});

describe("a cold start from a link, with the phone's controls", () => {
  it.each([
    ...listPaths("(app)").map((path) => [path, buildAccount({ tier: "pro" })]),
    ...listPaths("(auth)").map((path) => [path, null]),
    [`/plans/${FLIGHT.id}`, buildAccount()],
  ])("renders %s without an error or a warning", async (path, account) => {
    const { services } = await renderRoute(path, account);

    expect(screen).toHavePathname(path);
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
  });
});
