import { db, insertRow } from '../db.js';
import { createPage, decodeNumericCursor, fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';

const IS_LIKED_COLUMN =
  'EXISTS (SELECT 1 FROM post_likes WHERE post_likes.user_id = ? AND post_id = posts.id) AS is_liked';

// Compiled once: building these subqueries for each request takes measurable time.
const FEED_AUTHORS_SQL = db('relationships')
  .joinRaw('STRAIGHT_JOIN users ON users.id = relationships.other_id AND suspended_at IS NULL')
  .select('otherId', db.raw("friendship = 'accepted' AS is_friend"))
  .whereRaw("user_id = :viewerId AND (friendship = 'accepted' OR is_following)")
  .modify(excludeBlockedUsers, db.raw(':viewerId'), 'relationships.otherId')
  .toString();

// The page's ids come from the index alone, so only the rows of the page are read.
const FEED_PAGE_SQL = `(
    SELECT posts.id FROM (${FEED_AUTHORS_SQL} UNION ALL SELECT :viewerId, TRUE) AS authors
    STRAIGHT_JOIN posts FORCE INDEX (by_author) ON posts.user_id = authors.other_id
    WHERE posts.id < :beforeId AND (authors.is_friend OR posts.audience = 'everyone')
    ORDER BY posts.id DESC LIMIT :rowCount
  ) AS page STRAIGHT_JOIN posts ON posts.id = page.id`;

/** Knex modifier that adds the columns that `serializePost` reads. */
function addPostColumns(query, viewerId) {
  query
    .joinRaw('STRAIGHT_JOIN users ON users.id = posts.user_id')
    .select('posts.*', AUTHOR_COLUMNS, query.client.raw(IS_LIKED_COLUMN, [viewerId]));
}

function selectVisiblePosts(connection, viewerId) {
  const friendIds = connection('relationships')
    .select('otherId')
    .where({ userId: viewerId, friendship: 'accepted' });
  return connection('posts')
    .modify(addPostColumns, viewerId)
    .where((audience) =>
      audience
        .where('posts.audience', 'everyone')
        .orWhere('posts.userId', viewerId)
        .orWhereIn('posts.userId', friendIds),
    )
    .whereNull('users.suspendedAt')
    .modify(excludeBlockedUsers, viewerId, 'posts.userId');
}

export async function listFeedPosts(connection, viewerId, { cursor, limit }) {
  const [beforeId] = cursor ? decodeNumericCursor(cursor, 1) : [Number.MAX_SAFE_INTEGER];
  const rows = await connection
    .fromRaw(FEED_PAGE_SQL, { viewerId: Number(viewerId), beforeId, rowCount: limit + 1 })
    .modify(addPostColumns, viewerId);
  // Sorting one page here is cheaper than a second sort in MySQL.
  rows.sort((first, second) => second.id - first.id);
  return createPage(rows, limit, (row) => [row.id]);
}

export function listMemberPosts(connection, { viewerId, memberId }, paging) {
  const query = selectVisiblePosts(connection, viewerId).where('posts.userId', memberId);
  return fetchPage(query, paging, sortNewestFirst('posts'));
}

export function findVisiblePost(connection, postId, viewerId) {
  return selectVisiblePosts(connection, viewerId).where('posts.id', postId).first();
}

export function findPostByClientKey(connection, { userId, clientKey }) {
  return connection('posts').where({ userId, clientKey }).first('id');
}

export function lockPost(transaction, postId) {
  return transaction('posts').where({ id: postId }).forUpdate().first();
}

export function insertPost(connection, post) {
  return insertRow(connection, 'posts', {
    createdAt: new Date(),
    ...post,
    media: JSON.stringify(post.media),
  });
}

export function deletePost(connection, postId) {
  return connection('posts').where({ id: postId }).delete();
}

export function listPostMediaIds(post) {
  return JSON.parse(post.media).map((media) => media.id);
}

/** Adds or removes a like with its count, and returns whether it changed. Lock the post first. */
export async function setPostLike(transaction, { postId, userId }, isLiked) {
  const selectLike = () => transaction('postLikes').where({ postId, userId });
  if (Boolean(await selectLike().first()) === isLiked) {
    return false;
  }
  await (isLiked ? transaction('postLikes').insert({ postId, userId }) : selectLike().delete());
  await transaction('posts')
    .where({ id: postId })
    .increment('likeCount', isLiked ? 1 : -1);
  return true;
}

export function listUserPosts(connection, userId) {
  return connection('posts')
    .where({ userId })
    .select('text', 'media', 'audience', 'city', 'createdAt');
}

export function listLikedPostIds(connection, userId) {
  return connection('postLikes').where({ userId }).pluck('post_id');
}

/** Removes every like of `userId` with its count. */
export async function deleteUserLikes(transaction, userId) {
  const postIds = await listLikedPostIds(transaction, userId);
  await transaction('postLikes').where({ userId }).delete();
  await transaction('posts').whereIn('id', postIds).decrement('likeCount', 1);
}
