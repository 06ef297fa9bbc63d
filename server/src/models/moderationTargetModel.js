/** The table of each target type that has a name, and the column that holds it. */
const NAME_SOURCES = {
  listing: { tableName: 'listings', column: 'name' },
  claim: { tableName: 'listingClaims', column: 'listings.name', needsListing: true },
  ad: { tableName: 'ads', column: 'title' },
  galleryPhoto: { tableName: 'galleryPhotos', column: 'caption' },
  member: { tableName: 'users', column: 'displayName' },
  ticket: { tableName: 'tickets', column: 'subject' },
  article: { tableName: 'articles', column: 'title' },
  event: { tableName: 'events', column: 'title' },
  channel: { tableName: 'channels', column: 'name' },
  banner: { tableName: 'banners', column: 'title' },
  provider: { tableName: 'utilityProviders', column: 'name' },
};

/** Returns the current names of the existing rows among `targetIds`, keyed by id. */
export async function findTargetNames(connection, targetType, targetIds) {
  if (!NAME_SOURCES[targetType]) {
    return {};
  }
  const { tableName, column, needsListing } = NAME_SOURCES[targetType];
  const query = connection({ targets: tableName })
    .whereIn('targets.id', targetIds)
    .select('targets.id', { name: column });
  if (needsListing) {
    query.join('listings', 'listings.id', 'targets.listingId');
  }
  return Object.fromEntries((await query).map(({ id, name }) => [id, name]));
}
