import { openDatabase } from "@/libs/native/database";

import { DateTimePicker } from "./date-time-picker";
import { dialogs } from "./dialogs";
import { filePicker } from "./file-picker";
import { fileStore } from "./file-store";
import { applyPresetFontScale } from "./font-scale";
import { registerSystemFont } from "./fonts";
import { liveActivity } from "./live-activity";
import { MapView } from "./map";
import { Menu } from "./menu";
import { notifications } from "./notifications";
import { PdfViewer } from "./pdf-viewer";
import { registerScrollLock } from "./scroll-lock";
import { secureStore } from "./secure-store";
import { Switch } from "./switch";
import { systemAppearance } from "./system-appearance";
import { TabNavigator } from "./tab-navigator";

registerScrollLock();
registerSystemFont();
applyPresetFontScale();

/** The browser preview's replacements for `nativeServices`. */
export const browserServices = {
  brightness: { maximizeBrightness: async () => async () => {} },
  controls: { DateTimePicker, Map: MapView, Menu, PdfViewer, Switch, TabNavigator },
  dialogs,
  filePicker,
  fileStore,
  liveActivity,
  notifications,
  openDatabase,
  secureStore,
  systemAppearance,
};
