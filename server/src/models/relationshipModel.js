const REVERSE_FRIENDSHIPS = { none: 'none', requested: 'received', accepted: 'accepted' };

function saveRelationship(connection, pair, changes) {
  return connection('relationships')
    .insert({ ...pair, ...changes })
    .onConflict()
    .merge(changes);
}

/** Returns the state of the friendship as `userId` sees it. */
export async function getFriendship(connection, { userId, otherId }) {
  const row = await connection('relationships').where({ userId, otherId }).first('friendship');
  return row?.friendship ?? 'none';
}

/** Lists the friends, friend requests and follows of `userId`, by the other member's name. */
export function listRelationships(connection, userId) {
  return connection('relationships')
    .join('users', 'users.id', 'otherId')
    .where({ userId })
    .where((relation) => relation.whereNot({ friendship: 'none' }).orWhere({ isFollowing: true }))
    .select('displayName', 'friendship', 'isFollowing');
}

/** Writes both directions of a friendship. `friendship` is the state as `userId` sees it. */
export async function setFriendship(connection, { userId, otherId }, friendship) {
  await saveRelationship(connection, { userId, otherId }, { friendship });
  await saveRelationship(
    connection,
    { userId: otherId, otherId: userId },
    { friendship: REVERSE_FRIENDSHIPS[friendship] },
  );
}

export function setFollowing(connection, { userId, otherId }, isFollowing) {
  return saveRelationship(connection, { userId, otherId }, { isFollowing });
}

export function deleteRelationships(connection, { userId, otherId }) {
  const userIds = [userId, otherId];
  return connection('relationships')
    .whereIn('userId', userIds)
    .whereIn('otherId', userIds)
    .delete();
}
