import { accents } from '../theme';

export const NOTIFICATION_TOPICS = {
  bookings: { icon: 'calendar', color: accents.blue },
  favorites: { icon: 'heart', color: accents.coral },
  messages: { icon: 'chatbubble', color: accents.teal },
  community: { icon: 'people', color: accents.violet },
  account: { icon: 'shield-checkmark', color: accents.green },
};

export const NOTIFICATION_CHANNELS = ['push', 'email', 'sms'];
