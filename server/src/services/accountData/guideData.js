import { compact, groupBy } from 'lodash-es';
import { listReminders } from '../../models/reminderModel.js';
import { findUserTickets, listTicketMessages } from '../../models/ticketModel.js';
import { serializeTicket } from '../../serializers/ticketSerializer.js';
import { releaseMedia } from '../mediaService.js';

async function listTicketsWithMessages(connection, userId) {
  const tickets = await findUserTickets(connection, userId);
  const messages = await listTicketMessages(
    connection,
    tickets.map((ticket) => ticket.id),
  );
  const messagesByTicketId = groupBy(messages, 'ticketId');
  return tickets.map((ticket) => ({ ...ticket, messages: messagesByTicketId[ticket.id] }));
}

export async function exportUserData(connection, userId) {
  return {
    billReminders: await listReminders(connection, userId),
    tickets: (await listTicketsWithMessages(connection, userId)).map(serializeTicket),
  };
}

export async function deleteUserData(transaction, userId) {
  const tickets = await listTicketsWithMessages(transaction, userId);
  const screenshotIds = tickets.flatMap(({ messages }) =>
    messages.map((message) => message.screenshotId),
  );
  // One upload can be attached to several tickets, and each call releases one reference.
  for (const screenshotId of compact(screenshotIds)) {
    await releaseMedia(transaction, [screenshotId]);
  }
}
