import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('events', (table) => {
    table.bigIncrements('id');
    table.string('title', 120).notNullable();
    table.enum('kind', ['festival', 'concert', 'exhibition', 'other']).notNullable();
    table.string('city', 20).notNullable();
    addReference(table, 'venue_listing_id', 'listings', 'SET NULL');
    table.string('location_name', 160).notNullable();
    table.text('description').notNullable();
    table.string('photo_id', 32);
    table.text('search_text').collate('utf8mb4_bin').notNullable();
    addInstant(table, 'starts_at').notNullable();
    addInstant(table, 'ends_at').notNullable().index();
    addInstant(table, 'updated_at').notNullable();
    table.index(['city', 'ends_at', 'starts_at']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('events');
}
