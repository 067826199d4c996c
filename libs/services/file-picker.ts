export type FileSource = "document" | "photoLibrary" | "camera";

export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export type PickResult =
  { status: "picked"; file: PickedFile } | { status: "cancelled" } | { status: "denied" };

export interface FilePicker {
  /** Lets the user choose one file or photo. */
  pickFile(source: FileSource): Promise<PickResult>;
}
