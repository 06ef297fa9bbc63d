import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('notifications', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.bigInteger('actor_id').unsigned().references('users.id').onDelete('CASCADE');
    table.string('topic', 20).notNullable();
    table.string('type', 50).notNullable();
    table.json('params').notNullable();
    table.string('link', 200).notNullable();
    table.boolean('is_read').notNullable().defaultTo(false);
    addInstant(table, 'created_at').notNullable();
    table.index(['user_id', 'id']);
    table.index(['user_id', 'is_read']);
  });
  await knex.schema.createTable('outbox', (table) => {
    table.bigIncrements('id');
    addReference(table, 'notification_id', 'notifications');
    table.enum('channel', ['sms', 'email', 'push']).notNullable();
    table.integer('attempt_count').notNullable().defaultTo(0);
    addInstant(table, 'next_attempt_at').notNullable().index();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('outbox').dropTable('notifications');
}
