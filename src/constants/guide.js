import { accents } from '../theme';

export const ARTICLE_TYPES = ['news', 'guide', 'faqTourist', 'faqResident', 'relocation'];

/** Topics in display order. `cover` is a key of ARTWORK. */
export const ARTICLE_TOPICS = {
  planning: { icon: 'compass', color: accents.teal, cover: 'nevsehir' },
  sights: { icon: 'camera', color: accents.violet, cover: 'hagia-sophia' },
  entry: { icon: 'id-card', color: accents.indigo, cover: 'maidens-tower' },
  residence: { icon: 'id-card', color: accents.indigo, cover: 'state' },
  home: { icon: 'home', color: accents.coral, cover: 'housing-apartment' },
  utilities: { icon: 'receipt', color: accents.green, cover: 'housing-apartment' },
  documents: { icon: 'document-text', color: accents.sky, cover: 'state' },
  work: { icon: 'briefcase', color: accents.orange, cover: 'izmir' },
  transport: { icon: 'bus', color: accents.blue, cover: 'rental' },
  money: { icon: 'card', color: accents.violet, cover: 'shop-bazaar' },
  culture: { icon: 'color-palette', color: accents.magenta, cover: 'entertainment-courtyard' },
  health: { icon: 'medkit', color: accents.red, cover: 'hospital-clinic' },
  safety: { icon: 'shield-checkmark', color: accents.amber, cover: 'rumeli-fortress' },
  app: { icon: 'phone-portrait', color: accents.teal, cover: 'galata-tower' },
};

export const GUIDE_TOOLS = [
  { route: 'Emergency', icon: 'call', color: accents.red, labelKey: 'tools:emergency.title' },
  {
    route: 'SavedCities',
    icon: 'cloud-download',
    color: accents.sky,
    labelKey: 'tools:savedCities.title',
  },
  {
    route: 'StayCalculator',
    icon: 'calculator',
    color: accents.indigo,
    labelKey: 'tools:stay.shortTitle',
  },
];
