import { serializePhoto } from './mediaSerializer.js';
import { serializeAuthor } from './userSerializer.js';

function serializeTicketMessage(row) {
  return {
    id: row.id,
    from: row.senderRole,
    text: row.text,
    screenshot: serializePhoto(row.screenshotId),
    at: row.createdAt,
  };
}

export function serializeTicketSummary(row) {
  return {
    id: row.id,
    userId: row.userId,
    author: serializeAuthor(row),
    subject: row.subject,
    status: row.status,
    lastText: row.lastText,
    updatedAt: row.updatedAt,
  };
}

export function serializeTicket(row) {
  return { ...serializeTicketSummary(row), messages: row.messages.map(serializeTicketMessage) };
}
