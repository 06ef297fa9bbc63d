import { accents } from '../theme';
import { CATEGORIES } from './categories';

function createCategoryTile(category) {
  const { icon, color } = CATEGORIES[category];
  return {
    icon,
    color,
    labelKey: `catalog:categories.${category}.title`,
    route: 'ListingList',
    params: { category },
  };
}

export const HOME_TILES = [
  ...['restaurant', 'shop', 'entertainment', 'hotel', 'housing'].map(createCategoryTile),
  {
    icon: 'medkit',
    color: accents.red,
    labelKey: 'catalog:healthAndState',
    route: 'ListingList',
    params: { category: 'hospital' },
  },
  ...['taxi', 'rental'].map(createCategoryTile),
];

export const CREATE_MENU = [
  { icon: 'bulb', color: accents.amber, labelKey: 'tips:write', route: 'NewTip' },
];

/** Groups of rows. `access` limits a row to members or moderators. */
export const PROFILE_MENU = [
  [
    {
      icon: 'notifications',
      color: accents.pink,
      labelKey: 'notifications:settings.title',
      route: 'NotificationSettings',
      access: 'member',
    },
    {
      icon: 'language',
      color: accents.sky,
      labelKey: 'account:preferences.title',
      route: 'Preferences',
    },
    {
      icon: 'information-circle',
      color: accents.teal,
      labelKey: 'account:about.title',
      route: 'About',
    },
  ],
];
