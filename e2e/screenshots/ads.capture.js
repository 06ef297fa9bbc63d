import { db } from '../../server/src/db.js';
import { getButton } from '../support/fixtures.js';
import { declareScreen, signInSampleUser, test } from './support.js';

async function getAdPath(title) {
  return `/ads/${(await db('ads').where({ title }).first('id')).id}`;
}

declareScreen('ads', { path: '/ads', hasStates: true });
declareScreen('ads-own', { path: '/my-ads', login: 'member', hasStates: true });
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

test('photo viewer', async ({ page, openApp, captureScreen, t }) => {
  await openApp(await getAdPath('Three-seat sofa'));
  await getButton(page, t('media:photoPosition', { number: 1, total: 1 })).click();
  await captureScreen('ad-photo');
});

test('ad form errors', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/ads/new', await signInSampleUser('member'));
  await getButton(page, t('ads:form.byPhone')).click();
  await captureScreen('ad-new-contact');
  await getButton(page, t('business:submitForReview')).click();
  await captureScreen('ad-new-errors');
});
