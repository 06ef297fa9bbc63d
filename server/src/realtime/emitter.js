import { Server } from 'socket.io';
import { runAfterCommit } from '../utils/transactions.js';

export const io = new Server({
  transports: ['websocket'],
  serveClient: false,
  maxHttpBufferSize: 64 * 1024,
});

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/** Emits an event to every socket of `userIds` once `transaction` has committed. */
export function emitToUsers(transaction, userIds, eventName, payload) {
  // socket.io treats an empty room list as a broadcast to all sockets.
  if (userIds.length > 0) {
    runAfterCommit(transaction, () => io.to(userIds.map(getUserRoom)).emit(eventName, payload));
  }
}

/** Makes the apps of `userIds` refetch the queries whose key starts with `resource`. */
export function emitResourceChange(transaction, userIds, resource) {
  emitToUsers(transaction, userIds, 'resource:changed', { resource });
}

export function disconnectSession(sessionId) {
  io.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

export function disconnectUser(userId) {
  io.in(getUserRoom(userId)).disconnectSockets(true);
}
