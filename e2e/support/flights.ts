import type { Page } from "@playwright/test";
import moment from "moment-timezone";

import type { PlanRecord } from "@/libs/api/generated";

import type { TestAccount } from "./accounts";
import { callApi } from "./api";
import { createPlan, createTrip } from "./records";

const AIRPORTS = {
  BOS: { city: "Boston", timezone: "America/New_York" },
  ORD: { city: "Chicago", timezone: "America/Chicago" },
  DEN: { city: "Denver", timezone: "America/Denver" },
  LIS: { city: "Lisbon", timezone: "Europe/Lisbon" },
};

type AirportCode = keyof typeof AIRPORTS;

interface FlightOptions {
  /** The minutes from now to the departure. */
  departsIn?: number;
  durationMinutes?: number;
  from?: AirportCode;
  to?: AirportCode;
  trip?: { id: string; startDate: string };
  fields?: Partial<PlanRecord>;
}

interface MessageOptions {
  delayMinutes?: number;
  dep?: object;
  arr?: object;
}

/** The hidden Trips tab describes the same flight as the screen on top of it. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** The number is random, because the fake feed is shared by all tests of a run. */
export async function createFlight(account: TestAccount, options: FlightOptions = {}) {
  const { departsIn = 120, durationMinutes = 170, from = "BOS", to = "ORD" } = options;
  const departure = moment.tz(AIRPORTS[from].timezone).add(departsIn, "minutes").startOf("minute");
  const arrival = departure.clone().add(durationMinutes, "minutes").tz(AIRPORTS[to].timezone);
  const date = departure.format("YYYY-MM-DD");
  const trip =
    options.trip ??
    (await createTrip(account, { name: AIRPORTS[to].city, startDate: date, endDate: null }));
  const plan = await createPlan(account, trip, {
    type: "flight",
    title: `${AIRPORTS[from].city} to ${AIRPORTS[to].city}`,
    carrierCode: "DL",
    flightNumber: String(1000 + Math.floor(Math.random() * 9000)),
    depAirport: from,
    arrAirport: to,
    date,
    startTime: departure.format("HH:mm"),
    timezone: AIRPORTS[from].timezone,
    endDate: arrival.format("YYYY-MM-DD"),
    endTime: arrival.format("HH:mm"),
    endTimezone: AIRPORTS[to].timezone,
    ...options.fields,
  });
  const designator = `${plan.carrierCode}${plan.flightNumber}`;

  function sendMessage(status: string, { delayMinutes = 0, dep, arr }: MessageOptions = {}) {
    const buildEnd = (iata: string, time: moment.Moment) => ({
      iata,
      sched: time.format(),
      est: time.clone().add(delayMinutes, "minutes").format(),
    });
    return callApi("POST /dev/flights/messages", {
      body: {
        flight: designator,
        date,
        dep: { ...buildEnd(from, departure), ...dep },
        arr: { ...buildEnd(to, arrival), ...arr },
        status,
      },
    });
  }

  return { trip, designator, planId: plan.id, url: `/plans/${plan.id}`, arrival, sendMessage };
}
