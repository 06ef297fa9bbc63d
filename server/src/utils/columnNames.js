import { memoize } from 'lodash-es';

const toSnakeCase = memoize((name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

const describeColumn = memoize((columnName) => ({
  columnName,
  propertyName: columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
  isBoolean: /^(is|has)_/.test(columnName),
}));

function convertRows(rows) {
  const columns = Object.keys(rows[0]).map(describeColumn);
  return rows.map((row) => {
    const converted = {};
    for (const { columnName, propertyName, isBoolean } of columns) {
      const value = row[columnName];
      converted[propertyName] = isBoolean ? Number(value) === 1 : value;
    }
    return converted;
  });
}

function isRow(value) {
  return value?.constructor === Object;
}

/** Knex hook: camelCase identifiers in queries become snake_case. Raw SQL is not converted. */
export function convertIdentifier(identifier, quoteIdentifier) {
  return quoteIdentifier(toSnakeCase(identifier));
}

/** Knex hook: result keys become camelCase, and `is_*` and `has_*` columns become booleans. */
export function convertResult(result) {
  if (isRow(result)) {
    return convertRows([result])[0];
  }
  return Array.isArray(result) && isRow(result[0]) ? convertRows(result) : result;
}
