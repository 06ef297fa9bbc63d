import { addReference } from '../src/utils/schemaColumns.js';

const UTILITIES = ['water', 'gas', 'electricity', 'internet'];

export async function up(knex) {
  await knex.schema.createTable('utility_providers', (table) => {
    table.bigIncrements('id');
    table.string('city', 20).index();
    table.enum('utility', UTILITIES).notNullable();
    table.string('name', 100).notNullable();
    table.string('service_area', 160).notNullable();
    table.string('service_area_tr', 160);
    table.string('service_area_ru', 160);
    table.text('website_url');
    table.text('payment_url');
    table.text('search_text').collate('utf8mb4_bin').notNullable();
  });

  await knex.schema.createTable('bill_reminders', (table) => {
    table.bigIncrements('id');
    addReference(table, 'user_id', 'users');
    table.enum('utility', UTILITIES).notNullable();
    table.string('provider_name', 100).notNullable();
    table.string('subscriber_no', 30).notNullable();
    table.tinyint('due_day').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('bill_reminders').dropTable('utility_providers');
}
