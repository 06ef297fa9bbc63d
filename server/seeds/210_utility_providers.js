import { insertProviders } from '../src/models/providerModel.js';
import { readSeedTable, seedNewRecords } from '../src/utils/seedData.js';

export async function seed(knex) {
  await seedNewRecords(knex, {
    seedName: 'utilityProviders',
    records: readSeedTable('utilityProviders.csv'),
    getKey: ({ city, utility, name }) => [city, utility, name].join('/'),
    insertRecords: insertProviders,
  });
}
