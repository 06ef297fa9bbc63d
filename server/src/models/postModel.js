import { insertRow } from '../db.js';
import { createPage, decodeNumericCursor, fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';

const IS_LIKED_COLUMN =
  'EXISTS (SELECT 1 FROM post_likes WHERE post_likes.user_id = ? AND post_id = posts.id) AS is_liked';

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
    .modify(excludeBlockedUsers, viewerId, 'posts.userId');
}

/** Selects the newest post ids of the viewer, of friends and of followed members, from an index only. */
function selectFeedIds(connection, viewerId, { beforeId, rowCount }) {
  const limitToPage = (query) =>
    query
      .select('posts.id')
      .where('posts.id', '<', beforeId)
      .orderBy('posts.id', 'desc')
      .limit(rowCount);
  const ownPosts = connection('posts').where({ userId: viewerId });
  const otherPosts = connection('relationships')
    .joinRaw(
      'STRAIGHT_JOIN posts FORCE INDEX (by_author) ON posts.user_id = relationships.other_id',
    )
    .where('relationships.userId', viewerId)
    .whereRaw("(friendship = 'accepted' OR (is_following AND audience = 'everyone'))")
    .modify(excludeBlockedUsers, viewerId, 'relationships.otherId');
  return connection
    .unionAll([ownPosts, otherPosts].map(limitToPage), true)
    .orderBy('id', 'desc')
    .limit(rowCount);
}

export async function listFeedPosts(connection, viewerId, { cursor, limit }) {
  const [beforeId] = cursor ? decodeNumericCursor(cursor, 1) : [Number.MAX_SAFE_INTEGER];
  const rows = await connection
    .from(selectFeedIds(connection, viewerId, { beforeId, rowCount: limit + 1 }).as('page'))
    .joinRaw('STRAIGHT_JOIN posts ON posts.id = page.id')
    .modify(addPostColumns, viewerId)
    .orderBy('page.id', 'desc');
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
