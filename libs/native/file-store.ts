import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileStore } from "@/libs/services/file-store";

const storeDirectory = new Directory(Paths.document, "attachments");
const temporaryDirectory = new Directory(Paths.cache, "attachments");

function getStoredFile(id: string): File {
  return new File(storeDirectory, encodeURIComponent(id));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns a path in a new directory, so that equal values of `fileName` cannot collide. */
function createTemporaryFile(fileName: string): File {
  const directory = new Directory(temporaryDirectory, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(/^\.|[/\\:*?"<>|#%]/g, "_"));
}

/** Writes to a temporary file and then renames it, so the store never holds partial contents. */
async function storeAtomically(id: string, writeFile: (file: File) => Promise<unknown>) {
  const file = createTemporaryFile("content");
  const directory = file.parentDirectory;
  try {
    await writeFile(file);
    storeDirectory.create({ idempotent: true });
    await file.move(getStoredFile(id), { overwrite: true });
  } finally {
    deleteIfExists(directory);
  }
}

export const fileStore: FileStore = {
  importFile: (id, sourceUri) => storeAtomically(id, (file) => new File(sourceUri).copy(file)),

  downloadFile: (id, { url, headers }) =>
    storeAtomically(id, (file) => File.downloadFileAsync(url, file, { headers })),

  hasFile: async (id) => getStoredFile(id).exists,

  listFileIds: async () =>
    storeDirectory.exists ? storeDirectory.list().map(({ name }) => decodeURIComponent(name)) : [],

  async getFileUri(id) {
    const file = getStoredFile(id);
    return file.exists ? file.uri : null;
  },

  removeFile: async (id) => deleteIfExists(getStoredFile(id)),

  async removeAllFiles() {
    deleteIfExists(storeDirectory);
    deleteIfExists(temporaryDirectory);
  },

  async appendToFormData(formData, fieldName, { id, fileName, mimeType }) {
    // React Native's FormData streams a part from its URI; the DOM typings only declare Blob.
    const part = { uri: getStoredFile(id).uri, name: fileName, type: mimeType };
    formData.append(fieldName, part as unknown as Blob);
  },

  async shareFile({ id, fileName, mimeType }) {
    const file = createTemporaryFile(fileName);
    await getStoredFile(id).copy(file);
    await shareAsync(file.uri, { mimeType });
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const file = createTemporaryFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
