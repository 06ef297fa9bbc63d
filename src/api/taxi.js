import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TaxiOperatorList']>} */
export function listTaxiOperators(params) {
  return client.get('/taxi-operators', { params });
}

/**
 * Lists the member's requests, or with `listingId` those of an own operator.
 * @returns {Promise<Schemas['TaxiRequestPage']>}
 */
export function listTaxiRequests({ listingId, ...params }) {
  return client.get(listingId ? `/listings/${listingId}/taxi` : '/taxi', { params });
}

/** @returns {Promise<Schemas['TaxiRequest']>} */
export function getTaxiRequest(requestId) {
  return client.get(`/taxi/${requestId}`);
}

/** @param {Schemas['TaxiRequestInput']} taxiRequest */
export function createTaxiRequest(taxiRequest) {
  return client.post('/taxi', taxiRequest);
}

/** @param {{ action: 'accept' | 'decline' | 'arrive' | 'finish' | 'cancel' }} change */
export function changeTaxiStatus({ requestId, action, input }) {
  return client.post(`/taxi/${requestId}/${action}`, input);
}
