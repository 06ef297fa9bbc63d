import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { listAllConversations } from '../models/conversationModel.js';
import * as meetModel from '../models/meetModel.js';
import { lockUser } from '../models/userModel.js';
import { deleteConversation } from './conversationService.js';
import { releaseMedia, replaceMedia } from './mediaService.js';

/**
 * Creates or replaces the member's Meet profile.
 * @throws {ValidationError} If the profile would be visible without the member's consent.
 */
export function saveProfile(userId, { visible, hasConsented, ...fields }) {
  if (fields.minAge > fields.maxAge) {
    throw new ValidationError('invalidAgeRange', { field: 'maxAge' });
  }
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const previousProfile = await meetModel.findProfile(transaction, { userId });
    const consentedAt = previousProfile?.consentedAt ?? (hasConsented ? new Date() : null);
    if (visible && !consentedAt) {
      throw new ValidationError('meetConsentRequired', { field: 'hasConsented' });
    }
    await replaceMedia(transaction, {
      userId,
      previousIds: [previousProfile?.photoId],
      nextIds: [fields.photoId],
    });

    const profile = { ...fields, userId, consentedAt, isVisible: visible };
    if (previousProfile) {
      await meetModel.updateProfile(transaction, previousProfile.id, profile);
    } else {
      await meetModel.insertProfile(transaction, profile);
    }
    return meetModel.findProfile(transaction, { userId });
  });
}

/** Deletes the member's profile, if there is one, with its photo, swipes and matches. */
export async function deleteProfile(transaction, userId) {
  await lockUser(transaction, userId);
  const profile = await meetModel.findProfile(transaction, { userId });
  if (!profile) {
    return;
  }
  const conversations = await listAllConversations(transaction, userId);
  for (const { id, peerId } of conversations.filter(({ kind }) => kind === 'match')) {
    await deleteConversation(transaction, id, [userId, peerId]);
  }
  await meetModel.deleteProfile(transaction, profile.id);
  await releaseMedia(transaction, [profile.photoId]);
}
