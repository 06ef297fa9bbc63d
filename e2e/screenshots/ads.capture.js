import { db } from '../../server/src/db.js';
import { getButton } from '../support/fixtures.js';
import { declareScreen, signInSampleUser, test } from './support.js';

async function getAdPath(title) {
  return `/ads/${(await db('ads').where({ title }).first('id')).id}`;
}

declareScreen('ads', { path: '/ads', hasStates: true });
declareScreen('ads-own', { path: '/my-ads', login: 'member' });
declareScreen('ads-own-empty', { path: '/my-ads', login: 'taxi' });
declareScreen('ad', { path: () => getAdPath('Three-seat sofa'), hasStates: true });
declareScreen('ad-without-photo', { path: () => getAdPath('Turkish lessons for beginners') });
declareScreen('ad-new', { path: '/ads/new', login: 'member' });
declareScreen('moderation-ads', { path: '/moderation?queue=ads', login: 'moderator' });

test('own ad', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getAdPath('Classical guitar'), await signInSampleUser('member'));
  await captureScreen('ad-own');
  await getButton(page, t('ads:manage')).click();
  await captureScreen('ad-own-menu');
  await getButton(page, t('edit')).click();
  await captureScreen('ad-edit');
});

test('full photo of a pending ad', async ({ page, openApp, captureScreen, t }) => {
  const title = t('business:photoNumber', { number: 1 });
  await openApp('/moderation?queue=ads', await signInSampleUser('moderator'));
  await getButton(page, title).first().click();
  await page.getByRole('dialog', { name: title }).waitFor();
  await captureScreen('moderation-full-photo');
});
