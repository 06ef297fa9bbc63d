export async function up(knex) {
  await knex.schema.alterTable('moderation_actions', (table) => {
    table.string('deleted_target_name', 160);
  });
}

export async function down(knex) {
  await knex.schema.alterTable('moderation_actions', (table) => {
    table.dropColumn('deleted_target_name');
  });
}
