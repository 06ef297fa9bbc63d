import { pick, truncate } from 'lodash-es';
import { db } from '../db.js';
import { assertFound, NotFoundError, ValidationError } from '../errors.js';
import * as commentModel from '../models/commentModel.js';
import { deleteNotifications } from '../models/notificationModel.js';
import * as postModel from '../models/postModel.js';
import { lockUser } from '../models/userModel.js';
import {
  deleteLinkedNotifications,
  emitResourceChanges,
  lockInteraction,
  notifyOfAction,
  notifyOfFirstAction,
} from './interactionService.js';
import { attachMedia, releaseMedia } from './mediaService.js';

const COMMENT_PREVIEW_LENGTH = 120;

function getPostLink(postId) {
  return `/posts/${postId}`;
}

async function insertPost(transaction, { mediaIds = [], text = '', ...post }) {
  const uploads = await attachMedia(transaction, {
    userId: post.userId,
    mediaIds,
    types: ['photo', 'video'],
  });
  if (!text && uploads.length === 0) {
    throw new ValidationError('emptyPost', { field: 'text' });
  }
  if (uploads.length > 1 && uploads.some((upload) => upload.type === 'video')) {
    throw new ValidationError('mixedPostMedia', { field: 'mediaIds' });
  }
  const media = uploads.map((upload) => pick(upload, ['id', 'type', 'width', 'height']));
  return postModel.insertPost(transaction, { ...post, text, media });
}

/** A repeated `post.clientKey` returns the post that it created first. */
export function createPost(post) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, post.userId);
    const existingPost = post.clientKey && (await postModel.findPostByClientKey(transaction, post));
    const postId = existingPost?.id ?? (await insertPost(transaction, post));
    return postModel.findVisiblePost(transaction, postId, post.userId);
  });
}

/** Deletes a post with its files and notifications. Does nothing if it no longer exists. */
export async function deletePost(transaction, postId) {
  const post = await postModel.lockPost(transaction, postId);
  if (post) {
    await postModel.deletePost(transaction, postId);
    await releaseMedia(transaction, postModel.listPostMediaIds(post));
    await deleteLinkedNotifications(transaction, [post.userId], getPostLink(postId));
    emitResourceChanges(transaction, [post.userId], ['posts']);
  }
}

/** @throws {NotFoundError} If `userId` may not see the post. */
async function lockVisiblePost(transaction, postId, userId) {
  const post = assertFound(await postModel.findVisiblePost(transaction, postId, userId));
  await lockInteraction(transaction, { userId, otherId: post.userId });
  return assertFound(await postModel.lockPost(transaction, postId));
}

export function setPostLike(user, postId, isLiked) {
  return db.transaction(async (transaction) => {
    const post = await lockVisiblePost(transaction, postId, user.id);
    const hasChanged = await postModel.setPostLike(
      transaction,
      { postId, userId: user.id },
      isLiked,
    );
    if (hasChanged && isLiked) {
      await notifyOfFirstAction(transaction, {
        actor: user,
        userId: post.userId,
        type: 'postLiked',
        link: getPostLink(postId),
      });
    }
  });
}

/** A repeated `clientKey` returns the comment that it created first. */
export function createComment(user, { postId, text, clientKey }) {
  return db.transaction(async (transaction) => {
    const post = await lockVisiblePost(transaction, postId, user.id);
    const comment = { postId, userId: user.id, text, clientKey };
    const existingComment =
      clientKey && (await commentModel.findCommentByClientKey(transaction, comment));
    if (existingComment) {
      return existingComment;
    }
    const commentId = await commentModel.insertComment(transaction, comment);
    await notifyOfAction(transaction, {
      actor: user,
      userId: post.userId,
      type: 'postCommented',
      params: { text: truncate(text, { length: COMMENT_PREVIEW_LENGTH }) },
      link: getPostLink(postId),
    });
    emitResourceChanges(transaction, [post.userId], ['posts', 'comments']);
    return commentModel.findComment(transaction, commentId);
  });
}

/** Deletes a comment, and its author's comment notifications for the post, which quote it. */
export async function deleteComment(transaction, comment) {
  await commentModel.deleteComment(transaction, comment);
  await deleteNotifications(transaction, {
    actorId: comment.userId,
    type: 'postCommented',
    link: getPostLink(comment.postId),
  });
}

/** @throws {NotFoundError} Unless `userId` wrote the comment or the post that it is on. */
export function deleteCommentAsMember(userId, commentId) {
  return db.transaction(async (transaction) => {
    const comment = assertFound(await commentModel.findComment(transaction, commentId));
    const post = assertFound(await postModel.lockPost(transaction, comment.postId));
    if (![comment.userId, post.userId].includes(userId)) {
      throw new NotFoundError();
    }
    await deleteComment(transaction, comment);
  });
}
