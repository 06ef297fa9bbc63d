import { createUser } from '../server/tests/support/factories.js';
import { expect, getButton, test } from './support/fixtures.js';

async function dragSheetDown(page, distance) {
  const heading = page.getByRole('dialog').getByRole('heading');
  await heading.hover();
  const { x, y } = await heading.boundingBox();
  await page.mouse.move(x + 100, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 10 + distance, { steps: 10 });
  await page.mouse.up();
}

test('dragging a sheet down closes it', async ({ page, openApp }) => {
  await openApp('/', await createUser());
  await getButton(page, 'Create').click();

  await dragSheetDown(page, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link to the last chip of a row scrolls it into view', async ({ page, openApp }) => {
  await openApp('/moderation?queue=log', await createUser({ role: 'moderator' }));

  await expect(getButton(page, 'Log')).toBeInViewport({ ratio: 1 });
});
