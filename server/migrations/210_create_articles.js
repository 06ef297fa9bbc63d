import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('articles', (table) => {
    table.bigIncrements('id');
    table.string('slug', 80).notNullable();
    table.string('language', 2).notNullable();
    table.enum('type', ['guide', 'relocation', 'faqTourist', 'faqResident', 'news']).notNullable();
    table.string('topic', 20).notNullable();
    table.tinyint('topic_index').notNullable();
    table.string('title', 140).notNullable();
    table.string('summary', 400).notNullable();
    table.text('body', 'mediumtext').notNullable();
    table.smallint('reading_minutes').notNullable();
    table.json('tags').notNullable();
    table.json('linked_listing_ids').notNullable();
    table.string('city', 20);
    table.string('icon', 30);
    table.string('artwork', 40);
    table.string('photo_id', 32);
    addInstant(table, 'published_at').notNullable();
    addInstant(table, 'updated_at').notNullable();
    table.unique(['slug', 'language']);
    table.index(['type', 'published_at']);
    table.index(['topic_index']);
  });

  await knex.schema.createTable('article_terms', (table) => {
    table.string('term', 24).collate('utf8mb4_bin').notNullable();
    addReference(table, 'article_id', 'articles');
    table.smallint('weight').notNullable();
    table.primary(['term', 'article_id']);
  });
}

export async function down(knex) {
  await knex.schema.dropTable('article_terms').dropTable('articles');
}
