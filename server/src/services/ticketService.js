import { db } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import * as ticketModel from '../models/ticketModel.js';
import { lockUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { attachMedia } from './mediaService.js';
import { enqueueNotification } from './notificationService.js';

const MAX_OPEN_TICKET_COUNT = 10;
const MAX_MESSAGE_COUNT = 100;

/** A ticket is open while it waits for a moderator, and answered while it waits for the member. */
const STATUS_AFTER_MESSAGE = { member: 'open', moderator: 'answered' };

async function changeStatus(transaction, ticketId, status) {
  const ticket = assertFound(await ticketModel.lockTicket(transaction, ticketId));
  if (ticket.status === 'closed') {
    throw new ConflictError('ticketClosed');
  }
  await ticketModel.setTicketStatus(transaction, ticketId, status);
  emitResourceChange(transaction, [ticket.userId], 'tickets');
  return ticket;
}

async function addMessage(transaction, { userId, ...message }) {
  const ticket = await changeStatus(
    transaction,
    message.ticketId,
    STATUS_AFTER_MESSAGE[message.senderRole],
  );
  if ((await ticketModel.countTicketMessages(transaction, ticket.id)) >= MAX_MESSAGE_COUNT) {
    throw new ConflictError('ticketFull');
  }
  await attachMedia(transaction, { userId, mediaIds: [message.screenshotId] });
  await ticketModel.insertTicketMessage(transaction, message);
  return ticket;
}

async function recordModeratorAction(transaction, ticket, { moderatorId, action, type }) {
  await logModerationAction(transaction, {
    moderatorId,
    action,
    targetType: 'ticket',
    targetId: ticket.id,
  });
  await enqueueNotification(transaction, {
    userId: ticket.userId,
    topic: 'account',
    type,
    params: { subject: ticket.subject },
    link: `/tickets/${ticket.id}`,
  });
}

export async function getTicket(ticketId) {
  const ticket = assertFound(await ticketModel.findTicket(db, ticketId));
  return { ...ticket, messages: await ticketModel.listTicketMessages(db, [ticketId]) };
}

/** @throws {ConflictError} If MAX_OPEN_TICKET_COUNT tickets of the member wait for an answer. */
export function createTicket({ userId, subject, ...message }) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if ((await ticketModel.countOpenUserTickets(transaction, userId)) >= MAX_OPEN_TICKET_COUNT) {
      throw new ConflictError('tooManyTickets', { params: { limit: MAX_OPEN_TICKET_COUNT } });
    }
    const ticketId = await ticketModel.insertTicket(transaction, { userId, subject });
    await addMessage(transaction, { ...message, ticketId, userId, senderRole: 'member' });
    return ticketId;
  });
}

/** @param {{ ticketId: string, userId: string, text: string }} message */
export function replyAsMember(message) {
  return db.transaction((transaction) =>
    addMessage(transaction, { ...message, senderRole: 'member' }),
  );
}

/** @param {{ ticketId: string, userId: string, text: string }} message */
export function replyAsModerator(message) {
  return db.transaction(async (transaction) => {
    const ticket = await addMessage(transaction, { ...message, senderRole: 'moderator' });
    await recordModeratorAction(transaction, ticket, {
      moderatorId: message.userId,
      action: 'reply',
      type: 'ticketAnswered',
    });
  });
}

export function closeAsMember(ticketId) {
  return db.transaction((transaction) => changeStatus(transaction, ticketId, 'closed'));
}

export function closeAsModerator(ticketId, moderatorId) {
  return db.transaction(async (transaction) => {
    const ticket = await changeStatus(transaction, ticketId, 'closed');
    await recordModeratorAction(transaction, ticket, {
      moderatorId,
      action: 'close',
      type: 'ticketClosed',
    });
  });
}
