import { fetchPage } from '../utils/paging.js';
import { tokenizeText } from '../utils/searchText.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS, USER_WORD_INDEX } from './userModel.js';
import { filterByLongestWord } from './wordIndex.js';

const NAME_ORDER = [
  { column: 'users.searchName', order: 'asc' },
  { column: 'users.id', order: 'asc', property: 'authorId' },
];

const RELATION_FILTERS = {
  friends: (query) => query.where('relationships.friendship', 'accepted'),
  requests: (query) => query.whereIn('relationships.friendship', ['received', 'requested']),
  following: (query) => query.where('relationships.isFollowing', true),
  followers: (query, viewerId) =>
    query.whereIn('users.id', (followers) =>
      followers
        .select('userId')
        .from('relationships')
        .where({ otherId: viewerId, isFollowing: true }),
    ),
};

/** Selects the members whom `viewerId` may see, with the viewer's relationship to each. */
function selectVisibleMembers(connection, viewerId) {
  return connection('users')
    .leftJoin('relationships', (join) =>
      join.on('relationships.otherId', 'users.id').andOnVal('relationships.userId', viewerId),
    )
    .select(
      AUTHOR_COLUMNS,
      'users.searchName',
      'users.city',
      'relationships.friendship',
      'relationships.isFollowing',
    )
    .whereNull('users.suspendedAt')
    .whereNot('users.displayName', '')
    .modify(excludeBlockedUsers, viewerId, 'users.id');
}

/** Finds the members whose name has a word that starts with each word of `q`. */
export async function searchMembers(connection, viewerId, { q = '', ...paging }) {
  const words = tokenizeText(q);
  if (words.length === 0) {
    return { items: [], nextCursor: null };
  }
  const query = selectVisibleMembers(connection, viewerId)
    .whereNot('users.id', viewerId)
    .modify(filterByLongestWord, USER_WORD_INDEX, q);
  for (const word of words) {
    query.whereRaw("CONCAT(' ', users.search_name) LIKE ?", [`% ${word}%`]);
  }
  return fetchPage(query, paging, NAME_ORDER);
}

/** Lists the members in the viewer's city who have public posts and are not the viewer's friends. */
export function listSuggestedMembers(connection, viewer, paging) {
  const query = selectVisibleMembers(connection, viewer.id)
    .whereNot('users.id', viewer.id)
    .where('users.city', viewer.city)
    .whereRaw("NOT (relationships.friendship <=> 'accepted')")
    .whereExists(
      connection('posts').where({ userId: connection.ref('users.id'), audience: 'everyone' }),
    );
  return fetchPage(query, paging, [{ column: 'users.id', order: 'desc', property: 'authorId' }]);
}

/** @param {{ relation: keyof typeof RELATION_FILTERS, cursor?: string, limit: number }} options */
export function listRelatedMembers(connection, viewerId, { relation, ...paging }) {
  const query = selectVisibleMembers(connection, viewerId).modify(
    RELATION_FILTERS[relation],
    viewerId,
  );
  return fetchPage(query, paging, NAME_ORDER);
}

export function findVisibleMember(connection, viewerId, memberId) {
  return selectVisibleMembers(connection, viewerId).where('users.id', memberId).first();
}

export function findMemberProfile(connection, viewerId, memberId) {
  const countRelatedMembers = (relatedColumn, condition) =>
    connection('relationships')
      .join({ related: 'users' }, 'related.id', relatedColumn)
      .whereNull('related.suspendedAt')
      .where(condition)
      .count();
  return selectVisibleMembers(connection, viewerId)
    .where('users.id', memberId)
    .first(
      'users.createdAt',
      countRelatedMembers('otherId', { userId: memberId, friendship: 'accepted' }).as(
        'friendCount',
      ),
      countRelatedMembers('userId', { otherId: memberId, isFollowing: true }).as('followerCount'),
      connection('tips').where({ userId: memberId }).count().as('tipCount'),
    );
}

/** Locks two users' rows in the order of their ids. Returns one row if the ids are equal. */
export function lockUserPair(transaction, userId, otherId) {
  return transaction('users')
    .select('id', 'suspendedAt')
    .whereIn('id', [userId, otherId])
    .orderBy('id')
    .forUpdate();
}
