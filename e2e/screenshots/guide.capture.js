import { db } from '../../server/src/db.js';
import { addDays, getTurkeyDate } from '../../server/src/utils/turkeyTime.js';
import { expect, getButton, getField, getTab, getText } from '../support/fixtures.js';
import { declareScreen, scrollDown, signInSampleUser, test } from './support.js';

/** Returns a function that resolves to `prefix` followed by the id of a sample row. */
function createPathGetter(prefix, tableName, condition) {
  return async () => `${prefix}/${(await db(tableName).where(condition).first('id')).id}`;
}

const MEMBER = { login: 'member' };
const MODERATOR = { login: 'moderator' };

declareScreen('guide', { path: '/guide', hasStates: true });
declareScreen('guide-resident', { path: '/guide?segment=resident' });
declareScreen('guide-relocation', { path: '/guide?segment=relocation' });
declareScreen('guide-search', { path: '/guide/search' });
declareScreen('faq', { path: '/faq?segment=resident', hasStates: true });
declareScreen('article', { path: '/articles/istanbul', hasStates: true });
declareScreen('events', { path: '/events', hasStates: true });
declareScreen('events-news', { path: '/events?segment=news', hasStates: true });
declareScreen('event', {
  path: createPathGetter('/events', 'events', { title: 'Strings in the cistern' }),
  hasStates: true,
});
declareScreen('event-favorites', { ...MEMBER, path: '/favorites?segment=events' });
declareScreen('bills', { ...MEMBER, path: '/bills', hasStates: true });
declareScreen('bills-reminder', { ...MEMBER, path: '/bills/reminder' });
declareScreen('channels', { path: '/channels', hasStates: true });
declareScreen('channels-failed', {
  path: createPathGetter('/channels', 'channels', { name: 'TRT World' }),
});
declareScreen('help', { ...MEMBER, path: '/help', hasStates: true });
declareScreen('help-guest', { path: '/help' });
declareScreen('ticket-new', { ...MEMBER, path: '/tickets/new' });
declareScreen('ticket', {
  ...MEMBER,
  path: createPathGetter('/tickets', 'tickets', { status: 'answered' }),
  hasStates: true,
});
declareScreen('ticket-closed', {
  ...MEMBER,
  path: createPathGetter('/tickets', 'tickets', { status: 'closed' }),
});
declareScreen('ticket-queued', {
  ...MODERATOR,
  path: createPathGetter('/moderation/tickets', 'tickets', { status: 'open' }),
});
declareScreen('ticket-queue', { ...MODERATOR, path: '/moderation?queue=tickets', hasStates: true });
declareScreen('tools-emergency', { path: '/emergency', hasStates: true });
declareScreen('editors', { ...MODERATOR, path: '/editors' });
declareScreen('editors-list', { ...MODERATOR, path: '/editors/events', hasStates: true });
declareScreen('editors-form', {
  ...MODERATOR,
  path: createPathGetter('/editors/events/form', 'events', { title: 'Strings in the cistern' }),
  hasStates: true,
});

for (const [resource, itemName] of [
  ['articles', 'Night ferries'],
  ['events', 'Language exchange'],
  ['channels', 'TRT World'],
  ['banners', 'Meze by the sea'],
  ['providers', 'ASKİ'],
]) {
  test(`${resource} editor`, async ({ page, openApp, captureScreen }) => {
    await openApp(`/editors/${resource}`, await signInSampleUser('moderator'));
    await captureScreen(`editors-${resource}`);
    const searchResponse = page.waitForResponse(/[?&]q=/);
    await page.getByRole('searchbox').fill(itemName);
    await searchResponse;
    await getButton(page, new RegExp(`^${itemName}`))
      .first()
      .click();
    await captureScreen(`editors-${resource}-form`);
  });
}

test('article preview', async ({ page, openApp, captureScreen, t }) => {
  const getPath = createPathGetter('/editors/articles/form', 'articles', { slug: 'ordering-gas' });
  await openApp(await getPath(), await signInSampleUser('moderator'));
  await getButton(page, t('guide:editor.preview')).click();
  await captureScreen('editors-articles-preview');
});

for (const [name, path, screenCount] of [
  ['home-sections', '/', 3],
  ['article-text', '/articles/ordering-gas', 2],
  ['tools-emergency-section', '/emergency', 3],
]) {
  test(`${name} scrolled`, async ({ page, openApp, captureScreen }) => {
    await openApp(path);
    for (let index = 1; index <= screenCount; index += 1) {
      await captureScreen(`${name}-${index}`);
      await scrollDown(page, 640);
    }
  });
}

test('questions', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/faq');
  await page.getByRole('button', { name: /\?$/ }).first().click();
  await captureScreen('guide-faq');
  await page.getByRole('searchbox').fill('qqqq');
  await expect(getText(page, t('nothingFound'))).toBeVisible();
  await captureScreen('guide-faq-empty');
  await page.goto('/search');
  await getButton(page, t('guide:search.questions.permit')).click();
  await expect(
    page.getByRole('tab', { name: t('home:segments.articles'), selected: true }),
  ).toBeVisible();
  await captureScreen('guide-answers');
});

test('calendar day with no event', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/events');
  await getButton(page, t('calendar.nextMonth')).dblclick({ delay: 200 });
  await getText(page, '25').click();
  await captureScreen('events-empty-day');
});

test('provider page', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/bills');
  await page.route('https://oim.igdas.com.tr/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Stand-in for the provider page</p>' }),
  );
  await getText(page, t('bills:utilities.gas')).click();
  await captureScreen('bills-providers');
  await getButton(page, /^İGDAŞ/).click();
  await captureScreen('bills-browser');
});

test('players', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/channels?segment=radio');
  // The stream requests stay unanswered, so that both players keep connecting.
  await page.route('**/*.m3u8', () => {});
  await getButton(page, /^TRT FM/).click();
  await captureScreen('channels-radio');
  await getTab(page, t('channels:kinds.tv')).click();
  await getButton(page, /^TRT World/).click();
  await captureScreen('channels-tv', { isLoading: true });
});

test('saved cities', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/saved-cities');
  await captureScreen('tools-saved-cities-empty');
  await getButton(page, t('tools:savedCities.save')).click();
  await captureScreen('tools-saved-cities');
});

test('stay calculator', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/stay-calculator');
  await captureScreen('tools-stay-empty');
  await getButton(page, t('tools:stay.addTrip')).click();
  await page.getByRole('button', { name: `${t('tools:stay.entry')}:` }).click();
  await getField(page, t('tools:stay.entry')).fill(addDays(getTurkeyDate(), -33));
  await getButton(page, t('done')).click();
  await captureScreen('tools-stay-trip');
  await getButton(page, t('save')).click();
  await captureScreen('tools-stay');
});
