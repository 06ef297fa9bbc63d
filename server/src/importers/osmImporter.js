import { compact } from 'lodash-es';
import { db } from '../db.js';
import { insertHouses, insertNewPlaces } from '../models/placeModel.js';
import { importListings } from '../services/listingImportService.js';
import { isInTurkey } from '../utils/geo.js';
import { readBatches } from './batches.js';
import { ImportError } from './importError.js';
import { createAreaResolver } from './osmAreas.js';
import {
  convertToHouse,
  convertToListingRecord,
  convertToPlace,
  parseFeature,
} from './osmFeature.js';
import { openOsmFile } from './osmFile.js';

/** Yields the features in Turkey that have a name or an address. */
async function* parseFeatures(geoJsonFeatures) {
  for await (const geoJsonFeature of geoJsonFeatures) {
    const feature = parseFeature(geoJsonFeature);
    if (
      feature &&
      (feature.name || feature.tags['addr:housenumber']) &&
      isInTurkey(feature.point)
    ) {
      yield feature;
    }
  }
}

async function importBatch(transaction, features, { resolveArea, summary }) {
  const areas = features.map(resolveArea);
  const convertFeatures = (convert) =>
    compact(features.map((feature, index) => convert(feature, areas[index], summary)));

  await importListings(transaction, convertFeatures(convertToListingRecord), summary);
  summary.add(
    'streets and settlements added',
    await insertNewPlaces(transaction, convertFeatures(convertToPlace)),
  );
  const houses = convertFeatures(convertToHouse);
  summary.add(
    'streets and settlements added',
    await insertNewPlaces(
      transaction,
      houses.map((house) => house.street),
    ),
  );
  await insertHouses(transaction, houses);
  summary.add('house numbers read', houses.length);
}

/** Imports listings and addresses. The first pass finds a damaged file before anything is written. */
export function importOsmFile(filePath, { summary, onProgress }) {
  return openOsmFile(filePath, async (readFeatures) => {
    const resolveArea = await createAreaResolver(parseFeatures(readFeatures()));
    let featureCount = 0;
    for await (const features of readBatches(parseFeatures(readFeatures()))) {
      await db.transaction((transaction) =>
        importBatch(transaction, features, { resolveArea, summary }),
      );
      featureCount += features.length;
      onProgress?.(featureCount);
    }
    if (featureCount === 0) {
      throw new ImportError(
        `${filePath} has no named feature in Turkey. A JSON file must be a GeoJSON FeatureCollection in WGS 84.`,
      );
    }
  });
}
