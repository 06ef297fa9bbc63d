import fs from 'node:fs';
import { createTip } from '../server/src/services/tipService.js';
import { createListing, createUser } from '../server/tests/support/factories.js';
import { expect, getButton, getField, getText, test } from './support/fixtures.js';

test('a report leads to the removal of a tip', async ({ page, openApp, openSecondApp }) => {
  const listing = await createListing();
  const { text } = await createTip({
    userId: (await createUser()).id,
    listingId: listing.id,
    text: 'Cheap tours, call me now',
  });
  await openApp(`/listings/${listing.id}/tips`, await createUser());
  await getButton(page, 'More options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText('Thank you');

  const moderatorPage = await openSecondApp(
    '/moderation?queue=reports',
    await createUser({ role: 'moderator' }),
  );
  await expect(getText(moderatorPage, text)).toBeVisible();
  await getButton(moderatorPage, 'Remove').click();
  await getField(moderatorPage, 'Reason').fill('Advertising');
  await getButton(moderatorPage.getByRole('dialog'), 'Remove').click();
  await expect(getText(moderatorPage, text)).toBeHidden();

  await page.reload();
  await expect(getText(page, 'No tips yet')).toBeVisible();
});

test('a member exports their data as a JSON file', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp('/profile/data', user);
  const download = page.waitForEvent('download');

  await getButton(page, 'Export my data').click();

  const filePath = await (await download).path();
  expect(JSON.parse(fs.readFileSync(filePath)).account.email).toBe(user.email);
});

test('a member deletes their account', async ({ page, openApp, database }) => {
  const user = await createUser();
  await openApp('/profile', user);

  await getButton(page, 'Your data').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Make Turkey yours')).toBeVisible();
  expect(await database('users').where({ id: user.id })).toEqual([]);
});
