import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as commentModel from '../models/commentModel.js';
import * as postModel from '../models/postModel.js';
import { serializeComment, serializePost } from '../serializers/postSerializer.js';
import * as postService from '../services/postService.js';
import { mapPage } from '../utils/paging.js';

export async function listFeedPosts({ user, query }, response) {
  response.json(mapPage(await postModel.listFeedPosts(db, user.id, query), serializePost));
}

export async function listMemberPosts({ user, params, query }, response) {
  const page = await postModel.listMemberPosts(
    db,
    { viewerId: user.id, memberId: params.id },
    query,
  );
  response.json(mapPage(page, serializePost));
}

export async function getPost({ user, params }, response) {
  response.json(
    serializePost(assertFound(await postModel.findVisiblePost(db, params.id, user.id))),
  );
}

export async function createPost({ user, body }, response) {
  const post = await postService.createPost({ ...body, userId: user.id });
  response.status(201).json(serializePost(post));
}

export async function deletePost({ params }, response) {
  await db.transaction((transaction) => postService.deletePost(transaction, params.id));
  response.status(204).end();
}

export async function likePost({ user, params }, response) {
  await postService.setPostLike(user, params.id, true);
  response.status(204).end();
}

export async function unlikePost({ user, params }, response) {
  await postService.setPostLike(user, params.id, false);
  response.status(204).end();
}

export async function listComments({ user, params, query }, response) {
  assertFound(await postModel.findVisiblePost(db, params.id, user.id));
  const page = await commentModel.listComments(db, { postId: params.id, viewerId: user.id }, query);
  response.json(mapPage(page, serializeComment));
}

export async function createComment({ user, params, body }, response) {
  const comment = await postService.createComment(user, { ...body, postId: params.id });
  response.status(201).json(serializeComment(comment));
}

export async function deleteComment({ user, params }, response) {
  await postService.deleteCommentAsMember(user.id, params.id);
  response.status(204).end();
}
