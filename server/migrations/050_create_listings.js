import { addInstant, addReference, createTermTable } from '../src/utils/schemaColumns.js';

const CATEGORIES = [
  'restaurant',
  'shop',
  'entertainment',
  'hotel',
  'housing',
  'hospital',
  'pharmacy',
  'state',
  'taxi',
  'rental',
];

// The trailing columns let MySQL apply a list's filters without reading the rows.
const SORT_AND_FILTER_COLUMNS = [
  'sort_key',
  'id',
  'open_hour_mask',
  'price_level',
  'min_price_kurus',
  'subcategory',
  'district',
];

export async function up(knex) {
  await knex.schema.createTable('listings', (table) => {
    table.bigIncrements('id');
    addReference(table, 'owner_id', 'users', 'SET NULL');
    table.enum('status', ['pending', 'approved', 'rejected', 'hidden']).notNullable();
    table.string('reject_reason', 500);
    table.enum('category', CATEGORIES).notNullable();
    table.string('subcategory', 30).notNullable();
    table.string('name', 160).notNullable();
    table.string('name_en', 160);
    table.string('name_ru', 160);
    table.text('alternative_names').notNullable();
    table.text('description').notNullable();
    table.text('description_tr');
    table.text('description_ru');
    table.string('city', 20).notNullable();
    table.string('district', 60);
    table.string('address', 300);
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.bigInteger('quadkey').unsigned().notNullable();
    table.string('phone', 20);
    table.string('website', 500);
    table.string('hours', 2000);
    table.integer('open_hour_mask').unsigned().notNullable();
    table.tinyint('price_level');
    table.string('photo_ids', 400).notNullable();
    table.string('artwork', 40);
    table.string('permit_number', 40);
    table.integer('min_price_kurus').unsigned();
    table.boolean('is_on_duty').notNullable().defaultTo(false);
    table.integer('rating_sum').notNullable().defaultTo(0);
    table.integer('rating_count').notNullable().defaultTo(0);
    table.integer('prominence').notNullable().defaultTo(0);
    table.integer('sort_key').notNullable();
    table.string('search_text', 1000).collate('utf8mb4_bin').notNullable();
    table.text('attribution');
    addInstant(table, 'edited_at');
    addInstant(table, 'created_at').notNullable();
    addInstant(table, 'updated_at').notNullable();
    table.index(['status', 'sort_key'], 'by_sort_key');
    table.index(['status', 'category', 'sort_key'], 'by_category');
    table.index(['status', 'category', 'is_on_duty', 'lat', 'lng'], 'by_duty');
    table.index(['status', 'city', ...SORT_AND_FILTER_COLUMNS], 'by_city');
    table.index(['status', 'city', 'category', ...SORT_AND_FILTER_COLUMNS], 'by_city_category');
    table.index(
      ['status', 'quadkey', 'category', 'lat', 'lng', 'city', 'open_hour_mask'],
      'by_quadkey',
    );
    table.index(
      ['status', 'city', 'category', 'quadkey', 'lat', 'lng', 'open_hour_mask'],
      'by_city_quadkey',
    );
  });
  await createTermTable(knex, 'listing_terms');
  await knex.schema.createTable('opening_intervals', (table) => {
    addReference(table, 'listing_id', 'listings');
    table.smallint('start_minute').notNullable();
    table.smallint('end_minute').notNullable();
    table.primary(['listing_id', 'start_minute', 'end_minute']);
  });
  await knex.schema.createTable('map_cells', (table) => {
    table.tinyint('level').notNullable();
    table.bigInteger('cell').unsigned().notNullable();
    table.enum('category', CATEGORIES).notNullable();
    table.integer('listing_count').notNullable();
    table.bigInteger('id_sum').notNullable();
    table.double('lat_sum').notNullable();
    table.double('lng_sum').notNullable();
    table.primary(['level', 'cell', 'category']);
  });
  await knex.schema.createTable('word_variants', (table) => {
    table.string('variant', 24).collate('utf8mb4_bin').notNullable();
    table.string('word', 24).collate('utf8mb4_bin').notNullable();
    table.primary(['variant', 'word']);
  });
}

export async function down(knex) {
  for (const tableName of [
    'word_variants',
    'map_cells',
    'opening_intervals',
    'listing_terms',
    'listings',
  ]) {
    await knex.schema.dropTable(tableName);
  }
}
