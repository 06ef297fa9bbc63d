import { buildImage, createUser } from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/fixtures.js';

test('a ticket with a screenshot gets a reply and is closed', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  await openApp('/help', await createUser());
  await getButton(page, 'New ticket').click();
  await getField(page, 'Subject').fill('Wrong pin');
  await getField(page, 'How can we help?').fill('The pin is one street away.');
  await getButton(page, 'Add photo').click();
  await chooseFromLibrary(page, {
    name: 'screenshot.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage().toBuffer(),
  });
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Open')).toBeVisible();

  const queue = await openSecondApp(
    '/moderation?queue=tickets',
    await createUser({ role: 'moderator' }),
  );
  await getButton(queue, /^Wrong pin/).click();
  await expect(getButton(queue, 'Screenshot')).toBeVisible();
  await getField(queue, 'Your reply').fill('Thank you, we moved it.');
  await getButton(queue, 'Send reply').click();

  await expect(getText(page, 'Thank you, we moved it.')).toBeVisible();
  await expect(getText(page, 'Answered')).toBeVisible();

  await getButton(queue, 'Close ticket').click();
  await getButton(queue.getByRole('dialog'), 'Close ticket').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Wrong pin.*Closed/)).toBeVisible();
});
