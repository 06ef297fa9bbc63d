import { db } from '../db.js';
import { assertFound, ConflictError, NotFoundError } from '../errors.js';
import { findConversationId } from '../models/conversationModel.js';
import * as meetModel from '../models/meetModel.js';
import { lockUserPair } from '../models/memberModel.js';
import {
  deleteConversation,
  getConversation,
  getConversationLink,
  openConversation,
} from './conversationService.js';
import { emitResourceChanges, lockInteraction, notifyOfFirstAction } from './interactionService.js';

/** @throws {ConflictError} Unless the member has a visible profile: only those can browse. */
async function getVisibleProfile(connection, userId) {
  const profile = await meetModel.findProfile(connection, { userId });
  if (!profile?.isVisible) {
    throw new ConflictError('meetProfileRequired');
  }
  return profile;
}

export async function listCards(userId, paging) {
  return meetModel.listCards(db, await getVisibleProfile(db, userId), paging);
}

async function createMatch(transaction, profile, otherProfile) {
  const userIds = [profile.userId, otherProfile.userId];
  const conversationId = await openConversation(transaction, { kind: 'match', userIds });
  await notifyOfFirstAction(transaction, {
    actor: { id: profile.userId, displayName: profile.displayName },
    userId: otherProfile.userId,
    type: 'newMatch',
    link: getConversationLink(conversationId),
  });
  emitResourceChanges(transaction, userIds, ['matches', 'conversations']);
  return conversationId;
}

/** Records a like or a skip. Returns the id of the match's conversation, or null without a match. */
export function recordSwipe(userId, { profileId, isLike }) {
  return db.transaction(async (transaction) => {
    const { userId: otherId } = assertFound(
      await meetModel.findProfile(transaction, { id: profileId }),
    );
    // Of two simultaneous likes, the second waits here and then reads the first.
    await lockInteraction(transaction, { userId, otherId });
    const profile = await getVisibleProfile(transaction, userId);
    const otherProfile = assertFound(
      await meetModel.findCompatibleProfile(transaction, profile, profileId),
    );

    await meetModel.insertSwipe(transaction, { fromId: profile.id, toId: profileId, isLike });
    const isMutual = await meetModel.hasMutualLike(transaction, [profile.id, profileId]);
    return isMutual ? createMatch(transaction, profile, otherProfile) : null;
  });
}

/** Ends the match of two users, if they have one, and deletes its conversation. */
export async function endMatch(transaction, userIds) {
  await meetModel.revokeLikes(transaction, userIds);
  const conversationId = await findConversationId(transaction, userIds, { kind: 'match' });
  if (conversationId) {
    await deleteConversation(transaction, conversationId, userIds);
  }
}

export function deleteMatch({ conversationId, userId }) {
  return db.transaction(async (transaction) => {
    const { kind, peerId } = await getConversation(transaction, { conversationId, userId });
    if (kind !== 'match') {
      throw new NotFoundError();
    }
    await lockUserPair(transaction, userId, peerId);
    await endMatch(transaction, [userId, peerId]);
  });
}
