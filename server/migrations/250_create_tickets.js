import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('tickets', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.string('subject', 100).notNullable();
    table.enum('status', ['open', 'answered', 'closed']).notNullable();
    addInstant(table, 'updated_at').notNullable();
    table.index(['status', 'updated_at']);
  });

  await knex.schema.createTable('ticket_messages', (table) => {
    table.bigIncrements('id');
    addReference(table, 'ticket_id', 'tickets');
    table.enum('sender_role', ['member', 'moderator']).notNullable();
    table.text('text').notNullable();
    table.string('screenshot_id', 32);
    addInstant(table, 'created_at').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('ticket_messages').dropTable('tickets');
}
