import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as blockModel from '../models/blockModel.js';
import { findProfile } from '../models/meetModel.js';
import { lockUserPair } from '../models/memberModel.js';
import { deleteRelationships } from '../models/relationshipModel.js';
import { closeFriendConversation } from './conversationService.js';
import { assertDifferentMembers } from './friendService.js';
import { emitResourceChanges } from './interactionService.js';
import { endMatch } from './matchService.js';

const AFFECTED_RESOURCES = [
  'people',
  'posts',
  'comments',
  'gallery',
  'tips',
  'ads',
  'home',
  'meet',
  'conversations',
  'notifications',
];

/**
 * Hides two members from each other, and ends their friendship, follows, match and location shares.
 * @param {object} [meetProfile] The profile through which the block was made, if it was made in Meet.
 */
export function blockMember(pair, meetProfile) {
  const { userId, otherId } = pair;
  assertDifferentMembers(pair);
  return db.transaction(async (transaction) => {
    const users = await lockUserPair(transaction, userId, otherId);
    assertFound(users.find((user) => user.id === otherId));
    await blockModel.insertBlock(transaction, {
      blockerId: userId,
      blockedId: otherId,
      meetProfileId: meetProfile?.id,
      meetName: meetProfile?.displayName,
    });
    await deleteRelationships(transaction, pair);
    await closeFriendConversation(transaction, [userId, otherId]);
    await endMatch(transaction, [userId, otherId]);
    emitResourceChanges(transaction, [userId, otherId], AFFECTED_RESOURCES);
  });
}

export async function blockMeetProfile(userId, profileId) {
  const profile = assertFound(await findProfile(db, { id: profileId }));
  await blockMember({ userId, otherId: profile.userId }, profile);
}

export function deleteBlock(blockId) {
  return db.transaction(async (transaction) => {
    const { blockerId, blockedId } = assertFound(await blockModel.findBlock(transaction, blockId));
    await blockModel.deleteBlock(transaction, blockId);
    emitResourceChanges(transaction, [blockerId, blockedId], AFFECTED_RESOURCES);
  });
}
