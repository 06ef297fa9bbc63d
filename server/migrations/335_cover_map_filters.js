const CATEGORY_ORDER_COLUMNS = ['status', 'category', 'sort_key'];

// With these trailing columns, MySQL filters the listings of a viewport without reading the rows.
const FILTER_COLUMNS = [
  'lat',
  'lng',
  'open_hour_mask',
  'price_level',
  'min_price_kurus',
  'subcategory',
];

export async function up(knex) {
  await knex.raw(
    `ALTER TABLE listings DROP INDEX by_category, ADD INDEX by_category (??),
      ADD INDEX by_category_quadkey (??)`,
    [
      [...CATEGORY_ORDER_COLUMNS, 'id', 'quadkey', ...FILTER_COLUMNS],
      ['status', 'category', 'quadkey', ...FILTER_COLUMNS],
    ],
  );
}

export async function down(knex) {
  await knex.raw(
    'ALTER TABLE listings DROP INDEX by_category_quadkey, DROP INDEX by_category, ADD INDEX by_category (??)',
    [CATEGORY_ORDER_COLUMNS],
  );
}
