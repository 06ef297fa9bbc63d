import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { setReadPosition } from './conversationModel.js';

export function listMessages(connection, conversationId, paging) {
  return fetchPage(
    connection('messages').where({ conversationId }),
    paging,
    sortNewestFirst('messages'),
  );
}

export function listSentMessages(connection, senderId) {
  return connection('messages')
    .where({ senderId })
    .select('conversationId', 'kind', 'text', 'createdAt');
}

export function findMessage(connection, condition) {
  return connection('messages').where(condition).first();
}

/** Inserts a message, updates both inbox rows, and returns the message. */
export async function insertMessage(transaction, fields) {
  const message = { kind: 'text', targetId: null, createdAt: new Date(), ...fields };
  const id = await insertRow(transaction, 'messages', message);
  await transaction('participants')
    .where({ conversationId: message.conversationId })
    .update({
      lastMessageId: id,
      activeAt: message.createdAt,
      unreadCount: transaction.raw('unread_count + IF(user_id = ?, 0, 1)', [message.senderId]),
    });
  return { ...message, id };
}

/** Deletes a message, recomputes both inbox rows, and returns the participants' user ids. */
export async function deleteMessage(transaction, { id, conversationId }) {
  const participants = await transaction('participants').where({ conversationId }).forUpdate();
  await transaction('messages').where({ id }).delete();
  await transaction('participants')
    .where({ conversationId })
    .update({ lastMessageId: transaction('messages').max('id').where({ conversationId }) });
  for (const participant of participants) {
    await setReadPosition(transaction, participant);
  }
  return participants.map((participant) => participant.userId);
}
