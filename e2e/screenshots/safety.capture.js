import { getButton } from '../support/fixtures.js';
import { declareScreen, signInSampleUser, test } from './support.js';

declareScreen('account-data', { path: '/profile/data', login: 'member' });
declareScreen('moderation-reports', {
  path: '/moderation?queue=reports',
  login: 'moderator',
  hasStates: true,
});
declareScreen('moderation-suspensions', {
  path: '/moderation?queue=suspensions',
  login: 'moderator',
  hasStates: true,
});
declareScreen('moderation-log', {
  path: '/moderation?queue=log',
  login: 'moderator',
  hasStates: true,
});

test('deletion confirmation', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/profile/data', await signInSampleUser('member'));
  await getButton(page, t('accountData:deletion.action')).click();
  await captureScreen('account-deletion');
});

test('removal reason', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/moderation?queue=reports', await signInSampleUser('moderator'));
  await getButton(page, t('reports:queue.remove')).first().click();
  await captureScreen('moderation-removal-reason');
});
