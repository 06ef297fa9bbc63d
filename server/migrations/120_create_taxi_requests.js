import { addInstant, addReference } from '../src/utils/schemaColumns.js';

const STATUSES = ['sent', 'accepted', 'declined', 'arrived', 'done', 'cancelled', 'expired'];

export async function up(knex) {
  await knex.schema.createTable('taxi_requests', (table) => {
    table.bigIncrements('id');
    addReference(table, 'listing_id', 'listings');
    addReference(table, 'user_id', 'users', 'SET NULL');
    table.json('pickup');
    table.json('dropoff');
    addInstant(table, 'pickup_at').notNullable();
    table.boolean('is_scheduled').notNullable();
    table.enum('status', STATUSES).notNullable();
    table.enum('closed_by', ['member', 'owner', 'system']);
    table.string('plate', 15);
    table.string('client_key', 64);
    addInstant(table, 'expires_at').notNullable();
    addInstant(table, 'accepted_at');
    addInstant(table, 'estimated_arrival_at');
    addInstant(table, 'arrived_at');
    addInstant(table, 'closed_at');
    addInstant(table, 'created_at').notNullable();
    table.unique(['user_id', 'client_key']);
    table.index(['listing_id', 'status']);
    table.index(['status', 'expires_at']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('taxi_requests');
}
