import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { Platform } from "react-native";

import type { Brightness } from "@/libs/services/brightness";

export const brightness: Brightness = {
  async maximizeBrightness() {
    const previousBrightness = await getBrightnessAsync();
    await setBrightnessAsync(1);
    return Platform.OS === "android"
      ? restoreSystemBrightnessAsync
      : () => setBrightnessAsync(previousBrightness);
  },
};
