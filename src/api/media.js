import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * @param {object} filePart The result of the device adapter `createFilePart`.
 * @param {(progress: number) => void} [onProgress] Receives a number from 0 to 1.
 * @returns {Promise<Schemas['Media']>}
 */
export function uploadMedia(filePart, onProgress) {
  const formData = new FormData();
  formData.append('file', filePart);
  return client.postForm('/media', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}
