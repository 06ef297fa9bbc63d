import { findPublicAd } from '../../models/adModel.js';
import { removeAd } from '../adService.js';

export const adTargets = {
  ad: {
    async load(connection, adId, reporterId) {
      const ad = await findPublicAd(connection, adId, reporterId);
      return (
        ad && {
          authorId: ad.userId,
          snapshot: { title: ad.title, text: ad.description, mediaIds: JSON.parse(ad.photoIds) },
        }
      );
    },
    remove: removeAd,
  },
};
