import { createTicket, replyAsMember } from '../server/src/services/ticketService.js';
import { buildImage, createUser } from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getTab,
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

test('a double tap opens one ticket', async ({ page, openApp, database }) => {
  const user = await createUser();
  await openApp('/tickets/new', user);
  await getField(page, 'Subject').fill('Double charge');
  await getField(page, 'How can we help?').fill('The hotel charged me twice.');

  await getButton(page, 'Send').dblclick();

  await expect(getField(page, 'Your reply')).toBeVisible();
  expect(await database('tickets').where({ userId: user.id })).toHaveLength(1);
});

test('a new ticket appears in the open moderation queue', async ({ page, openApp }) => {
  await openApp('/moderation?queue=tickets', await createUser({ role: 'moderator' }));
  await expect(getTab(page, 'Open')).toBeVisible();

  await createTicket({
    userId: (await createUser()).id,
    subject: 'Lost voucher',
    text: 'Where is my voucher?',
  });

  await expect(getButton(page, /^Lost voucher/)).toBeVisible();
});

test('a long ticket opens at its latest reply', async ({ page, openApp }) => {
  const user = await createUser();
  const ticketId = await createTicket({
    userId: user.id,
    subject: 'Many details',
    text: 'The first message.',
  });
  for (let number = 1; number <= 12; number += 1) {
    await replyAsMember({ ticketId, userId: user.id, text: `Detail ${number}` });
  }

  await openApp(`/tickets/${ticketId}`, user);

  await expect(getText(page, 'Detail 12')).toBeInViewport();
});
