import { addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('banners', (table) => {
    table.bigIncrements('id');
    table.string('title', 80).notNullable();
    table.string('photo_id', 32).notNullable();
    addReference(table, 'listing_id', 'listings', 'SET NULL');
    table.text('url');
    table.string('city', 20);
    table.date('start_date').notNullable();
    table.date('end_date').notNullable().index();
    table.integer('view_count').unsigned().notNullable().defaultTo(0);
    table.integer('tap_count').unsigned().notNullable().defaultTo(0);
    table.text('search_text').collate('utf8mb4_bin').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('banners');
}
