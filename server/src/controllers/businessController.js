import { db } from '../db.js';
import * as ownedListingModel from '../models/ownedListingModel.js';
import { serializeOwnedListing } from '../serializers/businessSerializer.js';
import * as businessService from '../services/businessService.js';
import { mapPage } from '../utils/paging.js';

async function loadOwnedListing(listingId) {
  return serializeOwnedListing(await ownedListingModel.getOwnedListing(db, listingId));
}

export async function listOwnedListings(request, response) {
  const page = await ownedListingModel.listOwnedListings(db, request.user.id, request.query);
  response.json(mapPage(page, serializeOwnedListing));
}

export async function getOwnedListing(request, response) {
  response.json(await loadOwnedListing(request.params.id));
}

export async function submitListing(request, response) {
  const listingId = await businessService.submitListing({
    ownerId: request.user.id,
    input: request.body,
  });
  response.status(201).json(await loadOwnedListing(listingId));
}

export async function reviseListing(request, response) {
  await businessService.reviseListing({ listingId: request.params.id, input: request.body });
  response.json(await loadOwnedListing(request.params.id));
}

export async function discardRevision(request, response) {
  await businessService.discardRevision(request.params.id);
  response.json(await loadOwnedListing(request.params.id));
}

export async function updateListingAvailability(request, response) {
  await businessService.updateListingAvailability({
    ...request.body,
    listingId: request.params.id,
  });
  response.json(await loadOwnedListing(request.params.id));
}

export async function deleteOwnedListing(request, response) {
  await businessService.deleteOwnedListing(request.params.id);
  response.status(204).end();
}
