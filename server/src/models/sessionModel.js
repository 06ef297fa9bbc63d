export function insertSession(connection, { userId, tokenHash }) {
  return connection('sessions').insert({ userId, tokenHash, createdAt: new Date() });
}

export function findSessionUser(connection, tokenHash) {
  return connection('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash, suspendedAt: null })
    .first('users.id', 'role', 'displayName', 'city', { sessionId: 'sessions.id' });
}

export function deleteSession(connection, sessionId) {
  return connection('sessions').where({ id: sessionId }).delete();
}

export function deleteUserSessions(connection, userId) {
  return connection('sessions').where({ userId }).delete();
}

/** Moves `pushToken` to this session, so that a device receives one account's pushes only. */
export async function assignPushToken(transaction, { sessionId, pushToken }) {
  await transaction('sessions').where({ pushToken }).update({ pushToken: null });
  await transaction('sessions').where({ id: sessionId }).update({ pushToken });
}

export function listPushTokens(connection, userId) {
  return connection('sessions').where({ userId }).whereNotNull('pushToken').pluck('push_token');
}
