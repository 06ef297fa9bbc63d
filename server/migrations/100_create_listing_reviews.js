import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  // An approved revision or claim is applied to its listing and deleted.
  await knex.schema.createTable('listing_revisions', (table) => {
    table.bigIncrements('id');
    addReference(table, 'listing_id', 'listings');
    table.json('details').notNullable();
    table.enum('status', ['pending', 'rejected']).notNullable().index();
    table.string('reject_reason', 500);
    addInstant(table, 'created_at').notNullable();
    table.unique(['listing_id']);
  });
  await knex.schema.createTable('listing_claims', (table) => {
    table.bigIncrements('id');
    addReference(table, 'listing_id', 'listings');
    addReference(table, 'user_id', 'users');
    table.string('phone', 20).notNullable();
    table.string('evidence', 500).notNullable();
    table.enum('status', ['pending', 'rejected']).notNullable().index();
    table.string('reject_reason', 500);
    addInstant(table, 'created_at').notNullable();
    table.unique(['listing_id', 'user_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('listing_claims').dropTable('listing_revisions');
}
