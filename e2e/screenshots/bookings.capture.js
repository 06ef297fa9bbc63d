import { findSampleUser } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { addToNow } from '../../server/src/utils/turkeyTime.js';
import { getFutureDate } from '../../server/tests/support/bookingFactories.js';
import { expect, getButton, getTab, getText } from '../support/fixtures.js';
import { choosePlace, chooseValue } from '../support/pickers.js';
import { declareScreen, getListingPath, scrollDown, signInSampleUser, test } from './support.js';

async function findRequestId(tableName, login, status) {
  const { id: userId } = await findSampleUser(db, login);
  return (await db(tableName).where({ userId, status }).first('id')).id;
}

async function getBookingPath(login, status) {
  return `/bookings/${await findRequestId('bookings', login, status)}`;
}

async function getTaxiPath(login, status) {
  return `/taxi/${await findRequestId('taxiRequests', login, status)}`;
}

declareScreen('stay-housing', { path: '/places/housing' });
declareScreen('stay-rental-form', {
  path: async () => `${await getListingPath('Rota Oto Kiralama')}/book`,
  login: 'deniz',
  hasStates: true,
});
declareScreen('bookings', { path: '/bookings', login: 'member', hasStates: true });
declareScreen('bookings-empty', { path: '/bookings', login: 'sofia' });
declareScreen('booking-confirmed', {
  path: () => getBookingPath('member', 'confirmed'),
  login: 'member',
  hasStates: true,
});
declareScreen('booking-declined', {
  path: () => getBookingPath('member', 'declined'),
  login: 'member',
});
declareScreen('booking-requested', {
  path: () => getBookingPath('member', 'requested'),
  login: 'member',
});
declareScreen('booking-completed', {
  path: () => getBookingPath('member', 'completed'),
  login: 'member',
});
declareScreen('booking-incoming', {
  path: () => getBookingPath('james', 'requested'),
  login: 'owner',
});
declareScreen('booking-voucher', {
  path: async () => `${await getBookingPath('member', 'confirmed')}/voucher`,
  login: 'member',
  hasStates: true,
});
declareScreen('taxi', { path: '/taxi', login: 'deniz', hasStates: true });
declareScreen('taxi-history', { path: '/taxi?segment=trips', login: 'member', hasStates: true });
declareScreen('taxi-history-guest', { path: '/taxi?segment=trips' });
declareScreen('taxi-accepted', {
  path: () => getTaxiPath('deniz', 'accepted'),
  login: 'deniz',
  hasStates: true,
});
declareScreen('taxi-expired', { path: () => getTaxiPath('member', 'expired'), login: 'member' });

test('hotel search', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/places/hotel');
  await getButton(page, t('bookings:search.dates')).click();
  await getButton(page, t('calendar.nextMonth')).click();
  await getButton(page, /, 10 /).click();
  await getButton(page, /, 13 /).click();
  await captureScreen('stay-dates');
  await getButton(page, t('done')).click();
  await getButton(page, t('bookings:guests')).click();
  await captureScreen('stay-guests');
  await getButton(page, t('done')).click();
  await captureScreen('stay-hotels');
  await getButton(page, t('tabs.map')).click();
  await getButton(page, /₺2.600$/).click();
  await captureScreen('stay-map');
});

test('booking form', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getListingPath('Erguvan Konağı'), await signInSampleUser('member'));
  await expect(getText(page, 'Garden room')).toBeVisible();
  await scrollDown(page, 380);
  await captureScreen('stay-offers');
  await getButton(page, /^Sea-view double/).click();
  await captureScreen('stay-form');
  await chooseValue(page, t('bookings:to'), getFutureDate(0), t('done'));
  await captureScreen('stay-form-invalid');
});

test('taxi form', async ({ page, openApp, captureScreen, t }) => {
  await openApp(`${await getListingPath('Meydan Taksi')}/taxi`, await signInSampleUser('member'));
  await choosePlace(page, t('taxi:pickup'), 'Sıraselviler Caddesi');
  await choosePlace(page, t('taxi:dropoff'), 'Moda Caddesi');
  await getTab(page, t('taxi:later')).click();
  await captureScreen('taxi-form');
});

test('taxi operator', async ({ page, openApp, captureScreen, t }) => {
  // The sample request would otherwise expire during a long run.
  const { id: userId } = await findSampleUser(db, 'james');
  await db('taxiRequests')
    .where({ userId })
    .update({ status: 'sent', closedAt: null, closedBy: null, expiresAt: addToNow(9, 'minute') });
  await openApp('/my-listings', await signInSampleUser('taxi'));
  await getButton(page, /^Meydan Taksi/).click();
  await captureScreen('taxi-operator');
  await getButton(page, t('business:requests.accept')).click();
  await captureScreen('taxi-operator-accept');
});
