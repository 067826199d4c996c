import type { FileStore } from "@/libs/services/file-store";

const CACHE_NAME = "attachments";

function getCacheKey(id: string): string {
  return `/attachments/${encodeURIComponent(id)}`;
}

async function storeResponse(id: string, response: Response): Promise<void> {
  if (!response.ok) throw new Error(`Fetching file ${id} returned status ${response.status}`);
  const blob = await response.blob();
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(id), new Response(blob));
}

function findResponse(id: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(id), { cacheName: CACHE_NAME });
}

async function readBlob(id: string): Promise<Blob> {
  const response = await findResponse(id);
  if (!response) throw new Error(`File ${id} is not stored`);
  return response.blob();
}

/** A browser download takes the place of the share sheet. */
function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const fileStore: FileStore = {
  importFile: async (id, sourceUri) => storeResponse(id, await fetch(sourceUri)),
  downloadFile: async (id, { url, headers }) => storeResponse(id, await fetch(url, { headers })),
  hasFile: async (id) => (await findResponse(id)) !== undefined,

  async listFileIds() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map(({ url }) => decodeURIComponent(url.slice(url.lastIndexOf("/") + 1)));
  },

  async getFileUri(id) {
    const response = await findResponse(id);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async removeFile(id) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(id));
  },

  async removeAllFiles() {
    await caches.delete(CACHE_NAME);
  },

  async appendToFormData(formData, fieldName, { id, fileName, mimeType }) {
    // React Native's FormData percent-encodes the name, and the server decodes it.
    const file = new File([await readBlob(id)], encodeURIComponent(fileName), { type: mimeType });
    formData.append(fieldName, file);
  },

  shareFile: async ({ id, fileName }) => downloadBlob(await readBlob(id), fileName),

  shareTextFile: async ({ fileName, mimeType, text }) =>
    downloadBlob(new Blob([text], { type: mimeType }), fileName),
};
