import { addReference } from '../src/utils/schemaColumns.js';

const BATCH_SIZE = 500;
const MAX_WORD_LENGTH = 24;
const INDEXES = [
  { wordTable: 'ad_words', itemTable: 'ads', textColumn: 'search_text' },
  { wordTable: 'user_words', itemTable: 'users', textColumn: 'search_name' },
];

/** `text` holds normalized words, separated by spaces. */
function listWordRows({ id, text }) {
  const words = text.match(/\S+/g) ?? [];
  return words.map((word) => ({ word: [...word].slice(0, MAX_WORD_LENGTH).join(''), itemId: id }));
}

async function indexStoredItems(knex, { wordTable, itemTable, textColumn }) {
  const fetchItems = (afterId) =>
    knex(itemTable)
      .select('id', { text: textColumn })
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(BATCH_SIZE);

  let items = await fetchItems(0);
  while (items.length > 0) {
    const rows = items.flatMap(listWordRows);
    if (rows.length > 0) {
      await knex(wordTable).insert(rows).onConflict().ignore();
    }
    items = await fetchItems(items.at(-1).id);
  }
}

export async function up(knex) {
  for (const index of INDEXES) {
    await knex.schema.createTable(index.wordTable, (table) => {
      table.string('word', MAX_WORD_LENGTH).collate('utf8mb4_bin').notNullable();
      table.primary(['word', 'item_id']);
      table.index(['item_id', 'word']);
      addReference(table, 'item_id', index.itemTable);
    });
    await indexStoredItems(knex, index);
  }
}

export async function down(knex) {
  for (const { wordTable } of INDEXES) {
    await knex.schema.dropTable(wordTable);
  }
}
