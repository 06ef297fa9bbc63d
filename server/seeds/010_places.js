import { insertNewPlaces } from '../src/models/placeModel.js';
import { REFERENCE_PLACES } from '../src/utils/areas.js';

export async function seed(knex) {
  await knex.transaction((transaction) => insertNewPlaces(transaction, REFERENCE_PLACES));
}
