import { selectBlocks } from '../../models/blockModel.js';
import { deleteComment } from '../../models/commentModel.js';
import { listAllConversations } from '../../models/conversationModel.js';
import { findProfile } from '../../models/meetModel.js';
import { listPostMediaIds } from '../../models/postModel.js';
import { serializeMedia, serializePhoto } from '../../serializers/mediaSerializer.js';
import { serializeOwnMeetProfile } from '../../serializers/meetSerializer.js';
import { serializeBlock } from '../../serializers/memberSerializer.js';
import { deleteConversation } from '../conversationService.js';
import { releaseMedia } from '../mediaService.js';
import { deleteProfile } from '../meetProfileService.js';

async function exportMeetData(connection, userId) {
  const profile = await findProfile(connection, { userId });
  if (!profile) {
    return null;
  }
  const swipes = await connection('meetSwipes')
    .where({ fromId: profile.id })
    .select({ profileId: 'toId' }, 'isLike', 'createdAt');
  return { ...serializeOwnMeetProfile(profile), swipes };
}

export async function exportUserData(connection, userId) {
  const posts = await connection('posts')
    .where({ userId })
    .select('text', 'media', 'audience', 'city', 'createdAt');
  const photos = await connection('galleryPhotos')
    .where({ userId })
    .select('mediaId', 'caption', 'city', 'status', 'createdAt');
  const blocks = await selectBlocks(connection, userId);
  return {
    relationships: await connection('relationships')
      .join('users', 'users.id', 'otherId')
      .where({ userId })
      .where((relation) => relation.whereNot({ friendship: 'none' }).orWhere({ isFollowing: true }))
      .select('displayName', 'friendship', 'isFollowing'),
    blocks: blocks.map(serializeBlock),
    posts: posts.map((post) => ({ ...post, media: JSON.parse(post.media).map(serializeMedia) })),
    comments: await connection('comments').where({ userId }).select('postId', 'text', 'createdAt'),
    likedPostIds: await connection('postLikes').where({ userId }).pluck('post_id'),
    galleryPhotos: photos.map(({ mediaId, ...photo }) => ({
      ...photo,
      url: serializePhoto(mediaId).url,
    })),
    meetProfile: await exportMeetData(connection, userId),
    messages: await connection('messages')
      .where({ senderId: userId })
      .select('conversationId', 'kind', 'text', 'createdAt'),
    locationShares: await connection('locationShares')
      .where({ fromId: userId })
      .select('lat', 'lng', 'updatedAt', 'expiresAt'),
  };
}

/** Corrects the counters of other members' posts. */
async function deleteReactions(transaction, userId) {
  const likedPostIds = await transaction('postLikes').where({ userId }).pluck('post_id');
  await transaction('posts').whereIn('id', likedPostIds).decrement('likeCount', 1);
  for (const comment of await transaction('comments').where({ userId }).select('id', 'postId')) {
    await deleteComment(transaction, comment);
  }
}

export async function deleteUserData(transaction, userId) {
  await deleteReactions(transaction, userId);
  for (const post of await transaction('posts').where({ userId }).select('media')) {
    await releaseMedia(transaction, listPostMediaIds(post));
  }
  await releaseMedia(
    transaction,
    await transaction('galleryPhotos').where({ userId }).pluck('media_id'),
  );
  for (const { id, peerId } of await listAllConversations(transaction, userId)) {
    await deleteConversation(transaction, id, [userId, peerId]);
  }
  await deleteProfile(transaction, userId);
}
