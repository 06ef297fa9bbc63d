export async function up(knex) {
  await knex.schema.createTable('seed_records', (table) => {
    table.string('seed_name', 40).notNullable();
    table.string('record_key', 250).collate('utf8mb4_bin').notNullable();
    table.primary(['seed_name', 'record_key']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('seed_records');
}
