import { insertReminder } from '../../src/models/reminderModel.js';
import { getTurkeyTime } from '../../src/utils/turkeyTime.js';
import { findSampleUser } from './support.js';

export async function createSamples(transaction) {
  const { id: userId } = await findSampleUser(transaction, 'member');
  await insertReminder(transaction, {
    userId,
    utility: 'water',
    providerName: 'İSKİ',
    subscriberNo: '20 418 337',
    dueDay: Math.min(getTurkeyTime().add(3, 'day').date(), 28),
  });
}
