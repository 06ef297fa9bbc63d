import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { deleteNotifications } from '../models/notificationModel.js';
import * as relationshipModel from '../models/relationshipModel.js';
import { closeFriendConversation, openConversation } from './conversationService.js';
import { emitResourceChanges, lockInteraction, notifyOfFirstAction } from './interactionService.js';

/** @throws {ValidationError} If both ids of the pair are the same member's. */
export function assertDifferentMembers({ userId, otherId }) {
  if (userId === otherId) {
    throw new ValidationError('ownProfile');
  }
}

/** Runs `applyChange(transaction, pair)` with both members locked, then refreshes their apps. */
function changeRelationship(user, otherId, applyChange) {
  const pair = { userId: user.id, otherId };
  assertDifferentMembers(pair);
  return db.transaction(async (transaction) => {
    await lockInteraction(transaction, pair);
    await applyChange(transaction, pair);
    emitResourceChanges(transaction, [user.id, otherId], ['people']);
  });
}

function notifyMember(transaction, { actor, userId, type }) {
  return notifyOfFirstAction(transaction, { actor, userId, type, link: `/members/${actor.id}` });
}

/** Sends a friend request, or accepts the request that `otherId` has sent. */
export function addFriend(user, otherId) {
  return changeRelationship(user, otherId, async (transaction, pair) => {
    const friendship = await relationshipModel.getFriendship(transaction, pair);
    if (friendship === 'none') {
      await relationshipModel.setFriendship(transaction, pair, 'requested');
      await notifyMember(transaction, { actor: user, userId: otherId, type: 'friendRequested' });
    } else if (friendship === 'received') {
      await relationshipModel.setFriendship(transaction, pair, 'accepted');
      await openConversation(transaction, { kind: 'friend', userIds: [user.id, otherId] });
      await notifyMember(transaction, { actor: user, userId: otherId, type: 'friendAccepted' });
      emitResourceChanges(transaction, [user.id, otherId], ['posts', 'conversations']);
    }
  });
}

/** A notification of the ended friendship would suppress that of a later request. */
async function deleteFriendshipNotifications(transaction, { userId, otherId }) {
  for (const type of ['friendRequested', 'friendAccepted']) {
    await deleteNotifications(transaction, { userId, actorId: otherId, type });
    await deleteNotifications(transaction, { userId: otherId, actorId: userId, type });
  }
  emitResourceChanges(transaction, [userId, otherId], ['notifications']);
}

/** Cancels or declines a friend request, or ends a friendship. */
export function removeFriend(user, otherId) {
  return changeRelationship(user, otherId, async (transaction, pair) => {
    if ((await relationshipModel.getFriendship(transaction, pair)) === 'accepted') {
      await deleteFriendshipNotifications(transaction, pair);
    }
    await relationshipModel.setFriendship(transaction, pair, 'none');
    await closeFriendConversation(transaction, [user.id, otherId]);
    emitResourceChanges(transaction, [user.id, otherId], ['posts', 'conversations']);
  });
}

export function setFollowing(user, otherId, isFollowing) {
  return changeRelationship(user, otherId, async (transaction, pair) => {
    await relationshipModel.setFollowing(transaction, pair, isFollowing);
    if (isFollowing) {
      await notifyMember(transaction, { actor: user, userId: otherId, type: 'newFollower' });
    }
  });
}
