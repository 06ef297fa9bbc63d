/**
 * Knex modifier that drops the rows whose `userColumn` is a user who blocked `viewerId` or whom
 * `viewerId` blocked. A guest (no `viewerId`) sees every row.
 * @example query.modify(excludeBlockedUsers, viewerId, 'tips.userId')
 */
export function excludeBlockedUsers(query, viewerId, userColumn) {
  if (!viewerId) {
    return;
  }
  query.whereRaw(
    `NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ? AND blocked_id = ??)
     AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ?? AND blocked_id = ?)`,
    [viewerId, userColumn, userColumn, viewerId],
  );
}

export async function isBlockedBetween(connection, firstUserId, secondUserId) {
  const block = await connection('blocks')
    .where({ blockerId: firstUserId, blockedId: secondUserId })
    .orWhere({ blockerId: secondUserId, blockedId: firstUserId })
    .first('id');
  return Boolean(block);
}
