import { insertOffer } from '../../src/models/offerModel.js';
import { refreshMinPrice } from '../../src/services/offerService.js';
import { convertToKurus } from '../../src/utils/money.js';
import { createSamplePhoto, findListingByName } from './support.js';

// Listing, name, image, capacity, quantity and price in lira.
const OFFERS = [
  ['Erguvan Konağı', 'Garden room', 'hotel-boutique', 2, 4, 2600],
  ['Erguvan Konağı', 'Sea-view double', 'hotel-room', 2, 4, 3400],
  ['Erguvan Konağı', 'Family suite', 'istanbul', 4, 1, 5200],
  ['Kuledibi Suites', 'Tower-view studio', 'galata-tower', 2, 3, 4100],
  ['Kuledibi Suites', 'Two-room suite', 'hotel-room', 4, 2, 6300],
  ['Martı Hostel', 'Dormitory bed', 'housing-apartment', 1, 18, 650],
  ['Martı Hostel', 'Private twin', 'hotel-room', 2, 5, 1500],
  ['Moda Bahçe Evleri', '1+1 garden flat', 'housing-apartment', 2, 3, 1450],
  ['Moda Bahçe Evleri', '2+1 flat with a balcony', 'ad-sofa', 4, 2, 2100],
  ['Cihangir Çatı Katı', 'Attic room', null, 2, 1, 900],
  ['Rota Oto Kiralama', 'Small car, automatic', 'rental', 4, 6, 1350],
  ['Rota Oto Kiralama', 'Family estate', 'coast', 5, 3, 1900],
  ['Yasemin Pansiyon', 'Courtyard double', null, 2, 6, 1700],
  ['Toros Sahil Resort', 'Family room, all inclusive', null, 4, 40, 8900],
  ['Liman Rezidans', '1+1 flat by the pool', null, 3, 8, 1200],
  ['Likya Rent a Car', 'Compact hatchback', null, 5, 10, 1100],
  ['Alaçatı Taş Otel', 'Stone room', null, 2, 8, 3800],
  ['Kuğulu Park Otel', 'Standard double', null, 2, 24, 2200],
  ['Begonvil Evi', 'Whole house', null, 5, 1, 4600],
  ['Lagün Otel', 'Garden double', null, 3, 30, 3300],
  ['Ege Scooter', '125 cc scooter', null, 2, 12, 550],
  ['Peri Mağara Otel', 'Cave room', null, 2, 7, 4400],
];

export async function createSamples(transaction) {
  for (const [listingName, name, imageName, capacity, quantity, price] of OFFERS) {
    const listing = await findListingByName(transaction, listingName);
    const photoId = imageName && (await createSamplePhoto(transaction, listing.ownerId, imageName));
    await insertOffer(transaction, listing, {
      name,
      photoId,
      capacity,
      quantity,
      priceKurus: convertToKurus(price),
    });
    await refreshMinPrice(transaction, listing.id);
  }
}
