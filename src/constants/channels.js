import { accents } from '../theme';

export const CHANNEL_KINDS = ['tv', 'radio'];

export const CHANNEL_LANGUAGES = ['tr', 'en', 'ru', 'ar', 'ku', 'mul'];

export const CHANNEL_GENRES = {
  general: { icon: 'tv', color: accents.purple },
  news: { icon: 'newspaper', color: accents.red },
  business: { icon: 'trending-up', color: accents.slate },
  sports: { icon: 'football', color: accents.green },
  culture: { icon: 'color-palette', color: accents.magenta },
  documentary: { icon: 'earth', color: accents.teal },
  kids: { icon: 'balloon', color: accents.amber },
  talk: { icon: 'mic', color: accents.blue },
  music: { icon: 'musical-notes', color: accents.violet },
  turkishPop: { icon: 'musical-note', color: accents.pink },
  internationalPop: { icon: 'headset', color: accents.sky },
  rock: { icon: 'flash', color: accents.coral },
  folk: { icon: 'leaf', color: accents.orange },
  classical: { icon: 'disc', color: accents.indigo },
};
