import {
  serializeListing,
  serializeListingSummary,
  serializeMapMarker,
} from '../serializers/listingSerializer.js';
import * as catalogService from '../services/catalogService.js';
import { listMapCells } from '../services/mapService.js';
import { mapPage } from '../utils/paging.js';

export async function listListings(request, response) {
  const page = await catalogService.listListings(request.query);
  response.json(mapPage(page, (row) => serializeListingSummary(row, request.language)));
}

export async function getListing(request, response) {
  const listing = await catalogService.getVisibleListing(request.params.id, request.user);
  response.json(serializeListing(listing, request.language));
}

export async function listMapMarkers(request, response) {
  const { cells, isPartial } = await listMapCells(request.query);
  response.json({ items: cells.map(serializeMapMarker), isPartial });
}
