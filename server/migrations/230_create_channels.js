export async function up(knex) {
  await knex.schema.createTable('channels', (table) => {
    table.bigIncrements('id');
    table.string('name', 80).notNullable();
    table.enum('kind', ['tv', 'radio']).notNullable().index();
    table.string('language', 3).notNullable();
    table.string('genre', 20).notNullable();
    table.text('stream_url');
    table.text('page_url').notNullable();
    table.text('search_text').collate('utf8mb4_bin').notNullable();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('channels');
}
