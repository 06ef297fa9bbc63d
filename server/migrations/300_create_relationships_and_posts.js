import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  // One row per direction. `friendship` is the state as `user_id` sees it.
  await knex.schema.createTable('relationships', (table) => {
    addReference(table, 'user_id', 'users');
    addReference(table, 'other_id', 'users');
    table
      .enum('friendship', ['none', 'requested', 'received', 'accepted'])
      .notNullable()
      .defaultTo('none');
    table.boolean('is_following').notNullable().defaultTo(false);
    table.primary(['user_id', 'other_id']);
  });
  await knex.schema.createTable('posts', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.string('client_key', 64).collate('utf8mb4_bin');
    table.enum('audience', ['friends', 'everyone']).notNullable().defaultTo('friends');
    table.string('city', 20);
    table.string('text', 2000).notNullable();
    table.json('media').notNullable();
    table.integer('like_count').notNullable().defaultTo(0);
    table.integer('comment_count').notNullable().defaultTo(0);
    addInstant(table, 'created_at').notNullable();
    table.index(['user_id', 'id', 'audience'], 'by_author');
    table.unique(['client_key', 'user_id']);
  });
  await knex.schema.createTable('post_likes', (table) => {
    addReference(table, 'user_id', 'users');
    addReference(table, 'post_id', 'posts');
    table.primary(['user_id', 'post_id']);
  });
  await knex.schema.createTable('comments', (table) => {
    table.bigIncrements('id');
    addReference(table, 'post_id', 'posts');
    addReference(table, 'user_id', 'users');
    table.string('text', 500).notNullable();
    addInstant(table, 'created_at').notNullable();
  });
}

export async function down(knex) {
  await knex.schema
    .dropTable('comments')
    .dropTable('post_likes')
    .dropTable('posts')
    .dropTable('relationships');
}
