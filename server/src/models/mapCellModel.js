import { range, sortBy } from 'lodash-es';
import { getCellSize } from '../utils/quadkeys.js';

// A cell of level 17 is about 300 m wide. Finer cells hold few listings and are counted live.
export const MAX_STORED_LEVEL = 17;
const STORED_LEVELS = range(3, MAX_STORED_LEVEL + 1);
const SUM_COLUMNS = ['listingCount', 'idSum', 'latSum', 'lngSum'];

function sumByCell(listings, sign) {
  const rowsByKey = new Map();
  for (const { id, quadkey, category, lat, lng } of listings) {
    for (const level of STORED_LEVELS) {
      const cell = Math.floor(quadkey / getCellSize(level));
      const key = `${level}:${cell}:${category}`;
      const row = rowsByKey.get(key) ?? {
        level,
        cell,
        category,
        listingCount: 0,
        idSum: 0,
        latSum: 0,
        lngSum: 0,
      };
      row.listingCount += sign;
      row.idSum += sign * id;
      row.latSum += sign * lat;
      row.lngSum += sign * lng;
      rowsByKey.set(key, row);
    }
  }
  // Locking rows in key order prevents deadlocks between concurrent updates.
  return sortBy([...rowsByKey.values()], ['level', 'cell', 'category']);
}

/** Adds `listings` to the cell totals if `sign` is 1, and subtracts them if it is -1. */
export async function updateMapCells(connection, listings, sign) {
  const additions = SUM_COLUMNS.map((column) => [
    column,
    connection.raw('?? + VALUES(??)', [column, column]),
  ]);
  await connection('mapCells')
    .insert(sumByCell(listings, sign))
    .onConflict()
    .merge(Object.fromEntries(additions));
}

/** In a cell with one listing, `idSum` is that listing's id and `category` its category. */
export function listStoredCells(connection, { level, cells, category }) {
  return connection('mapCells')
    .sum(Object.fromEntries(SUM_COLUMNS.map((column) => [column, column])))
    .min({ category: 'category' })
    .where(category ? { level, category } : { level })
    .whereIn('cell', cells)
    .where('listingCount', '>', 0)
    .groupBy('cell');
}
