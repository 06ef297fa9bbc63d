import fs from 'node:fs';
import { load } from 'js-yaml';
import { SUBCATEGORIES } from '../../server/src/constants/categories';
import { CATEGORIES } from '../../src/constants/categories';
import { LIMITS, MAX_SEARCH_LENGTH } from '../../src/constants/limits';
import cityNames from '../../src/locales/en/cities.json';

const SCHEMA_DIRECTORY = 'server/openapi/schemas';
const schemas = Object.assign(
  {},
  ...fs
    .readdirSync(SCHEMA_DIRECTORY)
    .map((fileName) => load(fs.readFileSync(`${SCHEMA_DIRECTORY}/${fileName}`, 'utf8'))),
);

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
