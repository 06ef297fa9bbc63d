import { CHANNELS } from '../constants/notifications.js';
import { getNotificationSettings } from '../services/notificationSettingsService.js';
import { serializePhoto } from './mediaSerializer.js';

/** The account as its own user sees it. It contains contacts, so it is never sent to others. */
export function serializeAccount(user) {
  const topics = Object.values(getNotificationSettings(user));
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email,
    phone: user.phone,
    role: user.role,
    city: user.city,
    language: user.language,
    avatar: serializePhoto(user.avatarId),
    notifyChannels: Object.fromEntries(
      CHANNELS.map((channel) => [channel, topics.some((topic) => topic[channel])]),
    ),
    createdAt: user.createdAt,
  };
}

/** The public identity in a row that was selected with AUTHOR_COLUMNS. */
export function serializeAuthor(row) {
  return {
    id: row.authorId,
    displayName: row.authorName,
    avatar: serializePhoto(row.authorAvatarId),
  };
}
