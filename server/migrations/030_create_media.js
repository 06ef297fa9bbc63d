import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('media', (table) => {
    table.string('id', 32).primary();
    addReference(table, 'user_id', 'users', 'SET NULL');
    table.enum('type', ['photo', 'video']).notNullable();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.integer('reference_count').notNullable().defaultTo(0);
    addInstant(table, 'created_at').notNullable();
    table.index(['reference_count', 'created_at']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('media');
}
