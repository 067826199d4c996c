import { Appearance } from "react-native";

import type { SystemAppearance } from "@/libs/services/system-appearance";

export const systemAppearance: SystemAppearance = {
  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
};
