import { mapValues } from 'lodash-es';
import { CHANNELS } from '../constants/notifications.js';
import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { lockUser, updateUser } from '../models/userModel.js';
import { listSenderChannels } from '../senders/registry.js';

function hasContact(user, channel) {
  return { sms: Boolean(user.phone), email: Boolean(user.email), push: true }[channel];
}

/** Returns the channels for which the server has a sender and the user a verified contact. */
export function listAvailableChannels(user) {
  return listSenderChannels().filter((channel) => hasContact(user, channel));
}

/** Ignores senders, because a process without them, such as an import, also enqueues deliveries. */
export function listDeliveryChannels(user, topic) {
  const toggles = JSON.parse(user.notificationSettings)[topic];
  return CHANNELS.filter((channel) => toggles[channel] && hasContact(user, channel));
}

/** Returns the user's toggles by topic and channel. An unavailable channel is off. */
export function getNotificationSettings(user) {
  const availableChannels = listAvailableChannels(user);
  return mapValues(JSON.parse(user.notificationSettings), (toggles) =>
    mapValues(toggles, (isEnabled, channel) => isEnabled && availableChannels.includes(channel)),
  );
}

/**
 * Sets one toggle and returns the updated user.
 * @throws {ValidationError} If `channel` is unavailable, or the bookings topic would have none.
 */
export function setNotificationChannel({ userId, topic, channel, isEnabled }) {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (isEnabled && !listAvailableChannels(user).includes(channel)) {
      throw new ValidationError('channelUnavailable');
    }
    const toggles = { ...getNotificationSettings(user)[topic], [channel]: isEnabled };
    if (topic === 'bookings' && !Object.values(toggles).includes(true)) {
      throw new ValidationError('lastChannel');
    }
    const settings = JSON.parse(user.notificationSettings);
    settings[topic][channel] = isEnabled;
    return updateUser(transaction, userId, { notificationSettings: JSON.stringify(settings) });
  });
}
