import fs from 'node:fs';
import { compose } from 'node:stream';
import { parse } from 'csv-parse';
import { mapValues } from 'lodash-es';
import { tokenizeText } from '../utils/searchText.js';
import { cleanText } from './fieldValues.js';
import { ImportError } from './importError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROW_COUNT = 50;
const MAX_ROW_LENGTH = 100_000;

// The normalized headers of each column, the preferred one first.
const COLUMN_HEADERS = {
  name: [
    'name',
    'adi',
    'ad',
    'isim',
    'ismi',
    'tesis adi',
    'kurum adi',
    'mahal adi',
    'eczane adi',
    'hastane adi',
    'pazar adi',
    'unvan',
  ],
  lat: ['latitude', 'lat', 'enlem'],
  lng: ['longitude', 'lng', 'lon', 'long', 'boylam'],
  address: ['address', 'adres', 'adresi', 'acik adres'],
  district: ['district', 'ilce', 'ilcesi', 'ilce adi'],
  phone: ['phone', 'telephone', 'phone number', 'telefon', 'tel', 'telefon no', 'telefon numarasi'],
  attribution: ['source attribution', 'attribution', 'kaynak'],
  licence: ['source license', 'license', 'licence', 'lisans'],
};

async function* readRows(filePath, { encoding, delimiter }) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  for await (const { record, info } of compose(fs.createReadStream(filePath), decoder, parser)) {
    yield { cells: record.map(cleanText), lineNumber: info.lines };
  }
}

/** Returns the index of each column in a header row, or null if a required column is missing. */
function matchColumns(cells) {
  const headers = cells.map((cell) => tokenizeText(cell ?? '').join(' '));
  const indexes = mapValues(COLUMN_HEADERS, (names) =>
    headers.indexOf(names.find((name) => headers.includes(name))),
  );
  return [indexes.name, indexes.lat, indexes.lng].includes(-1) ? null : indexes;
}

async function findHeader(filePath, options) {
  for await (const { cells, lineNumber } of readRows(filePath, options)) {
    const indexes = matchColumns(cells);
    if (indexes) {
      return { ...options, indexes, lineNumber, columnCount: cells.length };
    }
    if (lineNumber > MAX_TITLE_ROW_COUNT) {
      break;
    }
  }
  return null;
}

async function detectLayout(filePath, encoding) {
  for (const delimiter of DELIMITERS) {
    const layout = await findHeader(filePath, { encoding, delimiter });
    if (layout) {
      return layout;
    }
  }
  throw new ImportError(
    `${filePath} has no header row with the columns name, latitude and longitude (or ADI, ENLEM and BOYLAM).`,
  );
}

function convertReadError(error, { filePath, encoding }) {
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new ImportError(
      `${filePath} is not valid ${encoding} text. Name its encoding, for example --encoding windows-1254 or --encoding utf-16le.`,
    );
  }
  if (error.code === 'ERR_ENCODING_NOT_SUPPORTED' || error.code?.startsWith('CSV_')) {
    return new ImportError(`Cannot read ${filePath}: ${error.message}`);
  }
  return error;
}

/**
 * Streams the data rows below the header. Empty rows and repeated headers are omitted.
 * @returns {AsyncGenerator<{ lineNumber: number, values: object, hasExtraCells: boolean }>}
 */
export async function* readCsvRows(filePath, encoding) {
  try {
    const layout = await detectLayout(filePath, encoding);
    for await (const { cells, lineNumber } of readRows(filePath, layout)) {
      if (lineNumber > layout.lineNumber && cells.some(Boolean) && !matchColumns(cells)) {
        const values = mapValues(layout.indexes, (index) => cells[index] ?? null);
        yield { lineNumber, values, hasExtraCells: cells.slice(layout.columnCount).some(Boolean) };
      }
    }
  } catch (error) {
    throw convertReadError(error, { filePath, encoding });
  }
}
