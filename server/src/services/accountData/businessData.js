import { findClaims } from '../../models/claimModel.js';
import { lockListing } from '../../models/listingModel.js';
import { deleteRevision, findRevision } from '../../models/listingRevisionModel.js';
import { listOffers, updateOffer } from '../../models/offerModel.js';
import { getOwnedListing, listOwnedListingIds } from '../../models/ownedListingModel.js';
import { serializeOffer, serializeOwnedListing } from '../../serializers/businessSerializer.js';
import { listHeldPhotoIds } from '../businessService.js';
import { updateListing } from '../listingService.js';
import { releaseMedia } from '../mediaService.js';

export async function exportUserData(connection, userId) {
  const listings = [];
  for (const listingId of await listOwnedListingIds(connection, userId)) {
    listings.push({
      ...serializeOwnedListing(await getOwnedListing(connection, listingId)),
      offers: (await listOffers(connection, listingId)).map(serializeOffer),
    });
  }
  return { listings, listingClaims: await findClaims(connection, { userId }) };
}

/** Hides the user's listings and deletes their photos. The rows stay for other members' bookings. */
export async function deleteUserData(transaction, userId) {
  for (const listingId of await listOwnedListingIds(transaction, userId)) {
    const listing = await lockListing(transaction, listingId);
    const revision = await findRevision(transaction, { listingId });
    await deleteRevision(transaction, listingId);
    await updateListing(transaction, listingId, {
      status: 'hidden',
      photoIds: [],
      phone: null,
      isOnDuty: false,
    });
    await releaseMedia(transaction, listHeldPhotoIds(listing, revision));
    for (const offer of await listOffers(transaction, listingId)) {
      await updateOffer(transaction, offer.id, { photoId: null });
      await releaseMedia(transaction, [offer.photoId]);
    }
  }
}
