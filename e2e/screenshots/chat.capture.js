import { db } from '../../server/src/db.js';
import { removeFriend } from '../../server/src/services/friendService.js';
import { sendMessage } from '../../server/src/services/messageService.js';
import { createFriendship } from '../../server/tests/support/communityFactories.js';
import { createUser } from '../../server/tests/support/factories.js';
import { getButton, getField, getText } from '../support/fixtures.js';
import { findSampleConversationId } from './conversations.js';
import { declareScreen, getListingPath, signInSampleUser, test } from './support.js';

async function createThread() {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Mert Kaya' })];
  return { user, friend, conversationId: await createFriendship(user, friend) };
}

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
