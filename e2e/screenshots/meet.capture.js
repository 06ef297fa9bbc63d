import { createMeetProfile } from '../../server/tests/support/communityFactories.js';
import { createUser } from '../../server/tests/support/factories.js';
import { getButton, getField } from '../support/fixtures.js';
import { findSampleConversationId } from './conversations.js';
import { declareScreen, scrollDown, signInSampleUser, test } from './support.js';

declareScreen('meet', { path: '/meet', login: 'member', hasStates: true });
declareScreen('meet-guest', { path: '/meet' });
declareScreen('meet-intro', { path: '/meet', login: 'taxi' });
declareScreen('meet-profile', { path: '/meet/profile', login: 'member' });
declareScreen('meet-matches', { path: '/meet/matches', login: 'member', hasStates: true });
declareScreen('meet-matches-empty', { path: '/meet/matches', login: 'finn' });
declareScreen('meet-match', {
  path: async () => `/meet/matches/${await findSampleConversationId('match', 'emre')}`,
  login: 'member',
});

for (const [name, fields] of Object.entries({
  'meet-hidden': { visible: false },
  'meet-empty': { city: 'van', minAge: 90 },
})) {
  test(name, async ({ openApp, captureScreen }) => {
    const user = await createUser();
    await createMeetProfile(user, fields);
    await openApp('/meet', user);
    await captureScreen(name);
  });
}

test('meet profile errors', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/meet/profile', await signInSampleUser('taxi'));
  await getField(page, t('meet:profile.age')).fill('17');
  await getButton(page, t('save')).click();
  await captureScreen('meet-profile-errors');
  await scrollDown(page, 900);
  await captureScreen('meet-profile-preferences');
});
