import { createHash, randomBytes } from 'node:crypto';
import { db } from '../db.js';
import { UnauthorizedError } from '../errors.js';
import * as sessionModel from '../models/sessionModel.js';
import { disconnectSession, disconnectUser } from '../realtime/emitter.js';
import { runAfterCommit } from '../utils/transactions.js';
import { endLocationShares } from './conversationService.js';

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Creates a session and returns its token. Only the token's hash is stored. */
export async function createSession(connection, userId) {
  const token = randomBytes(32).toString('base64url');
  await sessionModel.insertSession(connection, { userId, tokenHash: hashToken(token) });
  return token;
}

/**
 * @returns {Promise<{ id, role, displayName, city, sessionId }>}
 * @throws {UnauthorizedError} If `token` is unknown or its user is suspended.
 */
export async function authenticateToken(token) {
  const user = await sessionModel.findSessionUser(db, hashToken(token));
  if (!user) {
    throw new UnauthorizedError();
  }
  return user;
}

export function registerPushToken({ sessionId, pushToken }) {
  return db.transaction((transaction) =>
    sessionModel.assignPushToken(transaction, { sessionId, pushToken }),
  );
}

/** Also ends the user's location shares, which a signed-out device can neither update nor stop. */
export async function revokeSession({ sessionId, userId }) {
  await db.transaction(async (transaction) => {
    await sessionModel.deleteSession(transaction, sessionId);
    await endLocationShares(transaction, { fromId: userId });
  });
  disconnectSession(sessionId);
}

export async function revokeUserSessions(transaction, userId) {
  await sessionModel.deleteUserSessions(transaction, userId);
  await endLocationShares(transaction, { fromId: userId });
  runAfterCommit(transaction, () => disconnectUser(userId));
}
