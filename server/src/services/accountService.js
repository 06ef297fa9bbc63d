import { db, isDuplicateKeyError } from '../db.js';
import { ConflictError, ForbiddenError } from '../errors.js';
import { findUserByContact, insertUser, lockUser, updateUser } from '../models/userModel.js';
import { replaceMedia } from './mediaService.js';
import { createSession } from './sessionService.js';
import { consumeCode } from './verificationService.js';

async function findOrCreateUser(contact, language) {
  const user = await findUserByContact(db, contact);
  return user ?? insertUser(db, { [contact.column]: contact.value, language });
}

/** Exchanges a code for a session. The first sign-in of a contact creates its account. */
export async function signIn({ contact, code, language }) {
  await consumeCode(contact, code);
  const user = await findOrCreateUser(contact, language);
  if (user.suspendedAt) {
    throw new ForbiddenError('accountSuspended', { params: { reason: user.suspensionReason } });
  }
  return { token: await createSession(db, user.id), user };
}

/** Sets the user's phone number or e-mail address after verifying it. */
export async function addContact({ userId, contact, code }) {
  await consumeCode(contact, code);
  try {
    return await updateUser(db, userId, { [contact.column]: contact.value });
  } catch (error) {
    throw isDuplicateKeyError(error) ? new ConflictError('contactInUse', { field: 'code' }) : error;
  }
}

export function updateProfile({ userId, changes }) {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (changes.avatarId !== undefined) {
      await replaceMedia(transaction, {
        userId,
        previousIds: [user.avatarId],
        nextIds: [changes.avatarId],
      });
    }
    return updateUser(transaction, userId, changes);
  });
}

export async function grantModeratorRole(contact) {
  const user = await findOrCreateUser(contact, 'en');
  return updateUser(db, user.id, { role: 'moderator' });
}
