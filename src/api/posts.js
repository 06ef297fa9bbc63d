import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PostPage']>} */
export function listFeedPosts(params) {
  return client.get('/posts', { params });
}

/** @returns {Promise<Schemas['PostPage']>} */
export function listMemberPosts({ memberId, ...params }) {
  return client.get(`/members/${memberId}/posts`, { params });
}

/** @returns {Promise<Schemas['Post']>} */
export function getPost(postId) {
  return client.get(`/posts/${postId}`);
}

/** @param {Schemas['PostInput']} post */
export function createPost(post) {
  return client.post('/posts', post);
}

export function deletePost(postId) {
  return client.delete(`/posts/${postId}`);
}

export function likePost(postId) {
  return client.put(`/posts/${postId}/like`);
}

export function unlikePost(postId) {
  return client.delete(`/posts/${postId}/like`);
}

/** @returns {Promise<Schemas['CommentPage']>} */
export function listComments({ postId, ...params }) {
  return client.get(`/posts/${postId}/comments`, { params });
}

export function createComment({ postId, ...comment }) {
  return client.post(`/posts/${postId}/comments`, comment);
}

export function deleteComment(commentId) {
  return client.delete(`/comments/${commentId}`);
}
