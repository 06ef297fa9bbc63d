import { InvalidParameterError } from '../errors.js';

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new InvalidParameterError('cursor');
  }
}

/** @throws {InvalidParameterError} Unless `cursor` encodes `valueCount` strings or numbers. */
function decodeCursor(cursor, valueCount) {
  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === valueCount &&
    values.every((value) => typeof value === 'string' || Number.isFinite(value));
  if (!isValid) {
    throw new InvalidParameterError('cursor');
  }
  return values;
}

/** @throws {InvalidParameterError} Unless `cursor` encodes `valueCount` integers. */
export function decodeNumericCursor(cursor, valueCount) {
  const values = decodeCursor(cursor, valueCount).map(Number);
  if (!values.every(Number.isSafeInteger)) {
    throw new InvalidParameterError('cursor');
  }
  return values;
}

function getCursorValue(row, { column, property = column.split('.').pop() }) {
  return row[property];
}

/** A column whose name ends in "At" or "Date" needs a valid date, or MySQL fails the query. */
function parseCursorValue(value, { column }) {
  if (!/(At|Date)$/.test(column)) {
    return value;
  }
  if (!/^\d{4}-/.test(value) || Number.isNaN(Date.parse(value))) {
    throw new InvalidParameterError('cursor');
  }
  return new Date(value);
}

/** Knex modifier that keeps the rows that sort after the given values of the sort columns. */
export function filterAfterCursor(
  query,
  [{ column, order }, ...nextColumns],
  [value, ...nextValues],
) {
  query.where((condition) => {
    condition.where(column, order === 'desc' ? '<' : '>', value);
    if (nextColumns.length > 0) {
      condition.orWhere((tie) =>
        filterAfterCursor(tie.where(column, value), nextColumns, nextValues),
      );
    }
  });
}

/**
 * Runs `query` as one keyset page.
 * @param {import('knex').Knex.QueryBuilder} query
 * @param {{ cursor?: string, limit: number }} paging
 * @param {{ column: string, order: 'asc' | 'desc', property?: string }[]} sortColumns Selected
 *   columns that are not null and together unique. `property` is the row's key for the column,
 *   where the two differ.
 */
export async function fetchPage(query, { cursor, limit }, sortColumns) {
  if (cursor) {
    const values = decodeCursor(cursor, sortColumns.length);
    filterAfterCursor(
      query,
      sortColumns,
      values.map((value, index) => parseCursorValue(value, sortColumns[index])),
    );
  }
  const rows = await query.orderBy(sortColumns).limit(limit + 1);
  return createPage(rows, limit, (row) => sortColumns.map((sort) => getCursorValue(row, sort)));
}

/** Builds a page from sorted `rows`. A row beyond `limit` means that a next page exists. */
export function createPage(rows, limit, getCursorValues) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getCursorValues(items.at(-1))) : null;
  return { items, nextCursor };
}

export function sortNewestFirst(tableName) {
  return [{ column: `${tableName}.id`, order: 'desc' }];
}

export function sortOldestFirst(tableName) {
  return [{ column: `${tableName}.id`, order: 'asc' }];
}

export function mapPage(page, mapItem) {
  return { items: page.items.map((item) => mapItem(item)), nextCursor: page.nextCursor };
}
