import { hash } from 'node:crypto';
import { round } from 'lodash-es';
import { SUBCATEGORIES } from '../constants/categories.js';
import { db } from '../db.js';
import { importListings } from '../services/listingImportService.js';
import { findNamedDistrict, findNearestArea } from '../utils/areas.js';
import { isInTurkey } from '../utils/geo.js';
import { tokenizeText } from '../utils/searchText.js';
import { readBatches } from './batches.js';
import { readCsvRows } from './csvFile.js';
import {
  convertCapitals,
  MAX_NAME_LENGTH,
  parseFirstPhoneNumber,
  parseStreetAddress,
  readOptionalValue,
} from './fieldValues.js';
import { ImportError } from './importError.js';

function assertOption(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new ImportError(`--${name} must be one of: ${allowedValues.join(', ')}.`);
  }
}

function parsePoint(values) {
  const [lat, lng] = [values.lat, values.lng].map((text) =>
    round(Number(text?.replace(',', '.')), 6),
  );
  return { lat, lng };
}

/** Returns why a row cannot be imported, or null. */
function findRowProblem({ values, hasExtraCells }) {
  if (hasExtraCells) {
    return 'it has more cells than the header; quote values that contain the delimiter';
  }
  if (!values.name || values.name.length > MAX_NAME_LENGTH) {
    return `the name must have 1 to ${MAX_NAME_LENGTH} characters`;
  }
  if (!isInTurkey(parsePoint(values))) {
    return `latitude "${values.lat ?? ''}" and longitude "${values.lng ?? ''}" are not decimal degrees in Turkey`;
  }
  return null;
}

function getAttribution({ attribution, licence }) {
  return attribution && licence ? `${attribution} (${licence})` : attribution;
}

function convertToRecord({ values }, { category, subcategory, source, summary }) {
  const point = parsePoint(values);
  const readValue = (text, parseValue, label) =>
    readOptionalValue(text, parseValue, { summary, label });
  const { city, district } =
    readValue(values.district, (name) => findNamedDistrict(name, point), 'districts') ??
    findNearestArea(point);

  return {
    sourceKey: `csv:${hash('sha1', [category, ...tokenizeText(values.name), point.lat, point.lng].join(' '))}`,
    fields: {
      category,
      subcategory,
      city,
      district,
      ...point,
      name: convertCapitals(values.name),
      alternativeNames: [],
      address: readValue(values.address, parseStreetAddress, 'addresses'),
      phone: readValue(values.phone, parseFirstPhoneNumber, 'phone numbers'),
      attribution: source ?? getAttribution(values),
    },
  };
}

/** Imports a table of places of one category. A bad row is passed to `onSkippedRow` and skipped. */
export async function importCsvFile(
  filePath,
  {
    category,
    subcategory = 'other',
    encoding = 'utf-8',
    source,
    summary,
    onProgress,
    onSkippedRow,
  },
) {
  assertOption('category', category, Object.keys(SUBCATEGORIES));
  assertOption('subcategory', subcategory, SUBCATEGORIES[category]);

  let rowCount = 0;
  for await (const rows of readBatches(readCsvRows(filePath, encoding))) {
    const records = [];
    for (const row of rows) {
      const problem = findRowProblem(row);
      if (problem) {
        summary.add('rows skipped');
        onSkippedRow(`Line ${row.lineNumber} skipped: ${problem}.`);
      } else {
        records.push(convertToRecord(row, { category, subcategory, source, summary }));
      }
    }
    await db.transaction((transaction) => importListings(transaction, records, summary));
    rowCount += rows.length;
    onProgress?.(rowCount);
  }
  if (rowCount === (summary.counts['rows skipped'] ?? 0)) {
    throw new ImportError(`${filePath} has no row that can be imported.`);
  }
}
