import path from 'node:path';
import { findListing } from '../../src/models/listingModel.js';
import { attachMedia } from '../../src/services/mediaService.js';
import { storePhoto } from '../../src/services/photoService.js';

export function getSampleEmail(login) {
  return `${login}@turkuaz.test`;
}

export function findSampleUser(connection, login) {
  return connection('users')
    .where({ email: getSampleEmail(login) })
    .first();
}

export async function findListingByName(connection, name) {
  const { id } = await connection('listings').where({ name }).first('id');
  return findListing(connection, id);
}

/** Uploads and attaches images/`imageName`.webp as `userId`, and returns its media id. */
export async function createSamplePhoto(transaction, userId, imageName) {
  const input = path.join(import.meta.dirname, 'images', `${imageName}.webp`);
  const { id } = await storePhoto({ userId, input });
  await attachMedia(transaction, { userId, mediaIds: [id] });
  return id;
}
