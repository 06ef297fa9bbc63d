import { addInstant, addReference } from '../src/utils/schemaColumns.js';

// MySQL sorts an enum by position but compares it as text. Keyset paging needs both to agree.
const STATUSES_IN_ALPHABETICAL_ORDER = [
  'cancelled',
  'completed',
  'confirmed',
  'declined',
  'requested',
];

export async function up(knex) {
  await knex.schema.createTable('offers', (table) => {
    table.bigIncrements('id');
    addReference(table, 'listing_id', 'listings');
    table.string('name', 80).notNullable();
    table.string('photo_id', 32);
    table.tinyint('capacity').notNullable();
    table.smallint('quantity').notNullable();
    table.integer('price_kurus').unsigned().notNullable();
    // Copies of the listing's columns, so that one index lists a city's offers in price order.
    table.string('category', 20).notNullable();
    table.string('city', 20).notNullable();
    table.index(['category', 'city', 'price_kurus', 'listing_id', 'capacity'], 'by_price');
    table.index(['listing_id', 'price_kurus', 'id', 'capacity'], 'by_listing');
  });
  await knex.schema.createTable('blocked_dates', (table) => {
    addReference(table, 'offer_id', 'offers');
    table.date('date').notNullable();
    table.primary(['offer_id', 'date']);
  });
  await knex.schema.createTable('bookings', (table) => {
    table.bigIncrements('id');
    table.enum('kind', ['hotel', 'housing', 'rental']).notNullable();
    addReference(table, 'listing_id', 'listings');
    addReference(table, 'user_id', 'users', 'SET NULL');
    addReference(table, 'offer_id', 'offers', 'SET NULL');
    table.string('offer_name', 80);
    table.integer('unit_price_kurus').unsigned();
    table.bigInteger('total_kurus').unsigned();
    table.date('start_date').notNullable();
    table.date('end_date').notNullable();
    table.tinyint('guest_count').notNullable();
    table.string('note', 500).notNullable();
    table.json('pickup');
    table.enum('status', STATUSES_IN_ALPHABETICAL_ORDER).notNullable();
    table.enum('closed_by', ['member', 'owner', 'system']);
    table.string('reason', 500);
    table.string('client_key', 64);
    addInstant(table, 'expires_at').notNullable();
    addInstant(table, 'confirmed_at');
    addInstant(table, 'closed_at');
    addInstant(table, 'created_at').notNullable();
    table.unique(['user_id', 'client_key']);
    table.index(['listing_id', 'status']);
    table.index(['status', 'expires_at']);
    table.index(['status', 'end_date']);
  });
  // One row per night of a confirmed booking.
  await knex.schema.createTable('booked_dates', (table) => {
    addReference(table, 'offer_id', 'offers');
    table.date('date').notNullable();
    addReference(table, 'booking_id', 'bookings');
    table.primary(['offer_id', 'date', 'booking_id']);
  });
}

export async function down(knex) {
  for (const tableName of ['booked_dates', 'bookings', 'blocked_dates', 'offers']) {
    await knex.schema.dropTable(tableName);
  }
}
