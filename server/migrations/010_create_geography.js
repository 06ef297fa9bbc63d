import { addReference, createTermTable } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('places', (table) => {
    table.bigIncrements('id');
    table.string('source_key', 250).collate('utf8mb4_bin').notNullable().unique();
    table
      .enum('kind', ['city', 'district', 'region', 'town', 'quarter', 'airport', 'street'])
      .notNullable();
    table.string('name', 160).notNullable();
    table.string('name_en', 160);
    table.string('name_ru', 160);
    table.string('city', 20).notNullable();
    table.string('district', 60);
    table.string('quarter', 100);
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.integer('sort_key').notNullable();
    table.string('search_text', 1000).collate('utf8mb4_bin').notNullable();
    table.index(['kind', 'lat', 'lng']);
  });
  await createTermTable(knex, 'place_terms');
  await knex.schema.createTable('house_numbers', (table) => {
    addReference(table, 'place_id', 'places');
    table.string('number', 20).notNullable();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.primary(['place_id', 'number']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('house_numbers').dropTable('place_terms').dropTable('places');
}
