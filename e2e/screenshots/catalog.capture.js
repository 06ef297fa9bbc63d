import { expect, getButton, getText } from '../support/fixtures.js';
import { declareScreen, getListingPath, scrollDown, signInSampleUser, test } from './support.js';

declareScreen('home', { path: '/', login: 'member', hasStates: true });
declareScreen('search', { path: '/search' });
declareScreen('list-eat', { path: '/places/restaurant', login: 'member', hasStates: true });
declareScreen('list-fun', { path: '/places/entertainment' });
declareScreen('list-health', { path: '/places/hospital' });
declareScreen('listing', { path: () => getListingPath('Lodos Meyhanesi'), hasStates: true });
declareScreen('listing-landmark', { path: () => getListingPath('Ayasofya-i Kebir Camii') });
declareScreen('listing-missing', { path: '/listings/999999' });
declareScreen('listing-driver', {
  path: async () => `${await getListingPath('Erguvan Konağı')}/driver`,
  hasStates: true,
});
declareScreen('listing-tips', {
  path: async () => `${await getListingPath('Lodos Meyhanesi')}/tips`,
  hasStates: true,
});
declareScreen('listing-own', { path: () => getListingPath('Erguvan Konağı'), login: 'owner' });
declareScreen('map', { path: '/map', hasStates: true });

test('home sections and sheets', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/', await signInSampleUser('member'));
  await getButton(page, t('home:create')).click();
  await captureScreen('home-create-menu');
  await getButton(page, t('close')).click();
  await scrollDown(page, 640);
  await captureScreen('home-scrolled');
});

test('city picker', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/');
  await getButton(page, t('catalog:changeCity', { name: t('cities:istanbul') })).click();
  await captureScreen('city-picker');
  await page.getByRole('searchbox').fill('ala');
  await captureScreen('city-picker-search');
});

test('search results', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/search');
  await page.getByRole('searchbox').fill('saray');
  await captureScreen('search-results');
  await page.getByRole('searchbox').fill('qqqq');
  await expect(getText(page, t('nothingFound'))).toBeVisible();
  await captureScreen('search-empty');
});

test('list filters', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/places/shop');
  await getButton(page, t('catalog:filters.price')).click();
  await captureScreen('list-price-filter');
  await page.getByRole('radio').last().click();
  await captureScreen('list-empty');
});

test('listing sections', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getListingPath('Lodos Meyhanesi'));
  await expect(getText(page, t('catalog:hours.title'))).toBeVisible();
  await getButton(page, t('moreOptions')).first().click();
  await captureScreen('listing-menu');
  await getButton(page, t('close')).click();
  await scrollDown(page, 680);
  await captureScreen('listing-scrolled');
});

test('map card and permission', async ({ page, openApp, captureScreen, t }) => {
  await page.context().grantPermissions([]);
  await openApp(await getListingPath('Erguvan Konağı'));
  await getButton(page, t('catalog:showOnMap')).click();
  await captureScreen('map-card');
  await getButton(page, t('catalog:map.nearMe')).click();
  await captureScreen('map-location-denied');
});
