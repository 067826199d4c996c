import { brightness } from "./brightness";
import { openDatabase } from "./database";
import { NativeDateTimePicker } from "./date-time-picker";
import { dialogs } from "./dialogs";
import { filePicker } from "./file-picker";
import { fileStore } from "./file-store";
import { liveActivity } from "./live-activity";
import { NativeMap } from "./map";
import { NativeMenu } from "./menu";
import { notifications } from "./notifications";
import { NativePdfViewer } from "./pdf-viewer";
import { secureStore } from "./secure-store";
import { NativeSwitch } from "./switch";
import { systemAppearance } from "./system-appearance";
import { NativeTabNavigator } from "./tab-navigator";

/** The services that are the same in production and development builds on a phone. */
export const nativeServices = {
  brightness,
  controls: {
    DateTimePicker: NativeDateTimePicker,
    Map: NativeMap,
    Menu: NativeMenu,
    PdfViewer: NativePdfViewer,
    Switch: NativeSwitch,
    TabNavigator: NativeTabNavigator,
  },
  dialogs,
  filePicker,
  fileStore,
  liveActivity,
  notifications,
  openDatabase,
  secureStore,
  systemAppearance,
};
