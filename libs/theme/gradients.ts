export type Gradient = readonly [string, string, ...string[]];

/** White text keeps a contrast of 4.5:1 on every stop. */
export const GRADIENTS = {
  blue: ["#0A3A8C", "#0062CC", "#0B7BB3"],
  green: ["#0D4F27", "#1F7A36", "#21853F"],
  orange: ["#8F2D0C", "#B4440F", "#C2550F"],
  purple: ["#4A1D96", "#6F32BD", "#8E49D6"],
  teal: ["#07454F", "#0B6B78", "#0E8080"],
  pink: ["#7A1541", "#B01F56", "#CC3366"],
} as const satisfies Record<string, Gradient>;

// Green is reserved for savings.
const TRIP_GRADIENTS = [
  GRADIENTS.blue,
  GRADIENTS.orange,
  GRADIENTS.purple,
  GRADIENTS.teal,
  GRADIENTS.pink,
];

/** Returns the same gradient for `tripId` on every device. */
export function getTripGradient(tripId: string): Gradient {
  const checksum = [...tripId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TRIP_GRADIENTS[checksum % TRIP_GRADIENTS.length] ?? GRADIENTS.blue;
}
