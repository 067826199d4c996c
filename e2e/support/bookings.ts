import moment from "moment-timezone";

import { getDay } from "./dates";

const formatDay = (dayOffset: number) => moment(getDay(dayOffset)).format("dddd, MMMM D, YYYY");

/** The text of a confirmation for a stay in Lisbon on the default dates of `createTrip`. */
export function buildHotelText(): string {
  return [
    "Your reservation is confirmed.",
    "",
    "Hotel: Casa do Miradouro",
    "Address: Rua das Flores 12, 1200-195 Lisbon, Portugal",
    "Confirmation number: 88213467",
    `Check-in: ${formatDay(30)}, from 3:00 PM`,
    `Check-out: ${formatDay(34)}, until 11:00 AM`,
    "Room type: Double, river view",
    "Total price: EUR 612.00",
  ].join("\r\n");
}

export function buildHotelEmail(): string {
  return [
    "From: Casa do Miradouro <stay@miradouro.example>",
    "Subject: Your reservation at Casa do Miradouro",
    `Date: ${new Date().toUTCString()}`,
    "",
    buildHotelText(),
  ].join("\r\n");
}
