import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('favorites', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.enum('target_type', ['listing', 'event']).notNullable();
    table.bigInteger('target_id').unsigned().notNullable();
    addInstant(table, 'last_seen_at').notNullable();
    table.unique(['user_id', 'target_type', 'target_id']);
    table.index(['target_type', 'target_id']);
  });
  await knex.schema.createTable('tips', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.bigInteger('listing_id').unsigned().references('listings.id').onDelete('CASCADE');
    table.string('city', 20).index();
    table.string('text', 500).notNullable();
    table.tinyint('rating');
    table.boolean('is_from_booking').notNullable().defaultTo(false);
    addInstant(table, 'created_at').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('tips').dropTable('favorites');
}
