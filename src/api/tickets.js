import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** A member reaches their own tickets, and a moderator all of them. */
const PATHS_BY_ROLE = { member: '/tickets', moderator: '/moderation/tickets' };

/** @returns {Promise<Schemas['TicketPage']>} */
export function listTickets(role, params) {
  return client.get(PATHS_BY_ROLE[role], { params });
}

/** @returns {Promise<Schemas['Ticket']>} */
export function getTicket(role, ticketId) {
  return client.get(`${PATHS_BY_ROLE[role]}/${ticketId}`);
}

/** @param {Schemas['TicketInput']} ticket */
export function createTicket(ticket) {
  return client.post('/tickets', ticket);
}

export function replyToTicket(role, ticketId, text) {
  return client.post(`${PATHS_BY_ROLE[role]}/${ticketId}/messages`, { text });
}

export function closeTicket(role, ticketId) {
  return client.post(`${PATHS_BY_ROLE[role]}/${ticketId}/close`);
}
