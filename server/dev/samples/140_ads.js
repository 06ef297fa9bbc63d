import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { insertAd } from '../../src/models/adModel.js';
import { convertToKurus } from '../../src/utils/money.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { createSamplePhoto, findSampleUser } from './support.js';

const LIFETIME_HOURS = 30 * 24;

export async function createSamples(transaction) {
  const rows = parse(fs.readFileSync(new URL('ads.csv', import.meta.url)), { columns: true });
  for (const { seller, price, image, ageHours, phone, rejectReason, ...row } of rows) {
    const { id: userId, city } = await findSampleUser(transaction, seller);
    const submittedAt = addToNow(-ageHours, 'hour');
    const wasApproved = !['pending', 'rejected'].includes(row.status);
    await insertAd(transaction, {
      ...row,
      ...(wasApproved && {
        publishedAt: submittedAt,
        expiresAt: addToNow(LIFETIME_HOURS - ageHours, 'hour'),
      }),
      userId,
      city,
      submittedAt,
      priceKurus: price ? convertToKurus(Number(price)) : null,
      photoIds: image ? [await createSamplePhoto(transaction, userId, image)] : [],
      contactMethod: phone ? 'phone' : 'chat',
      phone: phone || null,
      rejectReason: rejectReason || null,
    });
  }
}
