import path from 'node:path';
import { findSampleUser } from '../../server/dev/samples/support.js';
import { db } from '../../server/src/db.js';
import { chooseFromLibrary, getButton, getField } from '../support/fixtures.js';
import { declareScreen, signInSampleUser, test } from './support.js';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../server/dev/samples/images');

async function getMemberPath(login) {
  return `/members/${(await findSampleUser(db, login)).id}`;
}

async function getPostPath() {
  return `/posts/${(await db('posts').where({ city: 'mugla' }).first()).id}`;
}

declareScreen('feed', { path: '/community', login: 'member', hasStates: true });
declareScreen('feed-empty', { path: '/community', login: 'taxi' });
declareScreen('feed-guest', { path: '/community?segment=feed' });
declareScreen('post', { path: getPostPath, login: 'member', hasStates: true });
declareScreen('post-new', { path: '/posts/new', login: 'member' });
declareScreen('gallery', { path: '/community', hasStates: true });
declareScreen('gallery-own', { path: '/community?segment=gallery&scope=own', login: 'member' });
declareScreen('gallery-empty', { path: '/community?segment=gallery&scope=own', login: 'taxi' });
declareScreen('gallery-new', { path: '/gallery/new', login: 'member' });
declareScreen('gallery-queue', { path: '/moderation?queue=photos', login: 'moderator' });
declareScreen('people-find', { path: '/members', login: 'taxi', hasStates: true });
declareScreen('people-friends', { path: '/friends', login: 'member', hasStates: true });
declareScreen('people-empty', { path: '/friends', login: 'taxi' });
declareScreen('people-requests', { path: '/friends?segment=requests', login: 'member' });
declareScreen('people-blocked', { path: '/friends?segment=blocked', login: 'member' });
declareScreen('people-member', {
  path: () => getMemberPath('omar'),
  login: 'member',
  hasStates: true,
});

test('a friend’s profile', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getMemberPath('deniz'), await signInSampleUser('member'));
  await captureScreen('people-friend');
  await getButton(page, t('people:profileOptions')).click();
  await captureScreen('people-menu');
  await getButton(page, t('people:block.action')).click();
  await captureScreen('people-block');
});

test('post draft', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/posts/new', await signInSampleUser('member'));
  await getField(page, t('feed:text')).fill('Two towers in one afternoon.');
  await getButton(page, t('media:addPhoto')).click();
  await chooseFromLibrary(
    page,
    ['galata-tower.webp', 'maidens-tower.webp'].map((name) => path.join(IMAGE_DIRECTORY, name)),
    t('media:chooseFromLibrary'),
  );
  await getButton(page, t('media:removePhoto', { number: 2 })).waitFor();
  await captureScreen('post-draft');
});

test('gallery viewer', async ({ page, openApp, captureScreen }) => {
  await openApp('/community');
  await getButton(page, 'Best seen from a boat').click();
  await captureScreen('gallery-viewer');
});
