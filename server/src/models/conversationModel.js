import { sortBy } from 'lodash-es';
import { countRows, insertRow } from '../db.js';
import { fetchPage } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';

const INBOX_ORDER = [
  { column: 'participants.activeAt', order: 'desc' },
  { column: 'participants.conversationId', order: 'desc', property: 'id' },
];

// A match joins only the peer's Meet profile, and any other kind only the peer's account.
const CONVERSATION_JOINS = `
  STRAIGHT_JOIN conversations ON conversations.id = participants.conversation_id
  LEFT JOIN users ON conversations.kind <> 'match' AND users.id = participants.peer_id
  LEFT JOIN meet_profiles ON conversations.kind = 'match' AND meet_profiles.user_id = participants.peer_id
  LEFT JOIN messages ON messages.id = participants.last_message_id`;

const CONVERSATION_COLUMNS = `
  conversations.id, conversations.kind, subject_id, subject_title, is_closed,
  participants.unread_count, participants.active_at,
  COALESCE(meet_profiles.id, users.id) AS author_id,
  COALESCE(meet_profiles.display_name, users.display_name) AS author_name,
  COALESCE(meet_profiles.photo_id, users.avatar_id) AS author_avatar_id,
  messages.kind AS message_kind, LEFT(messages.text, 120) AS message_text,
  messages.sender_id = participants.user_id AS is_own_message`;

function selectParticipations(connection, userId) {
  return connection('participants')
    .where('participants.userId', userId)
    .modify(excludeBlockedUsers, userId, 'participants.peerId');
}

function selectConversations(connection, userId) {
  return selectParticipations(connection, userId)
    .joinRaw(CONVERSATION_JOINS)
    .select(connection.raw(CONVERSATION_COLUMNS));
}

export function listConversations(connection, userId, paging) {
  const query = selectConversations(connection, userId)
    .fromRaw('participants FORCE INDEX (by_activity)')
    .whereNotNull('participants.activeAt');
  return fetchPage(query, paging, INBOX_ORDER);
}

/** Finds a conversation of `userId`. Its `peerId` is the other user's id, which a match must not expose. */
export function findConversation(connection, { conversationId, userId }) {
  return selectConversations(connection, userId)
    .join(
      { peer: 'participants' },
      { 'peer.conversationId': 'conversations.id', 'peer.userId': 'participants.peerId' },
    )
    .where('participants.conversationId', conversationId)
    .first('participants.userId', 'participants.peerId', 'participants.lastReadMessageId', {
      peerReadMessageId: 'peer.lastReadMessageId',
    });
}

export async function countUnreadMessages(connection, userId) {
  const { total } = await selectParticipations(connection, userId)
    .sum({ total: 'unreadCount' })
    .first();
  return Number(total);
}

function getPairColumns(userIds) {
  const [firstUserId, secondUserId] = sortBy(userIds, Number);
  return { firstUserId, secondUserId };
}

/** @param {{ kind: string, subjectId?: string }} condition */
export async function findConversationId(connection, userIds, condition) {
  const conversation = await connection('conversations')
    .where({ ...getPairColumns(userIds), ...condition })
    .first('id');
  return conversation?.id;
}

/** Lists the ids, kinds and peers of all conversations of `userId`, those hidden by a block too. */
export function listAllConversations(connection, userId) {
  return connection('participants')
    .join('conversations', 'conversations.id', 'participants.conversationId')
    .select('conversations.id', 'kind', 'peerId')
    .where({ userId });
}

export async function insertConversation(transaction, { userIds, activeAt, ...fields }) {
  const { firstUserId, secondUserId } = getPairColumns(userIds);
  const conversationId = await insertRow(transaction, 'conversations', {
    ...fields,
    firstUserId,
    secondUserId,
    createdAt: new Date(),
  });
  await transaction('participants').insert([
    { conversationId, activeAt, userId: firstUserId, peerId: secondUserId },
    { conversationId, activeAt, userId: secondUserId, peerId: firstUserId },
  ]);
  return conversationId;
}

export function updateConversation(connection, conversationId, changes) {
  return connection('conversations').where({ id: conversationId }).update(changes);
}

export function deleteConversation(connection, conversationId) {
  return connection('conversations').where({ id: conversationId }).delete();
}

/** Stores how far a participant has read, and counts the messages after that point. */
export async function setReadPosition(transaction, { conversationId, userId, lastReadMessageId }) {
  const unreadCount = await countRows(
    transaction('messages')
      .where({ conversationId })
      .whereNot({ senderId: userId })
      .where('id', '>', lastReadMessageId ?? 0),
  );
  await transaction('participants')
    .where({ conversationId, userId })
    .update({ lastReadMessageId, unreadCount });
}
