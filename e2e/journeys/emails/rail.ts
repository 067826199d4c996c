import { formatDay, type ProviderEmail } from "./message";

const DAY_PATTERN = "dddd, D MMMM YYYY";

export const LONDON_TO_PARIS_EMAIL: ProviderEmail = {
  from: "Eurostar <tickets@eurostar.example>",
  subject: "Your Eurostar booking is confirmed",
  ageHours: 50,
  text: `Booking reference: QXW7LM

${formatDay(40, DAY_PATTERN)}
Departs 09:31 London St Pancras International
Arrives 12:48 Paris Gare du Nord
Train 9014, Coach 7, Seats 41 and 42
Passengers: 2 adults

Total paid: £156.00`,
};

export const PARIS_TO_ZURICH_EMAIL: ProviderEmail = {
  from: "SNCF Connect <billets@sncf-connect.example>",
  subject: "Your trip from Paris to Zurich",
  ageHours: 49,
  text: `Booking reference: RB4TZU

${formatDay(42, DAY_PATTERN)}
Departure 10:22 Paris Gare de Lyon
Arrival 14:26 Zürich HB
TGV Lyria 9211, Coach 12, Seat 63

Total paid: 138,00 €`,
};

export const ZURICH_HOTEL_EMAIL: ProviderEmail = {
  from: "Booking.com <noreply@booking.example>",
  subject: "Your booking is confirmed at Hotel Limmatblick",
  ageHours: 48,
  text: `Confirmation number: 4821.337.902

Hotel Limmatblick
Limmatquai 136, 8001 Zürich, Switzerland

Check-in ${formatDay(42, DAY_PATTERN)} (from 14:00)
Check-out ${formatDay(44, DAY_PATTERN)} (until 11:00)
Your reservation: 2 nights, Double Room
Total price CHF 438.00
This booking is non-refundable.`,
};

export const ZURICH_TO_MILAN_EMAIL: ProviderEmail = {
  from: "SBB CFF FFS <tickets@sbb.example>",
  subject: "Your SBB ticket: Zürich HB - Milano Centrale",
  ageHours: 47,
  text: `Order number: 771204583

Travel date: ${formatDay(44, "DD.MM.YYYY")}
Departure 09:33 Zürich HB
Arrival 12:50 Milano Centrale
EC 315, Coach 4, Seat 25

Total CHF 98.00`,
};
