import { db } from '../server/src/db.js';
import { addToNow } from '../server/src/utils/turkeyTime.js';
import {
  createHotel,
  createTaxiOperator,
  getFutureDate,
  requestBooking,
  requestTaxi,
} from '../server/tests/support/bookingFactories.js';
import { createUser } from '../server/tests/support/factories.js';
import { expect, getButton, getField, getText, test } from './support/fixtures.js';
import { choosePlace, chooseValue } from './support/pickers.js';

/** The hotel is outside Istanbul, whose Hotels list must stay empty for acceptance check 1. */
async function createSinopHotel() {
  const owner = await createUser({ displayName: 'Selin Yıldız' });
  return {
    owner,
    hotel: await createHotel(owner, { city: 'sinop', district: 'Merkez', lat: 42.02, lng: 35.15 }),
  };
}

test('Acceptance check 3: Booking validation', async ({ page, openApp }) => {
  const { hotel } = await createSinopHotel();
  const year = new Date().getFullYear() + 1;
  await openApp(`/listings/${hotel.id}`, await createUser());
  await getButton(page, 'Book').click();

  await chooseValue(page, 'Check-in', `${year}-07-10`);
  await chooseValue(page, 'Check-out', `${year}-07-08`);
  await expect(getText(page, 'Check-out must be after check-in.')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await chooseValue(page, 'Check-out', `${year}-07-13`);
  await getButton(page, 'Submit').click();
  await expect(getButton(page, /^10–13 Jul · 3 nights.*Requested ₺10,200/)).toBeVisible();
});

test('Acceptance check 4: Booking timeout', async ({ page, openApp }) => {
  const member = await createUser();
  const { id } = await requestBooking(member, (await createSinopHotel()).hotel);
  await openApp(`/bookings/${id}`, member);
  await expect(getText(page, 'Requested')).toBeVisible();

  await db('bookings')
    .where({ id })
    .update({ createdAt: addToNow(-48, 'hour'), expiresAt: new Date() });

  await expect(getText(page, 'Declined')).toBeVisible();
  await page.goto('/notifications');
  await expect(getText(page, 'Booking declined')).toBeVisible();
});

test('the map of a hotel search shows only the hotels that fit, at their price', async ({
  page,
  openApp,
}) => {
  const owner = await createUser();
  const area = { city: 'rize', district: 'Merkez', lat: 41.02 };
  await createHotel(owner, { ...area, lng: 40.52, offer: { capacity: 3, price: 5000 } });
  await createHotel(owner, { ...area, lng: 40.523, offer: { capacity: 1, price: 900 } });
  await openApp('/places/hotel');
  await getButton(page, /^Change city/).click();
  await page.getByRole('searchbox').fill('rize');
  await getButton(page, 'Rize').click();
  await getButton(page, 'Guests').click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'From ₺900 a night')).toBeHidden();

  await getButton(page, 'Map').click();
  await expect(getButton(page, /^Hotel · /)).toHaveText(['₺5,000']);

  await getButton(page, 'Remove filter: 2 guests').click();
  await expect(getButton(page, 'Hotel · ₺900')).toBeVisible();
});

test('an owner confirms a live request, and its voucher opens offline after a restart', async ({
  page,
  apiUrl,
  openApp,
  openSecondApp,
}) => {
  const { owner, hotel } = await createSinopHotel();
  const ownerPage = await openSecondApp(`/my-listings/${hotel.id}`, owner);
  await expect(getText(ownerPage, 'No requests here')).toBeVisible();
  await openApp(`/listings/${hotel.id}/book`, await createUser());
  await chooseValue(page, 'Check-in', getFutureDate(3));
  await getButton(page, 'Submit').click();

  await getButton(ownerPage, 'Accept').click();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await page.waitForFunction(
    () =>
      /"status":"confirmed"/.test(localStorage.queryCache) &&
      !/"status":"requested"/.test(localStorage.queryCache),
  );
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await getButton(page, /Erguvan Konağı/).click();
  await getButton(page, 'Voucher').click();

  await expect(getText(page, /^TK-\d{6}$/)).toBeVisible();
});

test('each status of a taxi trip appears on the other side with no refresh', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const owner = await createUser({ displayName: 'Murat Demir' });
  const operator = await createTaxiOperator(owner);
  const operatorPage = await openSecondApp(`/my-listings/${operator.id}`, owner);
  await expect(getText(operatorPage, 'No requests here')).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 41.0256, longitude: 28.9742 });
  await openApp(`/listings/${operator.id}`, await createUser());

  await getButton(page, 'Request taxi').click();
  await getButton(page, /^Pickup:/).click();
  await getButton(page, 'Use my location').click();
  await choosePlace(page, 'Destination', 'Hagia Sophia');
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Waiting for an answer')).toBeVisible();

  await getButton(operatorPage, 'Accept').click();
  await getField(operatorPage, 'Number plate').fill('34 tkz 07');
  await getButton(operatorPage, 'Send the taxi').click();
  await expect(getText(page, 'Arriving in 5 minutes')).toBeVisible();
  await expect(getText(page, '34 TKZ 07')).toBeVisible();

  await getButton(operatorPage, 'Mark as arrived').click();
  await expect(getText(page, 'The taxi is at the pickup')).toBeVisible();

  await getButton(operatorPage, 'Finish trip').click();
  await expect(getText(page, 'The trip is complete')).toBeVisible();
});

test('an expired taxi request goes to another operator with one tap', async ({ page, openApp }) => {
  const position = { lat: 38.5, lng: 43.38 };
  const [member, owner] = [await createUser(), await createUser()];
  const operator = await createTaxiOperator(owner, { ...position, city: 'van' });
  await createTaxiOperator(owner, { ...position, city: 'van', name: 'Göl Taksi' });
  const { id } = await requestTaxi(member, operator, { pickup: { ...position, text: 'Van' } });
  await openApp(`/taxi/${id}`, member);
  await db('taxiRequests').where({ id }).update({ expiresAt: new Date() });

  await getButton(page, 'Send to Göl Taksi').click();

  await expect(getText(page, 'Waiting for an answer')).toBeVisible();
  await expect(getButton(page, /^Göl Taksi/)).toBeVisible();
});
