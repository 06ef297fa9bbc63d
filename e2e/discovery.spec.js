import { createUser } from '../server/tests/support/factories.js';
import { expect, getButton, getTab, getText, test } from './support/fixtures.js';

test('a guest goes from Home to Hagia Sophia and finds it on the map', async ({
  page,
  openApp,
}) => {
  await openApp();

  await getButton(page, 'Fun').click();
  await getButton(page, /^Hagia Sophia/).click();
  await expect(getText(page, 'Ayasofya-i Kebir Camii')).toBeVisible();
  await getButton(page, 'Show on the map').click();

  await expect(getButton(page, 'Attraction').first()).toBeVisible();
  await expect(getButton(page, /^Hagia Sophia/)).toBeVisible();
});

test('a pin on the Map tab opens its card and then its listing', async ({ page, openApp }) => {
  await openApp();
  await getTab(page, 'Map').click();
  await page.getByRole('searchbox').fill('galata tower');
  await expect(getButton(page, /\d+ places/)).toHaveCount(0);
  await expect(getButton(page, 'Attraction')).toHaveCount(1);

  await getButton(page, 'Attraction').click();
  await getButton(page, /^Galata Tower/).click();

  await expect(page.getByRole('heading', { name: 'Galata Tower' })).toBeVisible();
});

for (const [text, expectedName] of [
  ['blue mosque', 'Blue Mosque'],
  ['topkapi', 'Topkapı Palace'],
  ['İSTANBUL MODERN', 'İstanbul Modern'],
  ['sumela', 'Sümela Monastery'],
]) {
  test(`search finds ${expectedName} by "${text}"`, async ({ page, openApp }) => {
    await openApp('/search');

    await page.getByRole('searchbox').fill(text);

    await expect(getText(page, expectedName)).toBeVisible();
  });
}

test('a changed filter shows its results from the top', async ({ page, openApp }) => {
  await openApp('/places/entertainment');
  await getText(page, 'Hagia Sophia').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getText(page, 'Hagia Sophia')).not.toBeInViewport();

  await getButton(page, 'Mosque').click();

  await expect(getText(page, 'Hagia Sophia')).toBeInViewport();
});

test('choosing a district narrows the list', async ({ page, openApp }) => {
  await openApp('/places/entertainment');

  await getButton(page, 'Change city: Istanbul').click();
  await page.getByRole('searchbox').fill('alanya');
  await getButton(page, /^Alanya District/).click();

  await expect(getText(page, 'Alanya Castle')).toBeVisible();
  await expect(getText(page, "Hadrian's Gate")).toBeHidden();
});

for (const [role, expectedPaths] of [
  ['guest', ['/ads/banners', '/home']],
  ['member', ['/ads/banners', '/home', '/me', '/me/badges']],
]) {
  test(`Home needs at most four API requests for a ${role}`, async ({ page, apiUrl, openApp }) => {
    // The first launch after a sign-in also registers the push token.
    await openApp('/', role === 'member' ? await createUser() : undefined);
    await expect(getText(page, 'Hagia Sophia')).toBeVisible();
    await page.waitForLoadState('networkidle');
    // Without the offline cache, the count is that of a cold start.
    await page.addInitScript(() => localStorage.removeItem('queryCache'));
    const paths = [];
    page.on('request', (request) => {
      const { origin, pathname } = new URL(request.url());
      // /health is the connectivity probe, and /dev belongs to the fake push service.
      if (origin === apiUrl && !/^\/(health|dev|files)/.test(pathname)) {
        paths.push(pathname);
      }
    });

    await page.reload();
    await expect(getText(page, 'Hagia Sophia')).toBeVisible();
    await page.waitForLoadState('networkidle');

    expect(paths.sort()).toEqual(expectedPaths);
  });
}
