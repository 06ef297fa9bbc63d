import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('conversations', (table) => {
    table.bigIncrements('id');
    // `first_user_id` is the lower of the two ids.
    addReference(table, 'first_user_id', 'users');
    addReference(table, 'second_user_id', 'users');
    table.enum('kind', ['friend', 'match', 'listing', 'ad']).notNullable();
    // The listing or ad of an enquiry. Otherwise 0, since a unique key does not compare nulls.
    table.bigInteger('subject_id').unsigned().notNullable().defaultTo(0);
    table.string('subject_title', 255);
    table.boolean('is_closed').notNullable().defaultTo(false);
    addInstant(table, 'created_at').notNullable();
    table.unique(['first_user_id', 'second_user_id', 'kind', 'subject_id'], {
      indexName: 'by_pair',
    });
  });
  await knex.schema.createTable('participants', (table) => {
    addReference(table, 'user_id', 'users');
    addReference(table, 'conversation_id', 'conversations');
    addReference(table, 'peer_id', 'users');
    table.integer('unread_count').notNullable().defaultTo(0);
    table.bigInteger('last_message_id').unsigned();
    table.bigInteger('last_read_message_id').unsigned();
    // Null keeps an enquiry out of the inbox until it has a message.
    addInstant(table, 'active_at');
    table.primary(['user_id', 'conversation_id']);
    table.index(['user_id', 'active_at', 'conversation_id'], 'by_activity');
  });
  await knex.schema.createTable('messages', (table) => {
    table.bigIncrements('id');
    addReference(table, 'conversation_id', 'conversations');
    addReference(table, 'sender_id', 'users');
    table.string('client_key', 64).collate('utf8mb4_bin');
    table.enum('kind', ['text', 'listing', 'event', 'location']).notNullable().defaultTo('text');
    table.string('text', 2000).notNullable();
    table.bigInteger('target_id').unsigned();
    addInstant(table, 'created_at').notNullable();
    table.unique(['client_key', 'conversation_id', 'sender_id']);
  });
  // A share has the id of the message that announced it. Ending a share deletes its row.
  await knex.schema.createTable('location_shares', (table) => {
    addReference(table, 'id', 'messages');
    addReference(table, 'conversation_id', 'conversations');
    addReference(table, 'from_id', 'users');
    addReference(table, 'to_id', 'users');
    table.specificType('lat', 'double').notNullable();
    table.specificType('lng', 'double').notNullable();
    addInstant(table, 'updated_at').notNullable();
    addInstant(table, 'expires_at').notNullable().index();
    table.primary(['id']);
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('location_shares')
    .dropTable('messages')
    .dropTable('participants')
    .dropTable('conversations');
}
