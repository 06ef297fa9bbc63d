import { findListingByName } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { getButton, getField } from '../support/fixtures.js';
import { declareScreen, getListingPath, signInSampleUser, test } from './support.js';

async function getOwnedListingPath(name, suffix = '') {
  return `/my-listings/${(await findListingByName(db, name)).id}${suffix}`;
}

declareScreen('my-listings', { path: '/my-listings', login: 'owner', hasStates: true });
declareScreen('my-listings-empty', { path: '/my-listings', login: 'member' });
declareScreen('my-listings-claim', { path: '/my-listings', login: 'omar' });
declareScreen('my-listing-requests', {
  path: () => getOwnedListingPath('Erguvan Konağı'),
  login: 'owner',
  hasStates: true,
});
declareScreen('my-listing-pending', {
  path: () => getOwnedListingPath('Köz Ocakbaşı'),
  login: 'owner',
});
declareScreen('my-listing-rejected', {
  path: () => getOwnedListingPath('Moda Bahçe Evleri', '?segment=details'),
  login: 'owner',
});
declareScreen('my-listing-edit', {
  path: () => getOwnedListingPath('Köz Ocakbaşı', '/edit'),
  login: 'owner',
});
declareScreen('business-claim', {
  path: async () => `${await getListingPath('Vapur Çay Bahçesi')}/claim`,
  login: 'member',
});
declareScreen('moderation-listings', { path: '/moderation', login: 'moderator', hasStates: true });
declareScreen('moderation-claims', { path: '/moderation?queue=claims', login: 'moderator' });
declareScreen('moderation-places', {
  path: '/moderation/listings',
  login: 'moderator',
  hasStates: true,
});

test('offers', async ({ page, openApp, captureScreen, t }) => {
  await openApp(
    await getOwnedListingPath('Erguvan Konağı', '?segment=offers'),
    await signInSampleUser('owner'),
  );
  await captureScreen('my-listing-offers');
  await getButton(page, /^Sea-view double/).click();
  await captureScreen('my-listing-offer-editor');
  await getButton(page, t('back')).click();
  await getButton(page, t('business:calendar.open', { name: 'Sea-view double' })).click();
  await captureScreen('my-listing-offer-calendar');
});

test('add business', async ({ page, openApp, captureScreen, t }) => {
  const openNextStep = () => getButton(page, t('continue')).click();
  await openApp('/add-business', await signInSampleUser('member'));
  await getField(page, t('business:fields.name')).fill('Defne Meyhanesi');
  await getButton(page, t('catalog:categories.restaurant.singular')).click();
  await captureScreen('business-1-category');
  await openNextStep();
  await getButton(page, new RegExp(t('business:form.findAddress'))).click();
  await page.getByRole('searchbox').fill('moda cd 14');
  await getButton(page, /^Moda Caddesi/).waitFor();
  await captureScreen('business-2-address-search');
  await getButton(page, /^Moda Caddesi/).click();
  await captureScreen('business-2-location');
  await getButton(page, t('business:form.adjustPin')).click();
  await captureScreen('business-2-pin');
  await getButton(page, t('business:location.confirmPin')).click();
  await openNextStep();
  await openNextStep();
  await captureScreen('business-3-contact');
  await getField(page, t('business:fields.phone')).fill('0850 000 11 22');
  await openNextStep();
  await getButton(page, new RegExp(t('business:notSet')))
    .first()
    .click();
  await getButton(page, t('business:hours.addShift')).click();
  await captureScreen('business-4-day');
  await getButton(page, t('business:hours.copyToAll')).click();
  await captureScreen('business-4-hours');
  await openNextStep();
  await captureScreen('business-5-description');
  await openNextStep();
  await captureScreen('business-6-preview');
});
