import { buildImage, createListing, createUser } from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/fixtures.js';
import { choosePlace, chooseValue } from './support/pickers.js';
import { getReviewCard } from './support/reviewCard.js';

test('Acceptance check 1: Empty start', async ({ page, openApp }) => {
  await openApp();

  await getButton(page, 'Hotels').click();

  await expect(getText(page, 'Nothing found')).toBeVisible();
  await expect(getButton(page, 'Add your business')).toBeVisible();
});

async function submitRestaurant(page, name) {
  const openNextStep = () => getButton(page, 'Continue').click();
  await getButton(page, 'Add your business').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Restaurant').click();
  await openNextStep();
  await choosePlace(page, 'Find the address', 'Galata Tower');
  await getField(page, 'Address').fill('Galata Kulesi Sk. No: 5');
  await openNextStep();
  await getField(page, 'Phone').fill('0850 000 11 22');
  await openNextStep();
  await getButton(page, /^Monday/).click();
  await chooseValue(page, 'Closes', '02:00');
  await getButton(page, 'Copy to all days').click();
  await openNextStep();
  await getButton(page, /^Add (a )?photo/).click();
  await chooseFromLibrary(page, {
    name: 'front.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage().toBuffer(),
  });
  await expect(getText(page, '1/10')).toBeVisible();
  await openNextStep();
  await expect(getText(page, '09:00–02:00')).toHaveCount(7);
  await getButton(page, 'Send for review').click();
}

async function searchMap(page, text) {
  await page.goto('/map');
  await page.getByRole('searchbox').fill(text);
}

test('Acceptance check 2: Listing approval', async ({ page, openApp, openSecondApp }) => {
  const name = 'Zencefilli Sofra';
  await openApp('/my-listings', await createUser());

  await submitRestaurant(page, name);
  await expect(getButton(page, new RegExp(`^${name}.*Pending`))).toBeVisible();
  await searchMap(page, name);
  await expect(getText(page, /^Nothing here/)).toBeVisible();

  const moderatorPage = await openSecondApp('/moderation', await createUser({ role: 'moderator' }));
  await getButton(getReviewCard(moderatorPage, name), 'Approve').click();
  await expect(getText(moderatorPage, name)).toBeHidden();

  await searchMap(page, name);
  await expect(getButton(page, /\d+ places/)).toHaveCount(0);
  await getButton(page, 'Restaurant').click();
  await expect(getText(page, name)).toBeVisible();
});

test('a member claims a listing and becomes its owner with no refresh', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const listing = await createListing({
    name: 'Sahipsiz Kahve',
    city: 'sinop',
    lat: 42.02,
    lng: 35.15,
  });
  await openApp(`/listings/${listing.id}`, await createUser());
  await getButton(page, /^Is this your business/).click();
  await getField(page, 'Phone').fill('0532 000 11 22');
  await getField(page, /^How can we check/).fill('I am the manager of this café.');
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'Pending')).toBeVisible();

  const moderatorPage = await openSecondApp(
    '/moderation?queue=claims',
    await createUser({ role: 'moderator' }),
  );
  await getButton(getReviewCard(moderatorPage, listing.name), 'Approve').click();

  await expect(getButton(page, /^Sahipsiz Kahve.*Approved/)).toBeVisible();
});
