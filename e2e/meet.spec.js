import { createMeetProfile } from '../server/tests/support/communityFactories.js';
import { buildImage, createUser } from '../server/tests/support/factories.js';
import { sendText } from './support/chat.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/fixtures.js';

test('Acceptance check 7: Mutual match', async ({ page, openApp, openSecondApp }) => {
  const [anna, deniz] = [await createUser({ city: 'sinop' }), await createUser()];
  await createMeetProfile(deniz, { displayName: 'Dee', city: 'sinop' });
  await openApp('/meet', anna);
  await getButton(page, 'Create profile').click();
  await getButton(page, 'Add photo').click();
  await chooseFromLibrary(page, {
    name: 'portrait.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage().toBuffer(),
  });
  await getField(page, 'Age').fill('31');
  await getButton(page, 'Woman').click();
  await expect(getButton(page, 'Remove photo 1')).toBeAttached();
  await getButton(page, 'Save').click();
  await getButton(page, 'I agree').click();

  await expect(getText(page, 'Dee, 30')).toBeVisible();
  await page.mouse.move(100, 350);
  await page.mouse.down();
  await page.mouse.move(340, 350, { steps: 12 });
  await page.mouse.up();
  await expect(getText(page, 'No new profiles right now')).toBeVisible();
  const denizPage = await openSecondApp('/meet', deniz);
  await getButton(denizPage, 'Like').click();

  await expect(getText(denizPage, 'It’s a match!')).toBeVisible();
  await getButton(denizPage, 'Say hello').click();
  await sendText(denizPage, 'Merhaba Anna');
  await getButton(page, 'Matches').click();
  await getButton(page, /^Dee, 30/).click();
  await expect(getText(page, 'Merhaba Anna')).toBeVisible();
  await expect(denizPage.getByRole('img', { name: 'Read' })).toBeVisible();
});
