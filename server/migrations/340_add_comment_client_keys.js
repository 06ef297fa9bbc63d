export async function up(knex) {
  await knex.schema.alterTable('comments', (table) => {
    table.string('client_key', 64).collate('utf8mb4_bin');
    table.unique(['client_key', 'user_id']);
  });
}

export async function down(knex) {
  await knex.schema.alterTable('comments', (table) => {
    table.dropUnique(['client_key', 'user_id']);
    table.dropColumn('client_key');
  });
}
