import { DEFAULT_NOTIFICATION_SETTINGS } from '../constants/notifications.js';
import { insertRow } from '../db.js';
import { fetchPage } from '../utils/paging.js';
import { tokenizeText } from '../utils/searchText.js';
import { replaceItemWords } from './wordIndex.js';

const MAX_SEARCH_NAME_LENGTH = 200;
const LATEST_SUSPENSION_FIRST = [
  { column: 'users.suspendedAt', order: 'desc' },
  { column: 'users.id', order: 'desc' },
];

export const USER_WORD_INDEX = { wordTable: 'userWords', itemTable: 'users' };

/** The columns that `serializeAuthor` reads, for a query that joins `users`. */
export const AUTHOR_COLUMNS = {
  authorId: 'users.id',
  authorName: 'users.displayName',
  authorAvatarId: 'users.avatarId',
};

function addSearchName(fields) {
  if (fields.displayName === undefined) {
    return fields;
  }
  const searchName = tokenizeText(fields.displayName).join(' ').slice(0, MAX_SEARCH_NAME_LENGTH);
  return { ...fields, searchName };
}

async function indexDisplayName(connection, userId, { displayName }) {
  if (displayName !== undefined) {
    await replaceItemWords(connection, USER_WORD_INDEX, { id: userId, text: displayName });
  }
}

export function findUser(connection, userId) {
  return connection('users').where({ id: userId }).first();
}

/** Locks the user's row, which serializes transactions that enforce a per-user limit. */
export function lockUser(transaction, userId) {
  return findUser(transaction, userId).forUpdate();
}

export function findUserByContact(connection, contact) {
  return connection('users').where(contact.column, contact.value).first();
}

export async function insertUser(connection, fields) {
  const userId = await insertRow(connection, 'users', {
    notificationSettings: JSON.stringify(DEFAULT_NOTIFICATION_SETTINGS),
    createdAt: new Date(),
    ...addSearchName(fields),
  });
  await indexDisplayName(connection, userId, fields);
  return findUser(connection, userId);
}

export async function updateUser(connection, userId, changes) {
  await connection('users').where({ id: userId }).update(addSearchName(changes));
  await indexDisplayName(connection, userId, changes);
  return findUser(connection, userId);
}

export function listSuspendedUsers(connection, paging) {
  const query = connection('users')
    .whereNotNull('suspendedAt')
    .select('id', 'suspendedAt', 'suspensionReason', AUTHOR_COLUMNS);
  return fetchPage(query, paging, LATEST_SUSPENSION_FIRST);
}

export function deleteUser(transaction, userId) {
  return transaction('users').where({ id: userId }).delete();
}
