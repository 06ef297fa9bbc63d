import { assertFound, ValidationError } from '../errors.js';
import * as bannerModel from '../models/bannerModel.js';
import { normalizeHttpsUrl } from '../utils/urls.js';
import { assertListingsApproved, replacePhoto } from './editorService.js';
import { releaseMedia } from './mediaService.js';

async function normalizeBanner(transaction, { listingId = null, url, city = null, ...fields }) {
  if (Boolean(listingId) === Boolean(url)) {
    throw new ValidationError('bannerTargetRequired', { field: 'url' });
  }
  if (fields.endDate < fields.startDate) {
    throw new ValidationError('endBeforeStart', { field: 'endDate' });
  }
  await assertListingsApproved(transaction, [listingId], 'listingId');
  return { ...fields, listingId, city, url: url ? normalizeHttpsUrl(url, 'url') : null };
}

export async function createBanner(transaction, input, userId) {
  const banner = await normalizeBanner(transaction, input);
  await replacePhoto(transaction, userId, null, banner);
  return bannerModel.insertBanner(transaction, banner);
}

export async function updateBanner(transaction, bannerId, input, userId) {
  const previous = assertFound(await bannerModel.lockBanner(transaction, bannerId));
  const banner = await normalizeBanner(transaction, input);
  await replacePhoto(transaction, userId, previous, banner);
  await bannerModel.updateBanner(transaction, bannerId, banner);
}

export async function deleteBanner(transaction, bannerId) {
  const banner = assertFound(await bannerModel.lockBanner(transaction, bannerId));
  await bannerModel.deleteBanner(transaction, bannerId);
  await releaseMedia(transaction, [banner.photoId]);
}
