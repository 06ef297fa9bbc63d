import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';

function selectVisibleComments(connection, viewerId) {
  return connection('comments')
    .joinRaw('STRAIGHT_JOIN users ON users.id = comments.user_id')
    .select('comments.*', AUTHOR_COLUMNS)
    .modify(excludeBlockedUsers, viewerId, 'comments.userId');
}

export function listComments(connection, { postId, viewerId }, paging) {
  return fetchPage(
    selectVisibleComments(connection, viewerId).where({ postId }).whereNull('users.suspendedAt'),
    paging,
    sortNewestFirst('comments'),
  );
}

/** Without `viewerId`, no block applies. */
export function findComment(connection, commentId, viewerId) {
  return selectVisibleComments(connection, viewerId).where('comments.id', commentId).first();
}

export function findCommentByClientKey(connection, { userId, clientKey }) {
  return selectVisibleComments(connection).where({ userId, clientKey }).first();
}

export async function insertComment(transaction, comment) {
  await transaction('posts').where({ id: comment.postId }).increment('commentCount', 1);
  return insertRow(transaction, 'comments', { createdAt: new Date(), ...comment });
}

export async function deleteComment(transaction, { id, postId }) {
  if (await transaction('comments').where({ id }).delete()) {
    await transaction('posts').where({ id: postId }).decrement('commentCount', 1);
  }
}

export function listUserComments(connection, userId) {
  return connection('comments').where({ userId }).select('id', 'postId', 'text', 'createdAt');
}
