import { db } from '../db.js';
import { assertFound } from '../errors.js';
import { deleteUser, lockUser } from '../models/userModel.js';
import * as adData from './accountData/adData.js';
import * as bookingData from './accountData/bookingData.js';
import * as businessData from './accountData/businessData.js';
import * as communityData from './accountData/communityData.js';
import * as guideData from './accountData/guideData.js';
import * as profileData from './accountData/profileData.js';
import { revokeUserSessions } from './sessionService.js';

// Bookings are cancelled before businessData hides their listings.
const AREAS = [profileData, bookingData, businessData, adData, communityData, guideData];

export async function exportAccount(userId) {
  const data = { exportedAt: new Date() };
  for (const area of AREAS) {
    Object.assign(data, await area.exportUserData(db, userId));
  }
  return data;
}

/** Each area releases files and corrects counters. Foreign keys then delete or anonymize the rows. */
export function deleteAccount(userId) {
  return db.transaction(async (transaction) => {
    assertFound(await lockUser(transaction, userId));
    for (const area of AREAS) {
      await area.deleteUserData(transaction, userId);
    }
    await revokeUserSessions(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
