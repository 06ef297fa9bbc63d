import { findSampleUser } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { findConversationId } from '../../server/src/models/conversationModel.js';
import { removeFriend } from '../../server/src/services/friendService.js';
import { sendMessage } from '../../server/src/services/messageService.js';
import {
  createFriendship,
  createMeetProfile,
} from '../../server/tests/support/communityFactories.js';
import { createUser } from '../../server/tests/support/factories.js';
import { getButton, getField, getText } from '../support/fixtures.js';
import { declareScreen, getListingPath, scrollDown, signInSampleUser, test } from './support.js';

async function findSampleConversationId(kind, peerLogin) {
  const users = [await findSampleUser(db, 'member'), await findSampleUser(db, peerLogin)];
  return findConversationId(
    db,
    users.map(({ id }) => id),
    { kind },
  );
}

async function createThread() {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Mert Kaya' })];
  return { user, friend, conversationId: await createFriendship(user, friend) };
}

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
declareScreen('inbox', { path: '/chats', login: 'member', hasStates: true });
declareScreen('inbox-empty', { path: '/chats', login: 'taxi' });
declareScreen('chat', {
  path: async () => `/chats/${await findSampleConversationId('friend', 'deniz')}`,
  login: 'member',
  hasStates: true,
});
declareScreen('chat-enquiry', {
  path: async () => `/chats/${await findSampleConversationId('listing', 'owner')}`,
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

test('a friend’s live location', async ({ page, openApp, captureScreen, t }) => {
  await openApp(
    `/chats/${await findSampleConversationId('friend', 'deniz')}`,
    await signInSampleUser('member'),
  );
  await getButton(page, t('chat:location.openMap')).click();
  await captureScreen('chat-location-map');
});

test('sharing a location', async ({ page, openApp, captureScreen, t }) => {
  const { user, conversationId } = await createThread();
  await page.context().grantPermissions([]);
  await openApp(`/chats/${conversationId}`, user);
  await captureScreen('chat-empty');
  await getButton(page, t('chat:location.share')).click();
  await captureScreen('chat-location-duration');
  await getButton(page, t('chat:location.durations.60')).click();
  await captureScreen('chat-location-denied');

  await getButton(page, t('notNow')).click();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 41.0225, longitude: 28.9755 });
  await getButton(page, t('chat:location.share')).click();
  await getButton(page, t('chat:location.durations.480')).click();
  await getButton(page, t('chat:location.openMap')).waitFor();
  await captureScreen('chat-location-own');
  await getButton(page, t('chat:location.openMap')).click();
  await getButton(page, t('chat:location.stop')).click();
  await captureScreen('chat-location-ended');
});

test('cards, a failed message and a closed thread', async ({ page, openApp, captureScreen, t }) => {
  const { user, friend, conversationId } = await createThread();
  await sendMessage(
    { conversationId, userId: friend.id },
    { kind: 'event', targetId: (await db('events').first()).id },
  );
  await sendMessage(
    { conversationId, userId: user.id },
    { kind: 'listing', targetId: (await db('listings').where({ name: 'Kız Kulesi' }).first()).id },
  );
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await openApp(`/chats/${conversationId}`, user);
  await getField(page, t('chat:message')).fill('Shall we do both?');
  await getButton(page, t('chat:send')).click();
  await captureScreen('chat-failed');
  await removeFriend(friend, user.id);
  await page.reload();
  await getText(page, t('chat:closed')).waitFor();
  await captureScreen('chat-closed');
});

test('conversation picker', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getListingPath('Lodos Meyhanesi'), await signInSampleUser('member'));
  await getButton(page, t('moreOptions')).first().click();
  await getButton(page, t('chat:sendToChat')).click();
  await captureScreen('chat-picker');
});
