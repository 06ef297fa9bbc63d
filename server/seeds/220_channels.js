import { insertChannels } from '../src/models/channelModel.js';
import { readSeedTable, seedNewRecords } from '../src/utils/seedData.js';

export async function seed(knex) {
  await seedNewRecords(knex, {
    seedName: 'channels',
    records: readSeedTable('channels.csv'),
    getKey: ({ kind, name }) => `${kind}/${name}`,
    insertRecords: insertChannels,
  });
}
