import { createActiveAd } from '../server/tests/support/adFactories.js';
import { buildImage, createUser } from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/fixtures.js';
import { getReviewCard } from './support/reviewCard.js';

async function startAd(page, title) {
  await getButton(page, 'New ad').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Furniture').click();
}

test('Acceptance check 10: Ad limit', async ({ page, openApp }) => {
  const seller = await createUser();
  await Promise.all(Array.from({ length: 20 }, () => createActiveAd(seller, { city: 'sinop' })));
  await openApp('/my-ads', seller);

  await startAd(page, 'One more chair');
  await getButton(page, 'Send for review').click();

  await expect(getText(page, /^You can have up to 20 active or pending ads/)).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('One more chair');
});

test('an ad drafted offline survives a restart and is public once approved', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const title = 'Walnut bookcase';
  await openApp('/my-ads', await createUser());
  await expect(getText(page, 'No ads yet')).toBeVisible();
  await page.context().setOffline(true);
  await startAd(page, title);
  await getField(page, 'Price').fill('1.250,50');
  await getButton(page, /^Add (a )?photo/).click();
  await chooseFromLibrary(page, {
    name: 'bookcase.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage().toBuffer(),
  });
  await page.waitForFunction(() => localStorage.drafts?.includes('fileName'));
  await expect(getButton(page, 'Send for review')).toBeDisabled();

  await page.context().setOffline(false);
  await page.reload();
  await expect(getText(page, '1/8')).toBeVisible();
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'Pending')).toBeVisible();
  const moderatorPage = await openSecondApp(
    '/moderation?queue=ads',
    await createUser({ role: 'moderator' }),
  );
  await getButton(getReviewCard(moderatorPage, title), 'Approve').click();

  await expect(getText(page, 'Active')).toBeVisible();
  await moderatorPage.goto('/ads');
  await expect(getButton(moderatorPage, /^₺1,250.50 Walnut bookcase/)).toBeVisible();
});

test('a buyer opens a chat with the seller of an ad', async ({ page, openApp }) => {
  const adId = await createActiveAd(await createUser({ displayName: 'Deniz Aksoy' }), {
    city: 'sinop',
  });
  await openApp(`/ads/${adId}`, await createUser());

  await getButton(page, 'Message the seller').click();

  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page).toHaveURL(/chat/);
});
