import { db } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import * as providerModel from '../models/providerModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { lockUser } from '../models/userModel.js';
import { normalizeHttpsUrl } from '../utils/urls.js';

const MAX_REMINDER_COUNT = 15;

function normalizeProvider({
  city = null,
  serviceAreaTr,
  serviceAreaRu,
  websiteUrl,
  paymentUrl,
  ...fields
}) {
  return {
    ...fields,
    city,
    serviceAreaTr: serviceAreaTr || null,
    serviceAreaRu: serviceAreaRu || null,
    websiteUrl: websiteUrl ? normalizeHttpsUrl(websiteUrl, 'websiteUrl') : null,
    paymentUrl: paymentUrl ? normalizeHttpsUrl(paymentUrl, 'paymentUrl') : null,
  };
}

export function createProvider(transaction, input) {
  return providerModel.insertProvider(transaction, normalizeProvider(input));
}

export async function updateProvider(transaction, providerId, input) {
  assertFound(
    await providerModel.updateProvider(transaction, providerId, normalizeProvider(input)),
  );
}

export async function deleteProvider(transaction, providerId) {
  assertFound(await providerModel.deleteProvider(transaction, providerId));
}

/** @throws {ConflictError} If the member has MAX_REMINDER_COUNT reminders. */
export function createReminder(userId, reminder) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const reminders = await reminderModel.listReminders(transaction, userId);
    if (reminders.length >= MAX_REMINDER_COUNT) {
      throw new ConflictError('tooManyReminders', { params: { limit: MAX_REMINDER_COUNT } });
    }
    return reminderModel.insertReminder(transaction, { ...reminder, userId });
  });
}
