/** The attachment fields that identify and describe a stored file. */
interface StoredFile {
  id: string;
  fileName: string;
  mimeType: string;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Offline attachment contents, keyed by attachment id because `fileName` is untrusted and not unique. */
export interface FileStore {
  /** Copies a picked file from its temporary `sourceUri` into the store. */
  importFile(id: string, sourceUri: string): Promise<void>;
  /** Stores the response body atomically: a failed download leaves no entry. */
  downloadFile(id: string, request: DownloadRequest): Promise<void>;
  hasFile(id: string): Promise<boolean>;
  listFileIds(): Promise<string[]>;
  /** Returns a URI for an image or PDF view, or null when `id` is not stored. */
  getFileUri(id: string): Promise<string | null>;
  removeFile(id: string): Promise<void>;
  removeAllFiles(): Promise<void>;
  appendToFormData(formData: FormData, fieldName: string, file: StoredFile): Promise<void>;
  /** Opens the system share sheet with a stored file. */
  shareFile(file: StoredFile): Promise<void>;
  /** Opens the system share sheet with `text` as a file. */
  shareTextFile(file: TextFile): Promise<void>;
}
