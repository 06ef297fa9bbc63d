import { createBanner } from '../../src/services/bannerService.js';
import { addDays, getTurkeyDate } from '../../src/utils/turkeyTime.js';
import { createSamplePhoto, findListingByName, findSampleUser } from './support.js';

const BANNERS = [
  { title: 'Wake up among the fairy chimneys', image: 'nevsehir', listingName: 'Peri Mağara Otel' },
  {
    title: 'Meze by the sea in Kadıköy',
    image: 'restaurant-meze',
    listingName: 'Lodos Meyhanesi',
    city: 'istanbul',
  },
  { title: 'A week under sail from Fethiye', image: 'mugla', url: 'https://mavi-yolculuk.example' },
];

export async function createSamples(transaction) {
  const moderator = await findSampleUser(transaction, 'moderator');
  for (const { image, listingName, ...fields } of BANNERS) {
    const banner = {
      ...fields,
      photoId: await createSamplePhoto(transaction, moderator.id, image),
      listingId: listingName && (await findListingByName(transaction, listingName)).id,
      startDate: addDays(getTurkeyDate(), -7),
      endDate: addDays(getTurkeyDate(), 180),
    };
    await createBanner(transaction, banner, moderator.id);
  }
}
