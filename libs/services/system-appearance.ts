import type { AppearancePreference } from "@/libs/theme";

export interface SystemAppearance {
  /** Applies `preference` to the views that the system draws: keyboard, menus, dialogs and pickers. */
  applyPreference(preference: AppearancePreference): void;
}
