import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ServerConfig']>} */
export function getServerConfig() {
  return client.get('/config');
}

/** @returns {Promise<Schemas['CodeRequestResult']>} */
export function requestCode(contact) {
  return client.post('/auth/request', contact);
}

/** @returns {Promise<Schemas['Session']>} */
export function verifyCode(verification) {
  return client.post('/auth/verify', verification);
}

export function revokeSession() {
  return client.post('/auth/sign-out');
}

/** @returns {Promise<Schemas['Account']>} */
export function getAccount() {
  return client.get('/me');
}

/** @param {Schemas['AccountChanges']} changes */
export function updateAccount(changes) {
  return client.patch('/me', changes);
}

/** @param {Schemas['ContactVerification']} verification */
export function addContact(verification) {
  return client.post('/me/contacts', verification);
}

export function setPushToken(pushToken) {
  return client.put('/me/push-token', { pushToken });
}

/** @returns {Promise<Schemas['AccountExport']>} */
export function exportAccount() {
  return client.get('/me/export');
}

export function deleteAccount() {
  return client.delete('/me');
}
