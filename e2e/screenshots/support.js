import fs from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { createInstance } from 'i18next';
import { findListingByName, findSampleUser } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { createSession } from '../../server/src/services/sessionService.js';
import { test as baseTest, expect, getButton, getText } from '../support/fixtures.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const SETTLE_MS = 600;
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
];

function readTranslations(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((name) => [
      path.parse(name).name,
      JSON.parse(fs.readFileSync(path.join(directory, name))),
    ]),
  );
}

export const test = baseTest.extend({
  /** The app's `t` in the project's language, for locating controls. */
  t: async ({ locale }, use) => {
    const resources = { [locale]: readTranslations(locale) };
    await use(
      await createInstance().init({
        lng: locale,
        defaultNS: 'common',
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** Saves screenshots/PROJECT/NAME.png, and checks the labels and contrast of what it shows. */
  captureScreen: async ({ page }, use, testInfo) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await use(async (name, { isLoading = false } = {}) => {
      await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
      if (!isLoading) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      });

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(ACCESSIBILITY_RULES)
        .exclude('[aria-hidden="true"]')
        .exclude('iframe')
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(-120)} ${node.any[0]?.message}`),
      );
      expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
    });
  },
});

export async function signInSampleUser(login) {
  const user = await findSampleUser(db, login);
  return { ...user, token: await createSession(db, user.id) };
}

export async function getListingPath(name) {
  return `/listings/${(await findListingByName(db, name)).id}`;
}

export async function scrollDown(page, distance = 600) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function openScreen(openApp, { path: screenPath, login }) {
  await openApp(
    typeof screenPath === 'function' ? await screenPath() : screenPath,
    login && (await signInSampleUser(login)),
  );
}

/**
 * Declares the captures of one screen.
 * @param {object} screen
 * @param {string | (() => Promise<string>)} screen.path Its deep link.
 * @param {string} [screen.login] The sample user who opens it.
 * @param {boolean} [screen.hasStates] Also captures its loading, error and offline states.
 */
export function declareScreen(name, screen) {
  test(name, async ({ page, openApp, captureScreen, t }) => {
    await openScreen(openApp, screen);
    await captureScreen(name);
    if (screen.hasStates) {
      await page.context().setOffline(true);
      await expect(getText(page, t('offline.banner'))).toBeVisible();
      await captureScreen(`${name}-offline`);
    }
  });

  if (screen.hasStates) {
    test(`${name} loading and error`, async ({ page, apiUrl, openApp, captureScreen, t }) => {
      let failRequests;
      const failure = new Promise((resolve) => (failRequests = resolve));
      await page.route(
        (url) => url.origin === apiUrl && url.pathname !== '/health',
        (route) => failure.then(() => route.abort()),
      );
      await openScreen(openApp, screen);
      await captureScreen(`${name}-loading`, { isLoading: true });
      failRequests();
      await expect(getButton(page, t('retry')).first()).toBeVisible();
      await captureScreen(`${name}-error`);
    });
  }
}
