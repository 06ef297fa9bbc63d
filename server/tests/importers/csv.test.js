import { describe, expect, it } from 'vitest';
import { importCsvFile } from '../../src/importers/csvImporter.js';
import { listStoredListings, runImporter, writeTemporaryFile } from '../support/imports.js';
import { runScript } from '../support/processes.js';

const HEADER = 'name,latitude,longitude,district,phone';
const ROW = 'Işık Eczanesi,38.42,27.13,Konak,0232 444 00 11';
const EXPECTED_LISTING = {
  name: 'Işık Eczanesi',
  lat: 38.42,
  lng: 27.13,
  city: 'izmir',
  district: 'Konak',
  phone: '+902324440011',
};
// "Işık" in Windows-1254.
const LEGACY_FILE = Buffer.from(`${HEADER}\n${ROW.replace('şı', '\xFE\xFD')}`, 'latin1');

function importCsv(content, options) {
  return runImporter(importCsvFile, writeTemporaryFile('places.csv', content), {
    category: 'pharmacy',
    ...options,
  });
}

describe('CSV import', () => {
  it.each([
    ['a plain file', `${HEADER}\n${ROW}\n`],
    ['a byte order mark, CRLF and no final newline', `\uFEFF${HEADER}\r\n${ROW}`],
    [
      'title rows, empty rows and a repeated header',
      `İzmir eczaneleri, 2026\n\n${HEADER}\n,,,,\n${ROW}\n${HEADER}\n`,
    ],
    [
      'Turkish capitals, semicolons and decimal commas',
      'İLÇE;ADI;BOYLAM;ENLEM;TELEFON\nKONAK;IŞIK ECZANESİ;27,13;38,42;(232) 444 00 11',
    ],
    [
      'quoted decimal commas and padded cells',
      `${HEADER}\n Işık  Eczanesi , "38,42","27,13",konak,02324440011`,
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ])('reads %s', async (_title, content) => {
    const { skipMessages } = await importCsv(content);

    expect(skipMessages).toEqual([]);
    expect(await listStoredListings()).toMatchObject([EXPECTED_LISTING]);
  });

  it('reads the encoding that the option names', async () => {
    await importCsv(LEGACY_FILE, { encoding: 'windows-1254' });

    expect(await listStoredListings()).toMatchObject([EXPECTED_LISTING]);
  });

  it.each([
    ['Lale,0,0', 'latitude "0" and longitude "0"'],
    ['Lale,,', 'latitude "" and longitude ""'],
    [',38.4,27.1', 'the name'],
    ['Lale,38,42,27,13,Konak,', 'it has more cells'],
  ])(
    'skips the row "%s" with its line number and imports the rest',
    async (badRow, expectedCause) => {
      const { skipMessages } = await importCsv(`${HEADER}\n\n${badRow}\n${ROW}`);

      expect(skipMessages).toEqual([expect.stringContaining(`Line 3 skipped: ${expectedCause}`)]);
      expect(await listStoredListings()).toHaveLength(1);
    },
  );

  it.each([
    ['text that is not UTF-8', LEGACY_FILE, {}, '--encoding'],
    ['a file without coordinates', 'name,address\nLale,Konak', {}, 'no header row'],
    ['a file without rows', HEADER, {}, 'no row'],
    [
      'an unknown category',
      `${HEADER}\n${ROW}`,
      { category: 'chemist' },
      '--category must be one of',
    ],
    ['an unknown encoding', `${HEADER}\n${ROW}`, { encoding: 'turkish-8' }, 'turkish-8'],
  ])('refuses %s', async (_title, content, options, expectedMessage) => {
    await expect(importCsv(content, options)).rejects.toThrow(expectedMessage);
  });

  it('changes nothing when it runs again', async () => {
    await importCsv(`${HEADER}\n${ROW}`);
    const listings = await listStoredListings();

    await importCsv(`${HEADER}\n${ROW}`);

    expect(await listStoredListings()).toEqual(listings);
  });

  it('credits the source that the command line names', async () => {
    const filePath = writeTemporaryFile('places.csv', `${HEADER}\n${ROW}`);

    const { stdout } = await runScript([
      'scripts/importCsv.js',
      filePath,
      '--category',
      'pharmacy',
      '--source',
      'İzmir open data',
    ]);

    expect(stdout).toContain('listings created: 1');
    expect(await listStoredListings()).toMatchObject([{ attribution: 'İzmir open data' }]);
  });
});
