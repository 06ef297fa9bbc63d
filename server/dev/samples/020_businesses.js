import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { createListing } from '../../src/services/listingService.js';
import { tokenizeText } from '../../src/utils/searchText.js';
import { createSamplePhoto, findSampleUser } from './support.js';

const WEEKDAYS = [1, 2, 3, 4, 5];
const ALL_DAYS = [0, ...WEEKDAYS, 6];

function repeatHours(days, open, close) {
  return days.map((day) => ({ day, open, close }));
}

const HOURS = {
  always: repeatHours(ALL_DAYS, '00:00', '00:00'),
  cafe: repeatHours(ALL_DAYS, '07:30', '22:00'),
  dining: repeatHours(ALL_DAYS, '12:00', '23:30'),
  evening: repeatHours([0, 2, 3, 4, 5, 6], '17:00', '02:00'),
  shop: repeatHours([...WEEKDAYS, 6], '09:00', '19:00'),
  office: [...repeatHours(WEEKDAYS, '08:30', '12:00'), ...repeatHours(WEEKDAYS, '13:00', '17:00')],
};

export async function createSamples(transaction) {
  const rows = parse(fs.readFileSync(new URL('businesses.csv', import.meta.url)), {
    columns: true,
  });
  for (const [index, { owner, images, ...row }] of rows.entries()) {
    const { id: ownerId } = await findSampleUser(transaction, owner);
    const photoIds = await Promise.all(
      images.split(' ').map((imageName) => createSamplePhoto(transaction, ownerId, imageName)),
    );
    await createListing(transaction, {
      ...row,
      ownerId,
      photoIds,
      status: 'approved',
      lat: Number(row.lat),
      lng: Number(row.lng),
      priceLevel: Number(row.priceLevel) || null,
      hours: HOURS[row.hours] ?? null,
      phone: `+90850000${1000 + index}`,
      website: `https://${tokenizeText(row.name).join('-')}.example`,
      permitNumber: row.category === 'housing' ? `00-${1000 + index}` : null,
      isOnDuty: row.category === 'taxi',
    });
  }
}
