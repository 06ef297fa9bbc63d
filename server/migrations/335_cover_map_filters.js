const CATEGORY_ORDER_COLUMNS = ['status', 'category', 'sort_key'];

// The trailing columns let MySQL find the leading matches of a viewport without reading the rows.
const MAP_COLUMNS = [
  'id',
  'lat',
  'lng',
  'quadkey',
  'open_hour_mask',
  'price_level',
  'min_price_kurus',
  'subcategory',
];

function replaceCategoryIndex(knex, columns) {
  return knex.raw('ALTER TABLE listings DROP INDEX by_category, ADD INDEX by_category (??)', [
    columns,
  ]);
}

export async function up(knex) {
  await replaceCategoryIndex(knex, [...CATEGORY_ORDER_COLUMNS, ...MAP_COLUMNS]);
}

export async function down(knex) {
  await replaceCategoryIndex(knex, CATEGORY_ORDER_COLUMNS);
}
