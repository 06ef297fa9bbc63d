import { insertBooking } from '../../src/models/bookingModel.js';
import { findListing } from '../../src/models/listingModel.js';
import { insertBookedDates, replaceBlockedDates } from '../../src/models/offerModel.js';
import { listNights } from '../../src/utils/bookingDates.js';
import { addDays, addToNow, getTurkeyDate, getTurkeyDayStart } from '../../src/utils/turkeyTime.js';
import { findSampleUser } from './support.js';

const AIRPORT = { lat: 41.2622, lng: 28.7278, text: 'Istanbul Airport, Arnavutköy' };

// Member, offer, status, days until the start, nights, guests, age in hours and note.
const BOOKINGS = [
  ['member', 'Cave room', 'completed', -40, 3, 2, 1300],
  ['omar', 'Garden room', 'completed', -12, 2, 1, 500],
  ['member', 'Stone room', 'declined', 20, 2, 2, 200],
  ['deniz', 'Garden room', 'confirmed', 2, 1, 2, 90],
  ['member', 'Sea-view double', 'confirmed', 5, 3, 2, 70, 'A quiet room, if possible.'],
  [
    'james',
    'Sea-view double',
    'requested',
    5,
    3,
    2,
    7,
    'We land late. Is a 23:00 check-in possible?',
  ],
  ['member', 'Small car, automatic', 'requested', 8, 4, 2, 3],
  ['maria', 'Garden room', 'requested', 24, 2, 1, 2],
  ['lukas', '1+1 garden flat', 'requested', 14, 21, 1, 1, 'I work remotely. Is there a desk?'],
];

export async function createSamples(transaction) {
  for (const [
    login,
    offerName,
    status,
    startOffset,
    nightCount,
    guestCount,
    ageHours,
    note = '',
  ] of BOOKINGS) {
    const offer = await transaction('offers').where({ name: offerName }).first();
    const { category: kind } = await findListing(transaction, offer.listingId);
    const startDate = addDays(getTurkeyDate(), startOffset);
    const endDate = addDays(startDate, nightCount);
    const answeredAt = addToNow(2 - ageHours, 'hour');
    const statusFields = {
      confirmed: { confirmedAt: answeredAt },
      declined: { closedAt: answeredAt, closedBy: 'owner' },
      completed: {
        confirmedAt: answeredAt,
        closedAt: getTurkeyDayStart(addDays(endDate, 1)),
        closedBy: 'system',
      },
    };
    const bookingId = await insertBooking(transaction, {
      kind,
      listingId: offer.listingId,
      userId: (await findSampleUser(transaction, login)).id,
      offerId: offer.id,
      offerName,
      unitPriceKurus: offer.priceKurus,
      totalKurus: offer.priceKurus * nightCount,
      startDate,
      endDate,
      guestCount,
      note,
      pickup: kind === 'rental' ? AIRPORT : null,
      status,
      createdAt: addToNow(-ageHours, 'hour'),
      expiresAt: addToNow(48 - ageHours, 'hour'),
      ...statusFields[status],
    });
    if (status === 'confirmed') {
      await insertBookedDates(transaction, {
        offerId: offer.id,
        bookingId,
        dates: listNights({ startDate, endDate }),
      });
      await replaceBlockedDates(transaction, offer.id, [
        addDays(endDate, 10),
        addDays(endDate, 11),
      ]);
    }
  }
}
