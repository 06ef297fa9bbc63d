import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['GalleryPhotoPage']>} */
export function listPhotos(params) {
  return client.get('/gallery', { params });
}

/** @returns {Promise<Schemas['GalleryPhotoPage']>} */
export function listOwnPhotos(params) {
  return client.get('/me/gallery', { params });
}

/** @returns {Promise<Schemas['GalleryPhoto']>} */
export function getPhoto(photoId) {
  return client.get(`/gallery/${photoId}`);
}

/** @param {Schemas['GalleryPhotoInput']} photo */
export function submitPhoto(photo) {
  return client.post('/gallery', photo);
}

export function deletePhoto(photoId) {
  return client.delete(`/gallery/${photoId}`);
}
