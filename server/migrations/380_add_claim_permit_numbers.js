export async function up(knex) {
  await knex.schema.alterTable('listing_claims', (table) => {
    table.string('permit_number', 40);
  });
}

export async function down(knex) {
  await knex.schema.alterTable('listing_claims', (table) => {
    table.dropColumn('permit_number');
  });
}
