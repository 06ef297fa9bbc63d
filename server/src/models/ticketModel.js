import { countRows, insertRow } from '../db.js';
import { fetchPage } from '../utils/paging.js';
import { AUTHOR_COLUMNS } from './userModel.js';

function sortByUpdate(order) {
  return [
    { column: 'tickets.updatedAt', order },
    { column: 'tickets.id', order },
  ];
}

function selectTickets(connection) {
  const lastText = connection('ticketMessages')
    .select('text')
    .whereColumn('ticketId', 'tickets.id')
    .orderBy('ticketMessages.id', 'desc')
    .limit(1);
  return connection('tickets')
    .join('users', 'users.id', 'tickets.userId')
    .select('tickets.*', AUTHOR_COLUMNS, { lastText });
}

export function listUserTickets(connection, userId, paging) {
  return fetchPage(selectTickets(connection).where({ userId }), paging, sortByUpdate('desc'));
}

/** Open tickets are listed longest waiting first, and the others newest first. */
export function listTicketsByStatus(connection, { status, ...paging }) {
  const query = selectTickets(connection).where('tickets.status', status);
  return fetchPage(query, paging, sortByUpdate(status === 'open' ? 'asc' : 'desc'));
}

export function findUserTickets(connection, userId) {
  return selectTickets(connection).where({ userId });
}

export function countOpenUserTickets(connection, userId) {
  return countRows(connection('tickets').where({ userId, status: 'open' }));
}

export function findTicket(connection, ticketId) {
  return selectTickets(connection).where('tickets.id', ticketId).first();
}

export function lockTicket(transaction, ticketId) {
  return transaction('tickets').where({ id: ticketId }).forUpdate().first();
}

export function insertTicket(connection, ticket) {
  return insertRow(connection, 'tickets', { ...ticket, status: 'open', updatedAt: new Date() });
}

export function setTicketStatus(connection, ticketId, status) {
  return connection('tickets').where({ id: ticketId }).update({ status, updatedAt: new Date() });
}

export function listTicketMessages(connection, ticketIds) {
  return connection('ticketMessages').whereIn('ticketId', ticketIds).orderBy('id');
}

export function countTicketMessages(connection, ticketId) {
  return countRows(connection('ticketMessages').where({ ticketId }));
}

export function insertTicketMessage(connection, message) {
  return connection('ticketMessages').insert({ ...message, createdAt: new Date() });
}
