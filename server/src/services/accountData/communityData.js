import { omit } from 'lodash-es';
import { selectBlocks } from '../../models/blockModel.js';
import { deleteComment, listUserComments } from '../../models/commentModel.js';
import { listAllConversations } from '../../models/conversationModel.js';
import { listAllUserPhotos } from '../../models/galleryModel.js';
import { listUserShares } from '../../models/locationShareModel.js';
import { findProfile, listSwipes } from '../../models/meetModel.js';
import { listSentMessages } from '../../models/messageModel.js';
import * as postModel from '../../models/postModel.js';
import { listRelationships } from '../../models/relationshipModel.js';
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
  return { ...serializeOwnMeetProfile(profile), swipes: await listSwipes(connection, profile.id) };
}

export async function exportUserData(connection, userId) {
  const blocks = await selectBlocks(connection, userId);
  const posts = await postModel.listUserPosts(connection, userId);
  const comments = await listUserComments(connection, userId);
  const photos = await listAllUserPhotos(connection, userId);
  return {
    relationships: await listRelationships(connection, userId),
    blocks: blocks.map(serializeBlock),
    posts: posts.map((post) => ({ ...post, media: JSON.parse(post.media).map(serializeMedia) })),
    comments: comments.map((comment) => omit(comment, 'id')),
    likedPostIds: await postModel.listLikedPostIds(connection, userId),
    galleryPhotos: photos.map(({ mediaId, ...photo }) => ({
      ...photo,
      url: serializePhoto(mediaId).url,
    })),
    meetProfile: await exportMeetData(connection, userId),
    messages: await listSentMessages(connection, userId),
    locationShares: await listUserShares(connection, userId),
  };
}

/** A cascading delete would leave the like and comment counts of other members' posts too high. */
async function deleteReactions(transaction, userId) {
  await postModel.deleteUserLikes(transaction, userId);
  for (const comment of await listUserComments(transaction, userId)) {
    await deleteComment(transaction, comment);
  }
}

export async function deleteUserData(transaction, userId) {
  await deleteReactions(transaction, userId);
  for (const post of await postModel.listUserPosts(transaction, userId)) {
    await releaseMedia(transaction, postModel.listPostMediaIds(post));
  }
  const photos = await listAllUserPhotos(transaction, userId);
  await releaseMedia(
    transaction,
    photos.map((photo) => photo.mediaId),
  );
  for (const { id, peerId } of await listAllConversations(transaction, userId)) {
    await deleteConversation(transaction, id, [userId, peerId]);
  }
  await deleteProfile(transaction, userId);
}
