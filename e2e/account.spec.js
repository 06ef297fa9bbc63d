import { randomUUID } from 'node:crypto';
import { enqueueNotification } from '../server/src/services/notificationService.js';
import {
  buildImage,
  createListing,
  createUser,
  updateListing,
} from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getTab,
  getText,
  test,
} from './support/fixtures.js';
import { readSignInCode } from './support/signIn.js';

async function submitSignInForm(page, email) {
  await getTab(page, 'E-mail').click();
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Six-digit code').fill(await readSignInCode(page, email));
}

async function saveListing(page, listing) {
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/seen'));
  await getButton(page, `Save ${listing.name}`).click();
  await response;
  await getButton(page, 'Back').click();
}

test('a guest taps the heart, signs in, and finds the place in Favorites', async ({
  page,
  openApp,
}) => {
  await openApp('/places/entertainment');

  await getButton(page, 'Save Hagia Sophia').click();
  await submitSignInForm(page, `${randomUUID()}@turkuaz.test`);
  await getField(page, 'Display name').fill('Anna');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Favorites').click();

  await expect(getButton(page, 'Remove Hagia Sophia from favorites')).toBeVisible();
});

test('Acceptance check 6: Channel rule', async ({ page, openApp }) => {
  await openApp('/notifications/settings', await createUser());
  await page.getByRole('switch', { name: 'Bookings and taxi: E-mail' }).click();
  const pushSwitch = page.getByRole('switch', { name: 'Bookings and taxi: Push' });

  await pushSwitch.click();

  await expect(page.getByRole('alert')).toContainText('Keep at least one channel on');
  await expect(pushSwitch).toBeChecked();
});

test('a verified phone number enables the SMS toggles', async ({ page, openApp }) => {
  const smsSwitch = page.getByRole('switch', { name: 'Favorites: SMS' });
  await openApp('/notifications/settings', await createUser());
  await expect(smsSwitch).toBeDisabled();

  await getButton(page, /^Add a phone number/).click();
  await getField(page, 'Phone number').fill('0 (532) 000 11 99');
  await getButton(page, 'Send code').click();
  await getField(page, 'Six-digit code').fill(await readSignInCode(page, '+905320001199'));

  await expect(smsSwitch).toBeEnabled();
});

test('a change to a favorite listing shows a badge and sends a push', async ({ page, openApp }) => {
  const listing = await createListing({ name: 'Poyraz Kahvesi' });
  await openApp(`/listings/${listing.id}`, await createUser());
  await saveListing(page, listing);
  await getTab(page, 'Favorites').click();

  await updateListing(listing, { address: 'Moda Cd. No: 1' });

  await expect(getText(page, 'Updated')).toBeVisible();
  await expect(getText(page, 'Push: Poyraz Kahvesi was updated')).toBeVisible();
});

test('a second member sees nothing of the first after sign-out', async ({ page, openApp }) => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  const listing = await createListing({ name: 'Meltem Kahvesi' });
  await openApp(`/listings/${listing.id}`, firstUser);
  await saveListing(page, listing);

  await getTab(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page, secondUser.email);
  await getTab(page, 'Favorites').click();

  await expect(getText(page, 'No saved places yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${firstUser.email}|${listing.name}`));
});

test('a rated tip appears on its listing', async ({ page, openApp }) => {
  const listing = await createListing();
  await openApp(`/listings/${listing.id}`, await createUser());

  await getButton(page, 'Write a tip').click();
  await getButton(page, '4 stars').click();
  await getField(page, 'Your tip').fill('Ask for the table by the window.');
  await getButton(page, 'Post tip').click();

  await expect(page.getByRole('img', { name: 'Rated 4.0 by 1 member' })).toBeVisible();
  await expect(getText(page, 'Ask for the table by the window.')).toBeVisible();
});

test('a failed avatar upload succeeds on retry', async ({ page, openApp, database }) => {
  const user = await createUser();
  const buffer = await buildImage({ width: 3000, height: 3000 }).toBuffer();
  await openApp('/profile/edit', user);
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Add photo').click();
  await chooseFromLibrary(page, { name: 'avatar.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Change photo')).toBeVisible();

  await getButton(page, 'Save').click();
  await getButton(page, 'Retry upload').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => database('media').where({ userId: user.id }))
    .toMatchObject([{ width: 2048, referenceCount: 1 }]);
});

test('a swipe deletes a notification without opening it', async ({ page, openApp, database }) => {
  const user = await createUser();
  await database.transaction((transaction) =>
    enqueueNotification(transaction, {
      userId: user.id,
      topic: 'account',
      type: 'accountRestored',
      link: '/legal/terms',
    }),
  );
  await openApp('/notifications', user);
  const card = getButton(page, /^Your Turkuaz account was restored/);
  await card.hover();

  await page.mouse.down();
  await page.mouse.move(20, (await card.boundingBox()).y + 30, { steps: 12 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'You’re all caught up')).toBeVisible();
});
