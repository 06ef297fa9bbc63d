import { db } from '../db.js';
import { assertFound, NotFoundError, ValidationError } from '../errors.js';
import { hasCompletedBooking } from '../models/bookingModel.js';
import { lockListing } from '../models/listingModel.js';
import * as tipModel from '../models/tipModel.js';
import { updateListing } from './listingService.js';

/** Recomputes a listing's rating from its tips. */
export async function refreshListingRating(transaction, listingId) {
  const listing = await lockListing(transaction, listingId);
  await updateListing(
    transaction,
    listingId,
    await tipModel.sumLatestRatings(transaction, listing),
  );
}

async function insertListingTip(transaction, tip) {
  const listing = await lockListing(transaction, tip.listingId);
  if (listing?.status !== 'approved') {
    throw new NotFoundError();
  }
  if (tip.rating && listing.ownerId === tip.userId) {
    throw new ValidationError('ownListingRating', { field: 'rating' });
  }
  const tipId = await tipModel.insertTip(transaction, {
    ...tip,
    city: listing.city,
    isFromBooking: await hasCompletedBooking(transaction, tip),
  });
  await refreshListingRating(transaction, listing.id);
  return tipId;
}

/** @param {{ userId, text, listingId?, city?, rating? }} tip A listing's tip takes its city. */
export async function createTip(tip) {
  if (tip.rating && !tip.listingId) {
    throw new ValidationError('ratingNeedsListing', { field: 'rating' });
  }
  const tipId = tip.listingId
    ? await db.transaction((transaction) => insertListingTip(transaction, tip))
    : await tipModel.insertTip(db, tip);
  return tipModel.findVisibleTip(db, tipId);
}

export async function deleteTip(transaction, tipId) {
  const tip = assertFound(await tipModel.findTip(transaction, tipId));
  await tipModel.deleteTip(transaction, tipId);
  if (tip.rating) {
    await refreshListingRating(transaction, tip.listingId);
  }
}
