/**
 * Adds a foreign key to the `id` of `referencedTable`. The column is nullable only when
 * `onDelete` is 'SET NULL'. Released migrations call this function, so its output must not change.
 */
export function addReference(table, column, referencedTable, onDelete = 'CASCADE') {
  const definition = table.bigInteger(column).unsigned();
  if (onDelete !== 'SET NULL') {
    definition.notNullable();
  }
  table.foreign(column).references('id').inTable(referencedTable).onDelete(onDelete);
}

/** Adds a nullable UTC instant with millisecond precision. */
export function addInstant(table, column) {
  return table.datetime(column, { precision: 3 });
}

/** Creates a table for `models/termIndex.js`. */
export function createTermTable(knex, tableName) {
  return knex.schema.createTable(tableName, (table) => {
    table.string('term', 24).collate('utf8mb4_bin').notNullable();
    table.integer('sort_key').notNullable();
    table.bigInteger('item_id').unsigned().notNullable();
    table.string('city', 20).notNullable();
    table.bigInteger('signature').unsigned().notNullable();
    table.primary(['term', 'sort_key', 'item_id']);
    table.index(['term', 'city', 'sort_key', 'item_id', 'signature'], 'by_city');
  });
}
