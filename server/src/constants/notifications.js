export const CHANNELS = ['sms', 'email', 'push'];

/** A channel takes effect only if the server has its sender and the user has its contact. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  bookings: { sms: true, email: true, push: true },
  favorites: { sms: false, email: true, push: true },
  messages: { sms: false, email: false, push: true },
  community: { sms: false, email: false, push: true },
  account: { sms: false, email: true, push: true },
};
