import { uniqBy } from 'lodash-es';
import { serializeArea, serializeGeocodeResult } from '../serializers/placeSerializer.js';
import { listAreas } from '../services/cityService.js';
import * as geocodeService from '../services/geocodeService.js';

export function listCities(request, response) {
  const items = listAreas(request.query.q).map((area) => serializeArea(area, request.language));
  response.json({ items });
}

export async function geocodeText(request, response) {
  const results = await geocodeService.geocodeText(request.query);
  const items = results.map((result) => serializeGeocodeResult(result, request.language));
  response.json({ items: uniqBy(items, 'text') });
}

export async function reverseGeocode(request, response) {
  const result = await geocodeService.reverseGeocode(request.query);
  response.json(serializeGeocodeResult(result, request.language));
}
