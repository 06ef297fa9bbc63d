import { createUser } from '../../server/tests/support/factories.js';
import { expect, getButton, getField } from '../support/fixtures.js';
import { readSignInCode } from '../support/signIn.js';
import { declareScreen, getListingPath, signInSampleUser, test } from './support.js';

declareScreen('profile', { path: '/profile', login: 'member' });
declareScreen('profile-owner', { path: '/profile', login: 'owner' });
declareScreen('profile-moderator', { path: '/profile', login: 'moderator' });
declareScreen('profile-guest', { path: '/profile' });
declareScreen('profile-edit', { path: '/profile/edit', login: 'member' });
declareScreen('profile-add-contact', { path: '/profile/contacts/phone', login: 'deniz' });
declareScreen('preferences', { path: '/preferences' });
declareScreen('about', { path: '/about' });
declareScreen('legal-terms', { path: '/legal/terms' });
declareScreen('legal-privacy', { path: '/legal/privacy' });
declareScreen('notifications', { path: '/notifications', login: 'member', hasStates: true });
declareScreen('notifications-guest', { path: '/notifications' });
declareScreen('notification-settings', {
  path: '/notifications/settings',
  login: 'deniz',
  hasStates: true,
});
declareScreen('favorites', { path: '/favorites', login: 'member', hasStates: true });
declareScreen('favorites-guest', { path: '/favorites' });
declareScreen('tips', { path: '/community?segment=tips', hasStates: true });
declareScreen('tips-empty', { path: async () => `${await getListingPath('Pera Müzesi')}/tips` });

for (const name of ['favorites', 'notifications']) {
  test(`${name} of a new member`, async ({ openApp, captureScreen }) => {
    await openApp(`/${name}`, await createUser());
    await captureScreen(`${name}-empty`);
  });
}

test('sign-in steps', async ({ page, openApp, captureScreen, t }, testInfo) => {
  const email = `new-${testInfo.project.name}@turkuaz.test`;
  await openApp('/sign-in');
  await captureScreen('sign-in');
  await page.getByRole('tab', { name: t('account:contact.email.name') }).click();
  await getField(page, t('account:contact.email.label')).fill(email);
  await getButton(page, t('account:code.send')).click();
  const code = await readSignInCode(page, email);
  await getField(page, t('account:code.label')).fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-wrong-code');
  await getField(page, t('account:code.label')).fill(code);
  await captureScreen('sign-in-profile');
});

test('tip form and report sheet', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getListingPath('Pera Müzesi'), await signInSampleUser('member'));
  await getButton(page, t('moreOptions')).click();
  await captureScreen('listing-menu');
  await getButton(page, t('reports:report')).click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen('report');
  await getButton(page, t('close')).click();
  await getButton(page, t('tips:write')).click();
  await getButton(page, t('tips:stars', { count: 4 })).click();
  await getButton(page, t('tips:post')).click();
  await captureScreen('tip-form');
  await getButton(page, t('back')).click();
  await captureScreen('tip-form-discard');
});
