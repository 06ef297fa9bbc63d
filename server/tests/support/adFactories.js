import { db } from '../../src/db.js';
import { insertAd } from '../../src/models/adModel.js';
import { addToNow } from '../../src/utils/turkeyTime.js';

export function buildAdInput(fields) {
  return {
    title: 'Three-seat sofa',
    description: '',
    category: 'furniture',
    city: 'istanbul',
    photoIds: [],
    contactMethod: 'chat',
    ...fields,
  };
}

/** Creates an approved ad, and returns its id. */
export function createActiveAd(seller, fields) {
  return insertAd(
    db,
    buildAdInput({
      userId: seller.id,
      status: 'active',
      publishedAt: new Date(),
      expiresAt: addToNow(30, 'day'),
      ...fields,
    }),
  );
}
