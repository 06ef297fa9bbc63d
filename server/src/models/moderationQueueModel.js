import { mapValues } from 'lodash-es';

/** The table of each queue, and the status of the rows that wait for a moderator. */
const QUEUES = {
  listings: { tableName: 'listingRevisions', status: 'pending' },
  claims: { tableName: 'listingClaims', status: 'pending' },
  ads: { tableName: 'ads', status: 'pending' },
  photos: { tableName: 'galleryPhotos', status: 'pending' },
  tickets: { tableName: 'tickets', status: 'open' },
  reports: { tableName: 'reports', status: 'open' },
};

export async function countQueueItems(connection) {
  const subqueries = mapValues(QUEUES, ({ tableName, status }) =>
    connection(tableName).where({ status }).count(),
  );
  return mapValues(await connection.first(subqueries), Number);
}
