import { compact, uniq } from 'lodash-es';
import { listFavoriteKeys } from '../../models/favoriteModel.js';
import { listUnattachedUserMediaIds } from '../../models/mediaModel.js';
import { selectVisibleNotifications } from '../../models/notificationModel.js';
import { anonymizeReports, listSentReports } from '../../models/reportModel.js';
import { deleteUserTips, listUserTips } from '../../models/tipModel.js';
import { findUser } from '../../models/userModel.js';
import { deleteCode } from '../../models/verificationCodeModel.js';
import { serializeNotification } from '../../serializers/notificationSerializer.js';
import { serializeAccount } from '../../serializers/userSerializer.js';
import { releaseMedia } from '../mediaService.js';
import { getNotificationSettings } from '../notificationSettingsService.js';
import { eraseExpiredSnapshots } from '../reportService.js';
import { refreshListingRating } from '../tipService.js';

export async function exportUserData(connection, userId) {
  const user = await findUser(connection, userId);
  const notifications = await selectVisibleNotifications(connection, userId);
  return {
    account: serializeAccount(user),
    notificationSettings: getNotificationSettings(user),
    notifications: notifications.map((row) => serializeNotification(row, user.language)),
    favorites: await listFavoriteKeys(connection, userId),
    tips: await listUserTips(connection, userId),
    reports: await listSentReports(connection, userId),
  };
}

export async function deleteUserData(transaction, userId) {
  const user = await findUser(transaction, userId);
  const ratedTips = (await listUserTips(transaction, userId)).filter((tip) => tip.rating);
  await deleteUserTips(transaction, userId);
  for (const listingId of uniq(ratedTips.map((tip) => tip.listingId))) {
    await refreshListingRating(transaction, listingId);
  }
  for (const contact of compact([user.email, user.phone])) {
    await deleteCode(transaction, contact);
  }
  await anonymizeReports(transaction, userId);
  await eraseExpiredSnapshots(transaction);
  await releaseMedia(transaction, [
    user.avatarId,
    ...(await listUnattachedUserMediaIds(transaction, userId)),
  ]);
}
