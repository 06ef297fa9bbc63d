function selectBlock(subquery, { blockerId, blockedId }) {
  subquery
    .select('blocks.id')
    .from('blocks')
    .where({ 'blocks.blockerId': blockerId, 'blocks.blockedId': blockedId });
}

/**
 * Knex modifier that drops the rows whose `userColumn` is a user who blocked `viewerId` or whom
 * `viewerId` blocked. A guest (no `viewerId`) sees every row.
 * @example query.modify(excludeBlockedUsers, viewerId, 'tips.userId')
 */
export function excludeBlockedUsers(query, viewerId, userColumn) {
  if (!viewerId) {
    return;
  }
  const otherId = query.client.ref(userColumn);
  query
    .whereNotExists((subquery) =>
      selectBlock(subquery, { blockerId: viewerId, blockedId: otherId }),
    )
    .whereNotExists((subquery) =>
      selectBlock(subquery, { blockerId: otherId, blockedId: viewerId }),
    );
}

export async function isBlockedBetween(connection, firstUserId, secondUserId) {
  const block = await connection('blocks')
    .where({ blockerId: firstUserId, blockedId: secondUserId })
    .orWhere({ blockerId: secondUserId, blockedId: firstUserId })
    .first('id');
  return Boolean(block);
}
