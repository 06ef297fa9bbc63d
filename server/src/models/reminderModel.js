import { insertRow } from '../db.js';

export function listReminders(connection, userId) {
  return connection('billReminders')
    .where({ userId })
    .select('id', 'utility', 'providerName', 'subscriberNo', 'dueDay')
    .orderBy('id');
}

export function insertReminder(connection, reminder) {
  return insertRow(connection, 'billReminders', reminder);
}

export function updateReminder(connection, reminderId, reminder) {
  return connection('billReminders').where({ id: reminderId }).update(reminder);
}

export function deleteReminder(connection, reminderId) {
  return connection('billReminders').where({ id: reminderId }).delete();
}
