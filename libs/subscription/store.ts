import { Platform } from "react-native";

import { openLink } from "@/libs/open-link";

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  android: "https://play.google.com/store/account/subscriptions",
  default: "https://apps.apple.com/account/subscriptions",
});

export function openStoreSubscriptions(): void {
  openLink(STORE_SUBSCRIPTIONS_URL);
}
