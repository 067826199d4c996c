import { formatDay, type ProviderEmail } from "./message";

const AIRLINE = "United Airlines <receipts@united.example>";
const HOTEL = "Marriott <reservations@marriott.example>";

function listFlights(dayOffset: number): string {
  return `Flight 1 of 2: UA 1842, Economy
${formatDay(dayOffset)}
Departs 7:30 AM Newark (EWR)
Arrives 9:10 AM Chicago (ORD)
Seat 9C

Flight 2 of 2: UA 2217, Economy
${formatDay(dayOffset + 2)}
Departs 5:45 PM Chicago (ORD)
Arrives 9:02 PM Newark (EWR)
Seat 11D`;
}

function describeStay(dayOffset: number): string {
  return `Confirmation number: 90417726

Chicago Marriott Downtown
540 North Michigan Avenue, Chicago, IL 60611

Check-in: ${formatDay(dayOffset)} 4:00 PM
Check-out: ${formatDay(dayOffset + 2)} 12:00 PM
Room type: 1 King Bed
Total for stay: USD 598.40`;
}

export const FLIGHT_EMAIL: ProviderEmail = {
  from: AIRLINE,
  subject: "eTicket itinerary and receipt for confirmation PL9X4D",
  ageHours: 96,
  text: `Confirmation number: PL9X4D\n\n${listFlights(10)}\n\nTotal: USD 412.60`,
};

export const HOTEL_EMAIL: ProviderEmail = {
  from: HOTEL,
  subject: "Reservation confirmation for Chicago Marriott Downtown",
  ageHours: 95,
  text: describeStay(10),
};

export const FLIGHT_CHANGE_EMAIL: ProviderEmail = {
  from: AIRLINE,
  subject: "Your flight change is confirmed",
  ageHours: 48,
  text: `Your trip has been changed. Here is your new itinerary.
Confirmation number: PL9X4D

${listFlights(17)}

Fare difference: USD 64.00
Total charged today: USD 64.00`,
};

export const HOTEL_CHANGE_EMAIL: ProviderEmail = {
  from: HOTEL,
  subject: "Your reservation has been modified",
  ageHours: 47,
  text: describeStay(17),
};

export const FLIGHT_CANCELLATION_EMAIL: ProviderEmail = {
  from: AIRLINE,
  subject: "Your reservation PL9X4D has been canceled",
  ageHours: 2,
  text: `We canceled your trip to Chicago as you requested.
Confirmation number: PL9X4D

A future flight credit of USD 476.60 is in your account.`,
};

export const HOTEL_CANCELLATION_EMAIL: ProviderEmail = {
  from: HOTEL,
  subject: "Reservation cancellation for Chicago Marriott Downtown",
  ageHours: 1,
  text: `Your reservation has been cancelled. You will not be charged.
Confirmation number: 90417726
Cancellation number: 55120983`,
};
