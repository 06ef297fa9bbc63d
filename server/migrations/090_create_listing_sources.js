import { addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  // A row outlives its listing, so that importing again does not restore a deleted listing.
  await knex.schema.createTable('listing_sources', (table) => {
    table.string('source_key', 60).collate('utf8mb4_bin').primary();
    addReference(table, 'listing_id', 'listings', 'SET NULL');
    table.boolean('is_primary').notNullable();
  });
  await knex.schema.createTable('listing_identities', (table) => {
    table.string('identity_key', 24).collate('utf8mb4_bin').notNullable();
    addReference(table, 'listing_id', 'listings');
    table.primary(['identity_key', 'listing_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('listing_identities').dropTable('listing_sources');
}
