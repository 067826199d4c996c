import { filePicker as expoFilePicker } from "@/libs/native/file-picker";
import type { FilePicker } from "@/libs/services/file-picker";

/** Opens the browser's file chooser, unless `localStorage.filePermission` is "denied". */
export const filePicker: FilePicker = {
  pickFile: async (source) =>
    localStorage.getItem("filePermission") === "denied"
      ? { status: "denied" }
      : expoFilePicker.pickFile(source),
};
