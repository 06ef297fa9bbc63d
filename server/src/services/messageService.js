import { db } from '../db.js';
import { assertFound, InvalidParameterError } from '../errors.js';
import { findEvent } from '../models/eventModel.js';
import { findApprovedListing } from '../models/listingModel.js';
import * as messageModel from '../models/messageModel.js';
import { deleteNotifications } from '../models/notificationModel.js';
import { emitToUsers } from '../realtime/emitter.js';
import { serializeMessage } from '../serializers/chatSerializer.js';
import {
  endLocationShares,
  getConversation,
  getConversationLink,
  lockOpenConversation,
} from './conversationService.js';
import { deleteLinkedNotifications, emitResourceChanges } from './interactionService.js';
import { enqueueNotification } from './notificationService.js';

const TARGET_FINDERS = { listing: findApprovedListing, event: findEvent };

/** A card stores its target's name as its text, which the inbox and the notification show. */
async function resolveContent(connection, { kind, text, targetId }) {
  if (kind === 'text') {
    if (!text) {
      throw new InvalidParameterError('text');
    }
    return { kind, text };
  }
  if (!targetId) {
    throw new InvalidParameterError('targetId');
  }
  const target = assertFound(await TARGET_FINDERS[kind](connection, targetId));
  return { kind, targetId, text: kind === 'event' ? target.title : target.name };
}

/** A conversation has one notification, for its latest message. */
async function notifyPeer(transaction, { id: conversationId, userId, peerId }) {
  const link = getConversationLink(conversationId);
  // The peer's view has the name by which the peer knows the sender.
  const peerView = await getConversation(transaction, { conversationId, userId: peerId });
  await deleteNotifications(transaction, { userId: peerId, link });
  await enqueueNotification(transaction, {
    userId: peerId,
    actorId: userId,
    topic: 'messages',
    type: peerView.messageKind === 'location' ? 'locationShared' : 'newMessage',
    params: { name: peerView.authorName, text: peerView.messageText },
    link,
  });
}

/** Stores and delivers a message from the user for whom `lockOpenConversation` returned `conversation`. */
export async function appendMessage(transaction, conversation, content) {
  const message = await messageModel.insertMessage(transaction, {
    ...content,
    conversationId: conversation.id,
    senderId: conversation.userId,
  });
  for (const userId of [conversation.userId, conversation.peerId]) {
    emitToUsers(transaction, [userId], 'message:created', serializeMessage(message, userId));
  }
  await notifyPeer(transaction, conversation);
  return message;
}

/** A repeated `clientKey` returns the message that it created first, and delivers nothing. */
export function sendMessage({ conversationId, userId }, { clientKey, ...input }) {
  return db.transaction(async (transaction) => {
    const conversation = await lockOpenConversation(transaction, { conversationId, userId });
    const existingMessage =
      clientKey &&
      (await messageModel.findMessage(transaction, {
        clientKey,
        conversationId,
        senderId: userId,
      }));
    return (
      existingMessage ??
      appendMessage(transaction, conversation, {
        ...(await resolveContent(transaction, input)),
        clientKey,
      })
    );
  });
}

/** Does nothing if the message no longer exists. */
export async function deleteMessage(transaction, messageId) {
  const message = await messageModel.findMessage(transaction, { id: messageId });
  if (message) {
    await endLocationShares(transaction, { id: messageId });
    const userIds = await messageModel.deleteMessage(transaction, message);
    await deleteLinkedNotifications(
      transaction,
      userIds,
      getConversationLink(message.conversationId),
    );
    emitResourceChanges(transaction, userIds, ['conversations', 'messages']);
  }
}
