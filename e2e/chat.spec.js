import { db } from '../server/src/db.js';
import { sendMessage } from '../server/src/services/messageService.js';
import { addToNow } from '../server/src/utils/turkeyTime.js';
import { createFriendship } from '../server/tests/support/communityFactories.js';
import { createListing, createUser } from '../server/tests/support/factories.js';
import { sendText } from './support/chat.js';
import { expect, getButton, getText, test } from './support/fixtures.js';

async function createFriends() {
  const [anna, deniz] = [await createUser(), await createUser({ displayName: 'Deniz Aksoy' })];
  const conversationId = await createFriendship(anna, deniz);
  return { anna, deniz, conversationId, threadPath: `/chats/${conversationId}` };
}

async function shareLocation(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 40.9903, longitude: 29.0292 });
  await getButton(page, 'Share my location').click();
  await getButton(page, 'For 15 minutes').click();
  await expect(getButton(page, 'Stop sharing location')).toBeVisible();
}

test('Acceptance check 8: Location share expiry', async ({ page, openApp, openSecondApp }) => {
  const { anna, deniz, conversationId, threadPath } = await createFriends();
  const selectShare = () => db('locationShares').where({ conversationId });
  await page.clock.install();
  await openApp(threadPath, anna);
  await shareLocation(page);
  const friendPage = await openSecondApp(threadPath, deniz);
  await getButton(friendPage, 'Open the map').click();
  const marker = friendPage.getByRole('img', { name: 'Anna Keller' });
  await expect(marker).toBeVisible();

  await selectShare().update({ updatedAt: addToNow(-1, 'minute') });
  await page.context().setGeolocation({ latitude: 40.995, longitude: 29.025 });
  await page.clock.fastForward('00:31');
  await expect.poll(async () => (await selectShare().first()).lat).toBe(40.995);
  await selectShare().update({ expiresAt: new Date() });
  await page.clock.fastForward('15:00');

  await expect(friendPage.getByRole('heading', { name: 'Sharing ended' })).toBeVisible();
  await expect(marker).toBeHidden();
  await expect(getButton(page, 'Stop sharing location')).toBeHidden();
  await expect.poll(async () => selectShare()).toEqual([]);
});

test('Stop works offline on another screen and reaches the friend later', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const { anna, deniz, threadPath } = await createFriends();
  await openApp(threadPath, anna);
  await shareLocation(page);
  const friendPage = await openSecondApp(threadPath, deniz);
  await expect(getButton(friendPage, 'Open the map')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, 'Stop sharing location').click();
  await expect(getButton(page, 'Stop sharing location')).toBeHidden();
  await page.context().setOffline(false);

  await expect(getText(friendPage, 'Sharing ended')).toBeVisible();
});

test('messages missed during a disconnect appear once and in order', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const { anna, deniz, conversationId, threadPath } = await createFriends();
  const sockets = [];
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? sockets.push(socket.connectToServer()) : socket.close(),
  );
  await openApp(threadPath, anna);
  const friendPage = await openSecondApp(threadPath, deniz);
  await sendText(friendPage, 'Number 0');
  await expect(getText(page, 'Number 0')).toBeVisible();

  isReachable = false;
  await sockets.pop().close();
  for (const text of ['Number 1', 'Number 2']) {
    await sendMessage({ conversationId, userId: deniz.id }, { kind: 'text', text });
  }
  isReachable = true;
  await expect.poll(() => sockets.length).toBe(1);
  await sendText(friendPage, 'Number 3');

  // The list is inverted, so the newest message comes first in the document.
  await expect(getText(page, /^Number \d$/)).toHaveText([
    'Number 3',
    'Number 2',
    'Number 1',
    'Number 0',
  ]);
});

test('a retry after a lost acknowledgement leaves one message', async ({ page, openApp }) => {
  const { anna, deniz, conversationId, threadPath } = await createFriends();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openApp(threadPath, anna);
  await expect(getText(page, 'Start the conversation')).toBeVisible();
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await sendText(page, 'On my way');
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(getText(page, 'On my way')).toHaveCount(1);
  expect(await db('messages').where({ conversationId })).toHaveLength(1);
  expect(await db('notifications').where({ userId: deniz.id })).toHaveLength(1);
});

test('Message on a listing reaches the owner’s inbox', async ({ page, openApp, openSecondApp }) => {
  const owner = await createUser({ displayName: 'Selin Yıldız' });
  const listing = await createListing({
    ownerId: owner.id,
    name: 'Poyraz Lokantası',
    city: 'sinop',
  });
  const ownerPage = await openSecondApp('/chats', owner);
  await openApp(`/listings/${listing.id}`, await createUser());

  await getButton(page, 'Message').click();
  await sendText(page, 'A table for two?');

  await expect(getButton(ownerPage, /Poyraz Lokantası A table for two\? 1$/)).toBeVisible();
});
