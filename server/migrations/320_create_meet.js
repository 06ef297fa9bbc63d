import { addInstant, addReference } from '../src/utils/schemaColumns.js';

export async function up(knex) {
  await knex.schema.createTable('meet_profiles', (table) => {
    table.bigInteger('id').unsigned().primary();
    addReference(table, 'user_id', 'users');
    table.string('display_name', 30).notNullable();
    table.tinyint('age').notNullable();
    table.enum('gender', ['woman', 'man', 'other']).notNullable();
    table.string('city', 20).notNullable();
    table.enum('purpose', ['friends', 'dating']).notNullable();
    table.json('interests').notNullable();
    table.string('photo_id', 32).notNullable();
    table.enum('preferred_gender', ['woman', 'man', 'any']).notNullable();
    table.tinyint('min_age').notNullable();
    table.tinyint('max_age').notNullable();
    table.boolean('is_visible').notNullable();
    addInstant(table, 'consented_at');
    table.unique(['user_id']);
    table.index(['city', 'purpose', 'is_visible']);
  });
  await knex.schema.createTable('meet_swipes', (table) => {
    addReference(table, 'from_id', 'meet_profiles');
    addReference(table, 'to_id', 'meet_profiles');
    table.boolean('is_like').notNullable();
    addInstant(table, 'created_at').notNullable();
    table.primary(['from_id', 'to_id']);
  });
  // A block made in Meet keeps the profile's name, which the list shows after the profile is deleted.
  await knex.schema.alterTable('blocks', (table) => {
    addReference(table, 'meet_profile_id', 'meet_profiles', 'SET NULL');
    table.string('meet_name', 30);
  });
}

export async function down(knex) {
  await knex.schema.alterTable('blocks', (table) => {
    table.dropForeign('meet_profile_id');
    table.dropColumns('meet_profile_id', 'meet_name');
  });
  await knex.schema.dropTable('meet_swipes').dropTable('meet_profiles');
}
