import { randomUUID } from 'expo-crypto';

const DRAFT_CACHE_NAME = 'drafts';

async function fetchBlob(url) {
  const response = await fetch(url);
  return response.blob();
}

function downloadBlob(fileName, blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Keeps draft files in Cache Storage, and downloads the files that a phone would share. */
export const files = {
  async copyDraftFile(uri) {
    const fileName = randomUUID();
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(await fetchBlob(uri)));
    return fileName;
  },

  async getDraftFileUri(fileName) {
    const response = await caches.match(`/${fileName}`);
    return URL.createObjectURL(await response.blob());
  },

  async deleteDraftFile(fileName) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.delete(`/${fileName}`);
  },

  clearDraftFiles: () => caches.delete(DRAFT_CACHE_NAME),

  shareTextFile: async ({ fileName, text, mimeType }) =>
    downloadBlob(fileName, new Blob([text], { type: mimeType })),

  shareRemoteFile: async ({ fileName, url }) => downloadBlob(fileName, await fetchBlob(url)),
};
