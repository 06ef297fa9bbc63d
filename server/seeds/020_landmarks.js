import { groupBy } from 'lodash-es';
import { createListings } from '../src/services/listingService.js';
import { LANDMARK_PROMINENCE } from '../src/utils/ranking.js';
import { readSeedTable, seedNewRecords } from '../src/utils/seedData.js';

const MAX_RANK_POINTS = 300;
const POINTS_PER_RANK = 5;

/** @param {number} rank The row's index within its province. The file lists the best known first. */
function convertToListing(row, rank) {
  return {
    ...row,
    status: 'approved',
    alternativeNames: row.alternativeNames?.split(';') ?? [],
    lat: Number(row.lat),
    lng: Number(row.lng),
    prominence: LANDMARK_PROMINENCE + Math.max(0, MAX_RANK_POINTS - rank * POINTS_PER_RANK),
  };
}

export async function seed(knex) {
  const rowsByCity = groupBy(readSeedTable('landmarks.csv'), 'city');
  await seedNewRecords(knex, {
    seedName: 'landmarks',
    records: Object.values(rowsByCity).flatMap((rows) => rows.map(convertToListing)),
    getKey: ({ city, name }) => `${city}/${name}`,
    insertRecords: createListings,
  });
}
