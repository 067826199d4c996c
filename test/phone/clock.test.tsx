import { getCalendars } from "expo-localization";
import { screen } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";

import { formatPickerDate, parsePickerValue } from "@/libs/native/picker-date";
import { buildTrip, TRIP_ID } from "@/test/factories";
import { renderApp } from "@/test/render-app";
import { returnToForeground } from "@/test/return-to-foreground";

/** Changes the system's zone only. As in Hermes, the local getters of Date keep the previous one. */
function setDeviceTimezone(timeZone) {
  getCalendars.mockReturnValue([{ uses24hourClock: false, timeZone }]);
}

async function renderTimelineAt(instant) {
  jest.setSystemTime(new Date(instant));
  AppState.addEventListener.mockClear();
  await renderApp({ url: `/trips/${TRIP_ID}`, records: { trips: [buildTrip()] } });
}

beforeEach(() => {
  jest.useFakeTimers();
  setDeviceTimezone("America/New_York");
});

describe("on return from the background, the timeline selects the new day", () => {
  it("after midnight", async () => {
    await renderTimelineAt("2027-05-05T22:00:00-04:00");

    jest.setSystemTime(new Date("2027-05-06T07:00:00-04:00"));
    await returnToForeground();

    expect(screen.getByRole("radio", { name: "Thursday, May 6, today" })).toBeChecked();
  });

  it("after a change of time zone", async () => {
    await renderTimelineAt("2027-05-05T12:00:00-04:00");

    setDeviceTimezone("Asia/Tokyo");
    await returnToForeground();

    expect(screen.getByRole("radio", { name: "Thursday, May 6, today" })).toBeChecked();
  });
});

describe("after a change of time zone, a picker", () => {
  beforeEach(() => setDeviceTimezone("Pacific/Kiritimati"));

  it("opens at the field's time on the system clock", () => {
    expect(parsePickerValue("time", "18:30")).toEqual(new Date("2024-01-15T18:30:00+14:00"));
  });

  it("returns the picked time on the system clock", () => {
    expect(formatPickerDate("time", new Date("2024-01-15T18:30:00+14:00"))).toBe("18:30");
  });

  it("returns the picked day", () => {
    const pickedDate = Platform.select({
      ios: new Date("2027-05-13T12:00:00+14:00"),
      android: new Date(2027, 4, 13, 12),
    });

    expect(formatPickerDate("date", pickedDate)).toBe("2027-05-13");
  });
});
