import { accents } from '../theme';
import { CATEGORIES } from './categories';

function createEntry(route, icon, color, labelKey, options) {
  return { route, icon, color, labelKey, ...options };
}

function createCategoryTile(category) {
  const { icon, color } = CATEGORIES[category];
  return createEntry('ListingList', icon, color, `catalog:categories.${category}.title`, {
    params: { category },
  });
}

export const HOME_TILES = [
  ...['restaurant', 'shop', 'entertainment', 'hotel', 'housing'].map(createCategoryTile),
  createEntry('ListingList', 'medkit', accents.red, 'catalog:healthAndState', {
    params: { category: 'hospital' },
  }),
  createEntry('Taxi', 'car', accents.amber, 'catalog:categories.taxi.title'),
  createCategoryTile('rental'),
  createEntry('Ads', 'pricetags', accents.orange, 'menu.ads'),
  createEntry('Meet', 'people', accents.pink, 'menu.meet'),
  createEntry('NewsAndEvents', 'calendar', accents.indigo, 'menu.events'),
  createEntry('Guide', 'compass', accents.teal, 'menu.guide'),
  createEntry('Faq', 'help-buoy', accents.sky, 'menu.faq'),
  createEntry('Channels', 'tv', accents.purple, 'channels:title'),
  createEntry('Bills', 'receipt', accents.green, 'bills:title'),
  createEntry('Help', 'chatbubbles', accents.slate, 'help:title'),
];

/** A form with `hasDraft` also opens offline. */
export const CREATE_MENU = [
  createEntry('NewPost', 'images', accents.violet, 'menu.newPost', { hasDraft: true }),
  createEntry('NewTip', 'bulb', accents.amber, 'tips:write'),
  createEntry('NewGalleryPhoto', 'camera', accents.blue, 'menu.newPhoto'),
  createEntry('NewAd', 'pricetags', accents.orange, 'ads:new', { hasDraft: true }),
  createEntry('AddBusiness', 'storefront', accents.teal, 'business:add'),
];

const FOR_MEMBERS = { access: 'member' };

/** Groups of rows. `access` limits a row to members or moderators. */
export const PROFILE_MENU = [
  [
    createEntry('Moderation', 'shield-checkmark', accents.green, 'moderation:title', {
      access: 'moderator',
    }),
  ],
  [
    createEntry('MyBookings', 'calendar', accents.blue, 'bookings:myBookings', FOR_MEMBERS),
    createEntry('Taxi', 'car', accents.amber, 'menu.taxiTrips', {
      ...FOR_MEMBERS,
      params: { segment: 'trips' },
    }),
    createEntry('MyAds', 'pricetags', accents.orange, 'ads:myAds', FOR_MEMBERS),
    createEntry('MyListings', 'storefront', accents.teal, 'business:myListings', FOR_MEMBERS),
  ],
  [
    createEntry(
      'NotificationSettings',
      'notifications',
      accents.pink,
      'notifications:settings.title',
      FOR_MEMBERS,
    ),
    createEntry('Friends', 'people', accents.violet, 'menu.friends', FOR_MEMBERS),
    createEntry('SavedCities', 'cloud-download', accents.indigo, 'tools:savedCities.title'),
    createEntry('Preferences', 'language', accents.sky, 'account:preferences.title'),
  ],
  [
    createEntry('Help', 'chatbubbles', accents.slate, 'help:title'),
    createEntry('AccountData', 'lock-closed', accents.green, 'accountData:title', FOR_MEMBERS),
    createEntry('About', 'information-circle', accents.teal, 'account:about.title'),
  ],
];
