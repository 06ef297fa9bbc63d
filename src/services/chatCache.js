import { removePendingMessage } from '../stores/pendingMessageStore';
import { invalidateResource, queryClient, refreshQueries } from './queryClient';

async function updateQueries(queryKey, updateData) {
  const filters = { queryKey };
  queryClient.setQueriesData(filters, (data) => data && updateData(data));
  // A response that is in flight can predate the change, and would overwrite it.
  if (queryClient.isFetching(filters) > 0) {
    await refreshQueries(filters);
  }
}

function insertMessage(data, message) {
  if (data.pages.some((page) => page.items.some(({ id }) => id === message.id))) {
    return data;
  }
  const [firstPage, ...olderPages] = data.pages;
  const items = [message, ...firstPage.items].sort((first, second) => second.id - first.id);
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
}

/** Adds a message from a response or a socket event to its thread, once. */
export function cacheMessage(message) {
  updateQueries(['messages', { conversationId: message.conversationId }], (data) =>
    insertMessage(data, message),
  );
  removePendingMessage(message.clientKey);
  invalidateResource('conversations');
}

export function cacheLocationShare(share) {
  updateQueries(['locationShares', share.conversationId], ({ items }) => ({
    items: [share, ...items.filter(({ id }) => id !== share.id)],
  }));
}

export function evictLocationShare(share) {
  updateQueries(['locationShares', share.conversationId], ({ items }) => ({
    items: items.filter(({ id }) => id !== share.id),
  }));
}
