import { selectUserAds } from '../../models/adModel.js';
import { serializeAd } from '../../serializers/adSerializer.js';
import { deleteAd } from '../adService.js';

export async function exportUserData(connection, userId) {
  return { ads: (await selectUserAds(connection, userId)).map(serializeAd) };
}

export async function deleteUserData(transaction, userId) {
  for (const ad of await selectUserAds(transaction, userId)) {
    await deleteAd(transaction, ad.id);
  }
}
