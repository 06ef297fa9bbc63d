import { serializeMedia } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

export function serializeReport(row) {
  const { title, text, media } = JSON.parse(row.snapshot);
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    details: row.details,
    reporterName: row.reporterName,
    author: row.authorId && serializeAuthor(row),
    isAuthorSuspended: Boolean(row.suspendedAt),
    content: { title, text, media: media.map(serializeMedia) },
    createdAt: row.createdAt,
  };
}

export function serializeSuspension(row) {
  return {
    id: row.id,
    member: serializeAuthor(row),
    reason: row.suspensionReason,
    suspendedAt: row.suspendedAt,
  };
}
