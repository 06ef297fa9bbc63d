import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('users', (table) => {
    table.bigIncrements('id');
    table.string('display_name', 50).notNullable().defaultTo('');
    table.string('search_name', 200).collate('utf8mb4_bin').notNullable().defaultTo('');
    table.string('email', 254).unique();
    table.string('phone', 20).unique();
    table.enum('role', ['member', 'business', 'moderator']).notNullable().defaultTo('member');
    table.string('city', 20).notNullable().defaultTo('istanbul');
    table.string('language', 2).notNullable().defaultTo('en');
    table.string('avatar_id', 32);
    table.json('notification_settings').notNullable();
    addInstant(table, 'suspended_at');
    table.string('suspension_reason', 500);
    addInstant(table, 'created_at').notNullable();
  });
  await knex.schema.createTable('sessions', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.string('token_hash', 64).notNullable().unique();
    table.string('push_token', 512).collate('utf8mb4_bin').unique();
    addInstant(table, 'created_at').notNullable();
  });
  await knex.schema.createTable('verification_codes', (table) => {
    table.string('contact', 254).primary();
    table.string('code_hash', 64).notNullable();
    table.integer('attempt_count').notNullable().defaultTo(0);
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'expires_at').notNullable().index();
  });
  await knex.schema.createTable('blocks', (table) => {
    table.bigIncrements('id');
    addReference(table, 'blocker_id', 'users');
    addReference(table, 'blocked_id', 'users');
    addInstant(table, 'created_at').notNullable();
    table.unique(['blocker_id', 'blocked_id']);
  });
  // The columns are those that rate-limiter-flexible expects.
  await knex.schema.createTable('rate_limits', (table) => {
    table.string('key', 255).primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire').unsigned();
  });
}

export async function down(knex) {
  for (const tableName of ['rate_limits', 'blocks', 'verification_codes', 'sessions', 'users']) {
    await knex.schema.dropTable(tableName);
  }
}
