import { accents } from '../theme';

/** Event kinds in display order. `cover` is a key of ARTWORK. */
export const EVENT_KINDS = {
  festival: { icon: 'sparkles', color: accents.orange, cover: 'event-festival' },
  concert: { icon: 'musical-notes', color: accents.purple, cover: 'event-concert' },
  exhibition: { icon: 'color-palette', color: accents.coral, cover: 'event-exhibition' },
  other: { icon: 'calendar', color: accents.indigo, cover: 'entertainment-park' },
};
