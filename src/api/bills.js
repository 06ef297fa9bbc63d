import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProviderPage']>} */
export function listProviders(params) {
  return client.get('/bills/providers', { params });
}

/** @returns {Promise<Schemas['BillReminderList']>} */
export function listReminders() {
  return client.get('/bills/reminders');
}

/** @param {Schemas['BillReminderInput'] & { id?: string }} reminder Without `id`, it is created. */
export function saveReminder({ id, ...fields }) {
  return id
    ? client.put(`/bills/reminders/${id}`, fields)
    : client.post('/bills/reminders', fields);
}

export function deleteReminder(reminderId) {
  return client.delete(`/bills/reminders/${reminderId}`);
}
