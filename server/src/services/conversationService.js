import { db } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import * as conversationModel from '../models/conversationModel.js';
import { deleteShare, lockShares } from '../models/locationShareModel.js';
import { findMessage } from '../models/messageModel.js';
import { markNotificationsRead } from '../models/notificationModel.js';
import { lockUser } from '../models/userModel.js';
import { emitToUsers } from '../realtime/emitter.js';
import {
  deleteLinkedNotifications,
  emitResourceChanges,
  lockInteraction,
} from './interactionService.js';

/** @typedef {{ conversationId: string, userId: string }} Participant */

export function getConversationLink(conversationId) {
  return `/chats/${conversationId}`;
}

/**
 * @param {Participant} participant
 * @throws {NotFoundError} If the user is not in the conversation, or a block hides it.
 */
export async function getConversation(connection, participant) {
  return assertFound(await conversationModel.findConversation(connection, participant));
}

/**
 * Locks both members, so that a conversation's messages commit in the order of their ids.
 * @throws {ConflictError} If the conversation takes no more messages.
 */
export async function lockOpenConversation(transaction, participant) {
  const { peerId } = await getConversation(transaction, participant);
  await lockInteraction(transaction, { userId: participant.userId, otherId: peerId });
  // The conversation can have been closed or deleted before the lock was granted.
  const conversation = await getConversation(transaction, participant);
  if (conversation.isClosed) {
    throw new ConflictError('conversationClosed');
  }
  return conversation;
}

/** Creates or reopens the conversation of two locked users, and returns its id. */
export async function openConversation(transaction, { userIds, kind, subjectId, subjectTitle }) {
  const key = { kind, subjectId: subjectId ?? 0 };
  const conversationId = await conversationModel.findConversationId(transaction, userIds, key);
  if (conversationId) {
    await conversationModel.updateConversation(transaction, conversationId, {
      isClosed: false,
      subjectTitle,
    });
    return conversationId;
  }
  const activeAt = subjectId ? null : new Date();
  return conversationModel.insertConversation(transaction, {
    ...key,
    userIds,
    subjectTitle,
    activeAt,
  });
}

/** @throws {NotFoundError} Unless the two users are friends. */
export async function getFriendConversationId(userIds) {
  return assertFound(
    await conversationModel.findConversationId(db, userIds, { kind: 'friend', isClosed: false }),
  );
}

/** Erases the location shares that match `condition`, and tells both members of each. */
export async function endLocationShares(transaction, condition) {
  for (const { id, conversationId, fromId, toId } of await lockShares(transaction, condition)) {
    await deleteShare(transaction, id);
    emitToUsers(transaction, [fromId, toId], 'location:ended', { id, conversationId });
  }
}

/** Makes the conversation of two former friends read-only. */
export async function closeFriendConversation(transaction, userIds) {
  const conversationId = await conversationModel.findConversationId(transaction, userIds, {
    kind: 'friend',
  });
  if (conversationId) {
    await conversationModel.updateConversation(transaction, conversationId, { isClosed: true });
    await endLocationShares(transaction, { conversationId });
  }
}

export async function deleteConversation(transaction, conversationId, userIds) {
  await endLocationShares(transaction, { conversationId });
  await conversationModel.deleteConversation(transaction, conversationId);
  await deleteLinkedNotifications(transaction, userIds, getConversationLink(conversationId));
  emitResourceChanges(transaction, userIds, ['conversations', 'matches']);
}

/** Marks the messages up to `messageId` as read. The read position never moves back. */
export function markConversationRead(participant, messageId) {
  const { conversationId, userId } = participant;
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const { peerId, lastReadMessageId } = await getConversation(transaction, participant);
    assertFound(await findMessage(transaction, { id: messageId, conversationId }));
    if (Number(messageId) > Number(lastReadMessageId)) {
      await conversationModel.setReadPosition(transaction, {
        ...participant,
        lastReadMessageId: messageId,
      });
      await markNotificationsRead(transaction, {
        userId,
        link: getConversationLink(conversationId),
      });
      emitResourceChanges(transaction, [userId], ['conversations', 'notifications']);
      emitResourceChanges(transaction, [peerId], ['conversations']);
    }
  });
}
