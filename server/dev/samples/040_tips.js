import { insertFavorite } from '../../src/models/favoriteModel.js';
import { updateListing } from '../../src/services/listingService.js';
import { refreshListingRating } from '../../src/services/tipService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { findListingByName, findSampleUser } from './support.js';

// Author, listing, rating and text, oldest first.
const TIPS = [
  ['lukas', 'Begonvil Evi', 5, 'The roof terrace is worth the climb. Bring shoes for the cobbles.'],
  ['sofia', 'İmbat Boyoz', 5, 'Come before nine, while the first trays are still hot.'],
  ['sofia', 'Kordon Sofrası', 4, 'Ask which wild greens came in today and order all of them.'],
  [
    'maria',
    'Portakal Bahçesi',
    5,
    'Завтрак на двоих спокойно хватает троим. Чай подливают бесплатно.',
  ],
  [
    'james',
    'Yasemin Pansiyon',
    4,
    'Taxis cannot enter the lane, so pack light or call ahead for help with bags.',
  ],
  [
    'omar',
    'Peri Mağara Otel',
    5,
    'Be on the terrace half an hour before sunrise. They hand out blankets.',
  ],
  [
    'elif',
    'Hamamönü Mantı Evi',
    5,
    'Yarım porsiyon da yapıyorlar, yanına mutlaka gözleme söyleyin.',
  ],
  ['james', 'Meydan Taksi', 5, 'The meter was on before I asked, and my foreign card worked.'],
  [
    'maria',
    'Lale Eczanesi',
    5,
    'They found the Turkish equivalent of my prescription in two minutes.',
  ],
  ['omar', 'Martı Hostel', 4, 'Take a bed on the courtyard side if you sleep lightly.'],
  [
    'sofia',
    'Kuledibi Suites',
    4,
    'Lovely rooms. The hill is steep, so take the Tünel up from Karaköy.',
  ],
  [
    'lukas',
    'Moda Bahçe Evleri',
    5,
    'I worked from here for three weeks and the internet never dropped.',
  ],
  ['deniz', 'Sabah Fırını', 4, 'The place for a warm simit after the last ferry.'],
  [
    'james',
    'İskele Balık',
    4,
    'Fish is priced by weight, so ask for the total before they cook it.',
  ],
  ['elif', 'İskele Balık', 5, 'Lüfer mevsiminde gidin, cam kenarı için önceden arayın.'],
  ['omar', 'Köz Ocakbaşı', 5, 'Ask for a seat at the grill and let the usta choose for you.'],
  [
    'member',
    'Köz Ocakbaşı',
    4,
    'The grilled onions with pomegranate syrup are the best thing on the menu.',
  ],
  [
    'maria',
    'Erguvan Konağı',
    5,
    'Room 7 has the sea view. Breakfast on the terrace lasts until half past ten.',
  ],
  [
    'james',
    'Erguvan Konağı',
    5,
    'They kept our bags all day and had tea waiting when we came back.',
  ],
  [
    'sofia',
    'Erguvan Konağı',
    4,
    'There is no lift, so ask for a lower floor if you have heavy luggage.',
  ],
  [
    'deniz',
    'Çınaraltı Kahvesi',
    5,
    'Buy börek at the bakery on the corner and order only tea here.',
  ],
  [
    'member',
    'Çınaraltı Kahvesi',
    5,
    'On weekday mornings you can have the table by the water to yourself.',
  ],
  [
    'elif',
    'Lodos Meyhanesi',
    5,
    'Start with four cold meze for two people. You can always call the tray back.',
  ],
  [
    'lukas',
    'Lodos Meyhanesi',
    5,
    'Friday is loud and wonderful. Come on a Tuesday if you want to talk.',
  ],
  ['omar', 'Lodos Meyhanesi', 5, 'Plenty for vegetarians, and the waiter explains every dish.'],
  [
    'james',
    'Kapalıçarşı',
    4,
    'Prices drop as soon as you leave the main street for the small hans.',
  ],
  [
    'maria',
    'Ayasofya-i Kebir Camii',
    5,
    'Go as the doors open and bring a scarf. By eleven the queue crosses the square.',
  ],
  [
    'deniz',
    'Galata Kulesi',
    5,
    'Walk down through Serdar-ı Ekrem afterwards for coffee and small design shops.',
  ],
];

const FAVORITE_NAMES = ['Begonvil Evi', 'Kapalıçarşı', 'Efes Antik Kenti', 'Lodos Meyhanesi'];

async function createTips(transaction) {
  for (const [index, [login, listingName, rating, text]] of TIPS.entries()) {
    const { id: userId } = await findSampleUser(transaction, login);
    const { id: listingId, city } = await findListingByName(transaction, listingName);
    const createdAt = addToNow(-5 * (TIPS.length - index), 'hour');
    await transaction('tips').insert({ userId, listingId, city, rating, text, createdAt });
    await refreshListingRating(transaction, listingId);
  }
}

async function createFavorites(transaction) {
  const member = await findSampleUser(transaction, 'member');
  for (const name of FAVORITE_NAMES) {
    const listing = await findListingByName(transaction, name);
    await insertFavorite(transaction, {
      userId: member.id,
      targetType: 'listing',
      targetId: listing.id,
    });
  }
  // Gives the member an update badge and a notification.
  const restaurant = await findListingByName(transaction, 'Lodos Meyhanesi');
  await updateListing(transaction, restaurant.id, { address: 'Güneşlibahçe Sk. No: 16' });
}

export async function createSamples(transaction) {
  await createTips(transaction);
  await createFavorites(transaction);
}
