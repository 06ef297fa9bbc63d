import { guestApi } from './api.js';

export async function listListingNames(query) {
  const response = await guestApi.get('/listings').query(query).expect(200);
  return response.body.items.map((listing) => listing.name);
}

/** Follows `nextCursor` to the end of a list and returns all items. */
export async function fetchAllPages(client, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
