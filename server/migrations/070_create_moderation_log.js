import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('moderation_actions', (table) => {
    table.bigIncrements('id');
    addReference(table, 'moderator_id', 'users', 'SET NULL');
    table.string('action', 20).notNullable();
    table.string('target_type', 20).notNullable();
    table.string('target_id', 32).notNullable();
    table.string('reason', 500);
    addInstant(table, 'created_at').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('moderation_actions');
}
