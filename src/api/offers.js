import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OfferList']>} */
export function listOffers(listingId, dates) {
  return client.get(`/listings/${listingId}/offers`, { params: dates });
}

/** @param {{ listingId: string, offerId?: string, input: Schemas['OfferInput'] }} offer */
export function saveOffer({ listingId, offerId, input }) {
  return offerId
    ? client.put(`/listings/${listingId}/offers/${offerId}`, input)
    : client.post(`/listings/${listingId}/offers`, input);
}

export function deleteOffer({ listingId, offerId }) {
  return client.delete(`/listings/${listingId}/offers/${offerId}`);
}

/** @returns {Promise<Schemas['OfferCalendar']>} */
export function getOfferCalendar({ listingId, offerId }) {
  return client.get(`/listings/${listingId}/offers/${offerId}/calendar`);
}

export function setBlockedDates({ listingId, offerId, blockedDates }) {
  return client.put(`/listings/${listingId}/offers/${offerId}/calendar`, { blockedDates });
}
