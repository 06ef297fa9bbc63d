import { clamp, range } from 'lodash-es';

// A quadkey interleaves the bits of a point's grid column and row (a Morton code), so the points
// of a grid cell form one key range. Level N divides 360 degrees into 2^N cells.
const MAX_LEVEL = 22;
const MAX_RANGE_COUNT = 9;

function getGridIndex(degrees, level) {
  return clamp(Math.floor(((degrees + 180) / 360) * 2 ** level), 0, 2 ** level - 1);
}

function interleaveBits(column, row) {
  let key = 0;
  for (let bit = MAX_LEVEL - 1; bit >= 0; bit -= 1) {
    key = key * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return key;
}

export function getQuadkey({ lat, lng }) {
  return interleaveBits(getGridIndex(lng, MAX_LEVEL), getGridIndex(lat, MAX_LEVEL));
}

/** Returns the number of quadkeys in one cell of `level`. */
export function getCellSize(level) {
  return 4 ** (MAX_LEVEL - level);
}

function listGridIndexes(minDegrees, maxDegrees, level) {
  return range(getGridIndex(minDegrees, level), getGridIndex(maxDegrees, level) + 1);
}

function getGrid({ south, west, north, east }, level) {
  return {
    columns: listGridIndexes(west, east, level),
    rows: listGridIndexes(south, north, level),
  };
}

function countCells(bounds, level) {
  const { columns, rows } = getGrid(bounds, level);
  return columns.length * rows.length;
}

/** Returns the finest level at which at most `maxCellCount` cells cover `bounds`, and the cells. */
export function coverBounds(bounds, maxCellCount) {
  let level = 0;
  while (level < MAX_LEVEL && countCells(bounds, level + 1) <= maxCellCount) {
    level += 1;
  }
  const { columns, rows } = getGrid(bounds, level);
  const cells = columns.flatMap((column) => rows.map((row) => interleaveBits(column, row)));
  return { level, cells };
}

/** Knex modifier that limits a query to the quadkey ranges that cover `bounds`. */
export function filterByQuadkeys(query, bounds) {
  const { level, cells } = coverBounds(bounds, MAX_RANGE_COUNT);
  const cellSize = getCellSize(level);
  query.whereRaw(
    `(${cells.map(() => 'quadkey BETWEEN ? AND ?').join(' OR ')})`,
    cells.flatMap((cell) => [cell * cellSize, (cell + 1) * cellSize - 1]),
  );
}
