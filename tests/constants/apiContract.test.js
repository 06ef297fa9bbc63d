import { execFileSync } from 'node:child_process';
import { SUBCATEGORIES } from '../../server/src/constants/categories';
import { CATEGORIES } from '../../src/constants/categories';
import { LIMITS, MAX_SEARCH_LENGTH } from '../../src/constants/limits';
import cityNames from '../../src/locales/en/cities.json';

// The server's loader is an ES module that Jest cannot import.
const PRINT_DOCUMENT = `
  import { loadApiDocument } from './server/src/apiDocument.js';
  console.log(JSON.stringify(loadApiDocument()));`;
const { schemas } = JSON.parse(
  execFileSync(process.execPath, ['--input-type=module', '--eval', PRINT_DOCUMENT]),
).components;

describe('constants shared with the API', () => {
  it.each(Object.entries(LIMITS))('has the limits of schema %s', (schemaName, limits) => {
    expect(schemas[schemaName].properties).toMatchObject(limits);
  });

  it('has the length limit of a search', () => {
    expect(MAX_SEARCH_LENGTH).toBe(schemas.SearchText.maxLength);
  });

  it('names every province', () => {
    expect(Object.keys(cityNames)).toEqual(schemas.City.enum);
  });

  it.each(Object.entries(SUBCATEGORIES))(
    'has the subcategories of %s',
    (category, subcategories) => {
      expect(CATEGORIES[category].subcategories).toEqual(subcategories);
    },
  );
});
