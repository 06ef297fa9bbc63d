import { test as baseTest, expect } from '@playwright/test';
import { db } from '../../server/src/db.js';
import { serializeAccount } from '../../server/src/serializers/userSerializer.js';

function storeOnce(entries) {
  if (window === window.top && !localStorage.getItem('apiUrl')) {
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
  }
}

async function preparePage(page, { apiUrl, user }) {
  const session = user && {
    sessionToken: user.token,
    session: JSON.stringify({ version: 1, state: { user: serializeAccount(user) } }),
  };
  await page.addInitScript(storeOnce, { apiUrl, ...session });
  // No test contacts another host. A test that needs an external page routes it itself.
  await page.context().route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
}

export const test = baseTest.extend({
  apiUrl: ['', { option: true }],

  database: [
    async ({ browserName: _browserName }, use) => {
      await use(db);
      await db.destroy();
    },
    { scope: 'worker', auto: true },
  ],

  /** `openApp(path, user)` opens the app in `page`, as a guest or as a user of `createUser`. */
  openApp: async ({ page, apiUrl }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(async (path = '/', user) => {
      await preparePage(page, { apiUrl, user });
      await page.goto(path);
    });
    expect(pageErrors).toEqual([]);
  },

  /** Like `openApp`, but on another device. Returns that device's page. */
  openSecondApp: async ({ browser, apiUrl }, use) => {
    const contexts = [];
    await use(async (path, user) => {
      contexts.push(await browser.newContext());
      const page = await contexts.at(-1).newPage();
      await preparePage(page, { apiUrl, user });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

// Screens below the current one stay in the page, so these locators match visible elements only.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Answers the open photo-source sheet with `files`, as Playwright's `setFiles` takes them. */
export async function chooseFromLibrary(page, files, label = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, label).click();
  await (await fileChooser).setFiles(files);
}
