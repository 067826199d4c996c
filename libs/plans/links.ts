import { Linking, Platform } from "react-native";

import { showErrorToast } from "@/libs/toast";

const MAP_SEARCH_URL = Platform.select({
  ios: "https://maps.apple.com/?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

/** `query` is an address or "latitude,longitude". */
export function openInMaps(query: string): void {
  Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(query)).catch(() =>
    showErrorToast("Couldn’t open Maps."),
  );
}

/** Returns the first number in `text` as digits, without a trunk prefix "(0)" or an extension. */
export function getDialableNumber(text: string): string | undefined {
  const number = /\+?\(?\d[\d\s().\-–]*\d/.exec(text.replace(/(\+\d+\s*)\(0\)/, "$1"));
  // A number that continues in letters, such as 1-800-FLOWERS, would be dialed incomplete.
  if (!number || /^-[a-z]/i.test(number.input.slice(number.index + number[0].length))) {
    return undefined;
  }
  return number[0].replace(/[^\d+]/g, "");
}

export function callNumber(dialableNumber: string): void {
  Linking.openURL(`tel:${dialableNumber}`).catch(() =>
    showErrorToast("This device can’t make calls."),
  );
}
