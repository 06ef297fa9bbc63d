import { db } from '../server/src/db.js';
import { findBanner } from '../server/src/models/bannerModel.js';
import { createBanner } from '../server/src/services/bannerService.js';
import { addDays, getTurkeyDate } from '../server/src/utils/turkeyTime.js';
import { createPhoto, createUser } from '../server/tests/support/factories.js';
import { createEvent } from '../server/tests/support/guideFactories.js';
import { expect, getButton, getField, getTab, getText, test } from './support/fixtures.js';

const PROVIDER_PAGE = '<h1>Fatura ödeme</h1>';

/** Restarts the app with no network. Only its own files load, as they do on a phone. */
async function restartOffline(page, apiUrl, path) {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
  await expect(getText(page, 'Offline')).toBeVisible();
}

function readStorage(page, key) {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey) ?? '', key);
}

test('Acceptance check 5: Favorite update', async ({ page, openApp, openSecondApp }) => {
  const event = await createEvent({ title: 'Harbour jazz' });
  await openApp(`/events/${event.id}`, await createUser());
  await getButton(page, 'Save Harbour jazz').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Favorites').click();
  await getTab(page, 'Events').click();
  await expect(getText(page, 'Harbour jazz')).toBeVisible();
  await expect(getText(page, 'Updated')).toBeHidden();

  const editor = await openSecondApp('/editors', await createUser({ role: 'moderator' }));
  await getButton(editor, /^Events/).click();
  await getButton(editor, /^Harbour jazz/).click();
  await getButton(editor, 'Start time: 20:00').click();
  await getField(editor, 'Start time').fill('20:30');
  await getButton(editor, 'Done').click();
  await getButton(editor, 'Save').click();

  await expect(getText(page, 'Push: Harbour jazz was updated')).toBeVisible();
  await expect(getButton(page, /20:30–22:00 Harbour jazz.*Updated/)).toBeVisible();

  await getText(page, 'Harbour jazz').click();
  await expect(getButton(page, 'Add to calendar')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Harbour jazz Concert · Istanbul$/)).toBeVisible();
});

test('Acceptance check 9: Offline mode', async ({ page, openApp }) => {
  await openApp('/guide', await createUser());
  await getButton(page, /^Your first trip to Turkey/).click();
  await expect(getText(page, 'Before you book')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, /^Your first trip to Turkey/).click();

  await expect(getText(page, 'Before you book')).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Write a tip')).toBeDisabled();
});

test('Acceptance check 11: Bills', async ({ page, openApp }) => {
  await openApp('/bills', await createUser());
  await page.route('https://oim.igdas.com.tr/**', (route) =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body: PROVIDER_PAGE }),
  );

  await getButton(page, /^Gas/).click();
  await getButton(page, /^İGDAŞ/).click();
  await expect(page.getByRole('heading', { name: 'oim.igdas.com.tr' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('Fatura ödeme')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Add a reminder').click();
  await getButton(page, 'Gas').click();
  await getButton(page, 'İGDAŞ').click();
  await getField(page, 'Subscriber number').fill('5001234');
  await getField(page, 'Due day of the month').fill('12');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'İGDAŞ · Gas')).toBeVisible();
  await expect(getText(page, 'Day 12 of every month')).toBeVisible();
  await expect.poll(() => readStorage(page, 'scheduledNotifications')).toContain('-09T07:00:00');
});

test('an opened article survives a restart while offline', async ({ page, openApp, apiUrl }) => {
  await openApp('/guide');
  await getButton(page, /^Your first trip to Turkey/).click();
  await expect.poll(() => readStorage(page, 'queryCache')).toContain('Before you book');

  await restartOffline(page, apiUrl, '/guide');
  await getButton(page, /^Your first trip to Turkey/).click();

  await expect(getText(page, 'Before you book')).toBeVisible();
});

test('a saved city is searchable after a restart while offline', async ({
  page,
  openApp,
  apiUrl,
}) => {
  await openApp();
  await getButton(page, 'Offline cities').click();
  await getButton(page, 'Save for offline use').click();
  await expect(getButton(page, 'Update')).toBeVisible();

  await restartOffline(page, apiUrl, '/search');
  await page.getByRole('searchbox').fill('blue mosque');
  await getButton(page, /^Blue Mosque/).click();
  await expect(getText(page, /six minarets/)).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('how to order water');
  await getButton(page, /^How do I order drinking water/).click();
  await expect(getText(page, 'The first order')).toBeVisible();
});

test('a question on Home leads to its article and to a linked one', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Places, events, questions').click();
  await page.getByRole('searchbox').fill('How do I renew my residence permit?');
  await getButton(page, /^Applying for and renewing/).click();

  await page.getByRole('link', { name: 'tax number' }).click();
  await expect(page.getByRole('heading', { name: 'Getting a tax number' })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getText(page, 'While you wait')).toBeVisible();
});

test('a moderator previews and publishes news with a linked place', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  await openApp('/editors/articles', await createUser({ role: 'moderator' }));
  await getButton(page, 'New article').click();
  await getField(page, 'Title').fill('Late opening on Fridays');
  await getField(page, 'Summary').fill('The balcony stays open late.');
  await getField(page, 'Text').fill('## Timed entry\n\nBook a slot before you go.');
  await getButton(page, 'Link a place').click();
  await page.getByRole('searchbox').fill('galata tower');
  await getButton(page, /^Galata Tower/).click();
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Timed entry' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Publish').click();
  await expect(getButton(page, /^Late opening on Fridays/)).toBeVisible();

  const reader = await openSecondApp('/events?segment=news');
  await getButton(reader, /Late opening on Fridays/).click();

  await expect(getButton(reader, /^Galata Tower/)).toBeVisible();
});

test('a banner counts its view and its tap', async ({ page, openApp }) => {
  const moderator = await createUser({ role: 'moderator' });
  const banner = {
    title: 'A week under sail',
    photoId: (await createPhoto(moderator)).id,
    url: 'https://sail.example',
    city: 'sinop',
    startDate: getTurkeyDate(),
    endDate: addDays(getTurkeyDate(), 1),
  };
  const bannerId = await db.transaction((transaction) =>
    createBanner(transaction, banner, moderator.id),
  );
  await page.clock.install();
  await openApp();
  await getButton(page, 'Change city: Istanbul').click();
  await page.getByRole('searchbox').fill('sinop');
  await getButton(page, /^Sinop/)
    .first()
    .click();

  const bannerButton = getButton(page, /^A week under sail Sponsored/);
  await bannerButton.scrollIntoViewIfNeeded();
  await page.clock.runFor(2000);
  await bannerButton.click();

  await expect(page.getByRole('heading', { name: 'sail.example' })).toBeVisible();
  await expect.poll(() => findBanner(db, bannerId)).toMatchObject({ viewCount: 1, tapCount: 1 });
});

test('a failed radio stream offers the official page', async ({ page, openApp }) => {
  await openApp('/channels?segment=radio');

  await getButton(page, /^TRT FM/).click();
  await expect(getText(page, 'Stream unavailable')).toBeVisible();
  await getButton(page, 'Open the official page').click();

  await expect(page.getByRole('heading', { name: 'radyo.trt.net.tr' })).toBeVisible();
});
