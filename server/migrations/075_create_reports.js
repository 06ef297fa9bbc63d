import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('reports', (table) => {
    table.bigIncrements('id');
    addReference(table, 'reporter_id', 'users', 'SET NULL');
    addReference(table, 'author_id', 'users', 'SET NULL');
    table.string('target_type', 20).notNullable();
    table.bigInteger('target_id').unsigned().notNullable();
    table.string('reason', 20).notNullable();
    table.string('details', 500);
    table.json('snapshot');
    table.enum('status', ['open', 'resolved']).notNullable().defaultTo('open').index();
    addInstant(table, 'created_at').notNullable();
    table.index(['target_type', 'target_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('reports');
}
