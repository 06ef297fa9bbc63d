import { serializeAuthor } from './userSerializer.js';

// Messages and shares carry `isOwn` instead of user ids, which a match must not expose.

export function serializeConversation(row) {
  return {
    id: row.id,
    kind: row.kind,
    peer: serializeAuthor(row),
    subject: row.subjectTitle === null ? null : { id: row.subjectId, title: row.subjectTitle },
    lastMessage: row.messageKind && {
      kind: row.messageKind,
      text: row.messageText,
      isOwn: row.isOwnMessage,
    },
    unreadCount: row.unreadCount,
    isClosed: row.isClosed,
    activeAt: row.activeAt,
    peerReadMessageId: row.peerReadMessageId,
  };
}

export function serializeMessage(row, viewerId) {
  const isOwn = row.senderId === viewerId;
  return {
    id: row.id,
    conversationId: row.conversationId,
    isOwn,
    clientKey: (isOwn && row.clientKey) || null,
    kind: row.kind,
    text: row.text,
    targetId: row.targetId,
    createdAt: row.createdAt,
  };
}

export function serializeLocationShare(row, viewerId) {
  return {
    id: row.id,
    conversationId: row.conversationId,
    isOwn: row.fromId === viewerId,
    lat: row.lat,
    lng: row.lng,
    updatedAt: row.updatedAt,
    expiresAt: row.expiresAt,
  };
}
