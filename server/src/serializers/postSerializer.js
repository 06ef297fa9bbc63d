import { serializeMedia } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializePost(row) {
  return {
    id: row.id,
    userId: row.userId,
    author: serializeAuthor(row),
    text: row.text,
    media: JSON.parse(row.media).map(serializeMedia),
    audience: row.audience,
    city: row.city,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    createdAt: row.createdAt,
  };
}

export function serializeComment(row) {
  return {
    id: row.id,
    postId: row.postId,
    userId: row.userId,
    author: serializeAuthor(row),
    text: row.text,
    createdAt: row.createdAt,
  };
}
