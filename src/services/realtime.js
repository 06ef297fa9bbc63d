import { io } from 'socket.io-client';
import { client } from '../api/client';
import { invalidateResource, refreshQueries } from './queryClient';

const RECONNECT_DELAY_MS = 5000;
// Home fetches these at launch, moments before the first connection.
const LAUNCH_RESOURCES = ['account', 'notifications', 'home', 'banners'];

const subscriptions = new Set();
let socket = null;
let reconnectTimer = null;
let wasInterrupted = false;

/** Subscribes to a server event across sessions, and returns a function that unsubscribes. */
export function subscribeToEvent(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

function dispatchEvent(eventName, payload) {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) {
      subscription.listener(payload);
    }
  }
}

/**
 * socket.io retries a lost connection itself, but not one that the server refused or closed.
 * Refetching the account ends the session if it was revoked, which cancels the retry.
 */
function handleConnectionLoss() {
  wasInterrupted = true;
  if (!socket.active) {
    invalidateResource('account');
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }
}

/** Fetches by REST whatever changed while the socket was not connected. */
function fetchMissedChanges() {
  const predicate = ({ queryKey }) => wasInterrupted || !LAUNCH_RESOURCES.includes(queryKey[0]);
  return refreshQueries({ predicate });
}

export function disconnectRealtime() {
  wasInterrupted = false;
  clearTimeout(reconnectTimer);
  socket?.off().disconnect();
  socket = null;
}

export function connectRealtime(token) {
  disconnectRealtime();
  socket = io(client.defaults.baseURL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.onAny(dispatchEvent);
  socket.on('resource:changed', ({ resource }) => invalidateResource(resource));
  socket.on('connect', fetchMissedChanges);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
}
