import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('ads', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.string('title', 80).notNullable();
    table.text('description').notNullable();
    table.string('category', 20).notNullable();
    table.bigInteger('price_kurus').unsigned();
    table.string('city', 20).notNullable();
    table.string('photo_ids', 400).notNullable();
    table.enum('contact_method', ['chat', 'phone']).notNullable();
    table.string('phone', 20);
    table.enum('status', ['pending', 'active', 'sold', 'rejected', 'expired']).notNullable();
    table.string('reject_reason', 500);
    table.integer('version').notNullable().defaultTo(1);
    table.text('search_text').collate('utf8mb4_bin').notNullable();
    table.string('client_key', 64);
    addInstant(table, 'submitted_at').notNullable();
    addInstant(table, 'published_at');
    addInstant(table, 'expires_at');
    table.unique(['user_id', 'client_key']);
    table.index(['status', 'published_at']);
    table.index(['status', 'city', 'published_at']);
    table.index(['status', 'city', 'category', 'published_at']);
    table.index(['status', 'expires_at']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('ads');
}
