import { db } from '../../src/db.js';
import { insertPhoto } from '../../src/models/galleryModel.js';
import { setFriendship } from '../../src/models/relationshipModel.js';
import { openConversation } from '../../src/services/conversationService.js';
import { recordSwipe } from '../../src/services/matchService.js';
import { attachMedia } from '../../src/services/mediaService.js';
import { saveProfile } from '../../src/services/meetProfileService.js';
import * as postService from '../../src/services/postService.js';
import { createPhoto } from './factories.js';

/** Makes two users friends, and returns the id of their conversation. */
export function createFriendship(user, otherUser) {
  return db.transaction(async (transaction) => {
    await setFriendship(transaction, { userId: user.id, otherId: otherUser.id }, 'accepted');
    return openConversation(transaction, { kind: 'friend', userIds: [user.id, otherUser.id] });
  });
}

export function createPost(user, fields) {
  return postService.createPost({
    userId: user.id,
    text: 'Sunset in Moda',
    audience: 'everyone',
    ...fields,
  });
}

/** Returns the id of a new photo, which is approved by default. */
export async function createGalleryPhoto(user, fields) {
  const { id: mediaId } = await createPhoto(user);
  return db.transaction(async (transaction) => {
    await attachMedia(transaction, { userId: user.id, mediaIds: [mediaId] });
    return insertPhoto(transaction, {
      userId: user.id,
      mediaId,
      caption: 'Galata at dusk',
      city: 'istanbul',
      status: 'approved',
      ...fields,
    });
  });
}

export async function buildMeetProfile(user, fields) {
  const photo = await createPhoto(user);
  return {
    displayName: 'Ani',
    age: 30,
    gender: 'woman',
    city: 'istanbul',
    purpose: 'friends',
    interests: ['coffee'],
    photoId: photo.id,
    preferredGender: 'any',
    minAge: 18,
    maxAge: 99,
    visible: true,
    hasConsented: true,
    ...fields,
  };
}

export async function createMeetProfile(user, fields) {
  return saveProfile(user.id, await buildMeetProfile(user, fields));
}

/** Makes two Meet profiles like each other, and returns the id of their conversation. */
export async function createMatch(profile, otherProfile) {
  await recordSwipe(profile.userId, { profileId: otherProfile.id, isLike: true });
  return recordSwipe(otherProfile.userId, { profileId: profile.id, isLike: true });
}
