import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('gallery_photos', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    addReference(table, 'listing_id', 'listings', 'SET NULL');
    table.string('media_id', 32).notNullable().unique();
    table.string('caption', 200).notNullable();
    table.string('city', 20).notNullable();
    table
      .enum('status', ['pending', 'approved', 'rejected'])
      .notNullable()
      .defaultTo('pending')
      .index();
    table.string('reject_reason', 500);
    addInstant(table, 'created_at').notNullable();
    table.index(['city', 'status']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('gallery_photos');
}
