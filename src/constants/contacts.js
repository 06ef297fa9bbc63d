import { accents } from '../theme';

export const CONTACT_ICONS = {
  phone: { icon: 'call', color: accents.green },
  email: { icon: 'mail', color: accents.blue },
};
