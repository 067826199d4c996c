import { formatDay, type ProviderEmail } from "./message";

export const FLIGHT_EMAIL: ProviderEmail = {
  from: "Delta Air Lines <receipts@delta.example>",
  subject: "Your flight receipt",
  ageHours: 72,
  text: `You're all set, Dana.
Confirmation number: HK7P2Q

${formatDay(20)}
Delta 318 - Main Cabin
Depart: Boston (BOS) 7:00 AM
Arrive: Seattle (SEA) 10:25 AM

${formatDay(20)}
Delta 419 - Main Cabin
Depart: Seattle (SEA) 11:50 AM
Arrive: Honolulu (HNL) 4:10 PM

${formatDay(25)}
Delta 650 - Main Cabin
Depart: Honolulu (HNL) 4:35 PM
Arrive: Boston (BOS) 7:05 AM, ${formatDay(26)}

Passengers: 2 adults, 2 children
Base fare: USD 2,860.00
Taxes and fees: USD 340.00
Total charged: USD 3,200.00`,
};

export const HOTEL_EMAIL: ProviderEmail = {
  from: "Hilton <reservations@hilton.example>",
  subject: "Your reservation at Hilton Hawaiian Village is confirmed",
  ageHours: 70,
  text: `We look forward to your stay.
Confirmation number: 3318840271

Hilton Hawaiian Village
2005 Kalia Road, Honolulu, HI 96815
Phone: +1 808 555 0142

Check-in: ${formatDay(20)} 4:00 PM
Check-out: ${formatDay(25)} 11:00 AM
Room: 2 Queen Beds, Ocean View
Guests: 2 adults, 2 children
Total for stay: USD 2,145.60

Free cancellation until 11:59 PM on ${formatDay(17, "MMMM D, YYYY")}.`,
};

export const CAR_EMAIL: ProviderEmail = {
  from: "Hertz <reservations@hertz.example>",
  subject: "Your Hertz reservation K4471029385",
  ageHours: 69,
  text: `Thanks for booking with Hertz.
Confirmation number: K4471029385

Pick-up: ${formatDay(20)} at 5:00 PM
Honolulu Airport (HNL)

Return: ${formatDay(25)} at 2:00 PM
Honolulu Airport (HNL)

Vehicle: Minivan (Chrysler Pacifica or similar)
Estimated total: USD 486.20, due at the counter`,
};
