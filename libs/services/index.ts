import type { Billing } from "./billing";
import type { Brightness } from "./brightness";
import type { Controls } from "./controls";
import type { CrashReporter } from "./crash-reporter";
import type { OpenDatabase } from "./database";
import type { Dialogs } from "./dialogs";
import type { FilePicker } from "./file-picker";
import type { FileStore } from "./file-store";
import type { Identity } from "./identity";
import type { LiveActivity } from "./live-activity";
import type { Notifications } from "./notifications";
import type { SecureStore } from "./secure-store";
import type { SystemAppearance } from "./system-appearance";

/** Everything that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  brightness: Brightness;
  controls: Controls;
  crashReporter: CrashReporter;
  dialogs: Dialogs;
  filePicker: FilePicker;
  fileStore: FileStore;
  identity: Identity;
  legalUrls: { terms?: string; privacy?: string };
  liveActivity: LiveActivity;
  notifications: Notifications;
  openDatabase: OpenDatabase;
  secureStore: SecureStore;
  systemAppearance: SystemAppearance;
}
