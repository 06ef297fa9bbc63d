import { db } from '../db.js';
import * as taxiModel from '../models/taxiRequestModel.js';
import { serializeTaxiRequest } from '../serializers/bookingSerializer.js';
import { serializeListingSummary } from '../serializers/listingSerializer.js';
import * as taxiService from '../services/taxiService.js';
import * as statusService from '../services/taxiStatusService.js';
import { mapPage } from '../utils/paging.js';

export async function listOperators({ query, language }, response) {
  const operators = await taxiService.listOperators(query);
  response.json({
    items: operators.map((row) => ({
      listing: serializeListingSummary(row, language),
      phone: row.phone,
    })),
  });
}

export async function listOwnTaxiRequests({ user, query, language }, response) {
  const page = await taxiModel.listTaxiRequests(db, { userId: user.id }, query);
  response.json(mapPage(page, (row) => serializeTaxiRequest(row, language)));
}

export async function listOperatorTaxiRequests({ params, query, language }, response) {
  const page = await taxiModel.listTaxiRequests(db, { listingId: params.id }, query);
  response.json(mapPage(page, (row) => serializeTaxiRequest(row, language)));
}

export async function createTaxiRequest({ user, body, language }, response) {
  const taxiRequest = await taxiService.createTaxiRequest({ ...body, userId: user.id });
  response.status(201).json(serializeTaxiRequest(taxiRequest, language));
}

/** Creates a controller that applies `action` to the request in the path and returns the result. */
function createTaxiController(action) {
  return async ({ user, params, body, language }, response) => {
    const taxiRequest = await action({ ...body, requestId: params.id, userId: user.id });
    response.json(serializeTaxiRequest(taxiRequest, language));
  };
}

export const getTaxiRequest = createTaxiController(taxiService.getTaxiRequest);
export const acceptTaxiRequest = createTaxiController(statusService.acceptTaxiRequest);
export const declineTaxiRequest = createTaxiController(statusService.declineTaxiRequest);
export const markTaxiArrived = createTaxiController(statusService.markTaxiArrived);
export const finishTaxiTrip = createTaxiController(statusService.finishTaxiTrip);
export const cancelTaxiRequest = createTaxiController((input) =>
  db.transaction((transaction) => statusService.cancelTaxiRequest(transaction, input)),
);
