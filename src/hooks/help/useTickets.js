import { useMutation, useQuery } from '@tanstack/react-query';
import * as ticketsApi from '../../api/tickets';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

// `role` is 'member' for the viewer's own tickets, or 'moderator' for those in the queue.

const QUERY_KEYS_BY_ROLE = { member: ['tickets'], moderator: ['moderation', 'tickets'] };
const meta = { invalidates: ['tickets', 'moderation'] };

export function useTickets(role, params) {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS_BY_ROLE[role], 'list'],
    fetchPage: (pageParams) => ticketsApi.listTickets(role, pageParams),
    params,
    ...(role === 'member' && OFFLINE_QUERY),
  });
}

export function useTicket(role, ticketId) {
  return useQuery({
    queryKey: [...QUERY_KEYS_BY_ROLE[role], 'detail', ticketId],
    queryFn: () => ticketsApi.getTicket(role, ticketId),
    ...(role === 'member' && OFFLINE_QUERY),
  });
}

export function useCreateTicket() {
  return useMutation({ mutationFn: ticketsApi.createTicket, meta });
}

export function useReplyToTicket(role, ticketId) {
  return useMutation({
    mutationFn: (text) => ticketsApi.replyToTicket(role, ticketId, text),
    meta,
  });
}

export function useCloseTicket(role, ticketId) {
  return useMutation({ mutationFn: () => ticketsApi.closeTicket(role, ticketId), meta });
}
