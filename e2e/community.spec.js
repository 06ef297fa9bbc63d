import { db } from '../server/src/db.js';
import { createGalleryPhoto, createPost } from '../server/tests/support/communityFactories.js';
import { buildImage, createUser } from '../server/tests/support/factories.js';
import {
  chooseFromLibrary,
  expect,
  getButton,
  getField,
  getText,
  test,
} from './support/fixtures.js';

async function buildPhotoFile(dimensions) {
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage(dimensions).toBuffer(),
  };
}

test('Acceptance check 12: Gallery', async ({ page, openApp, openSecondApp }) => {
  const member = await createUser();
  await openApp('/community?segment=gallery', member);
  await getButton(page, 'Share a photo').click();
  await getButton(page, 'Add photo').click();
  await chooseFromLibrary(
    page,
    await buildPhotoFile({ width: 4000, height: 3000 }),
    'Take a photo',
  );
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getField(page, 'Caption (optional)').fill('The Bosphorus at noon');

  await getButton(page, 'Send for review').click();

  await expect(getButton(page, 'The Bosphorus at noon · Pending')).toBeVisible();
  const moderatorPage = await openSecondApp(
    '/moderation?queue=photos',
    await createUser({ role: 'moderator' }),
  );
  await expect(getText(moderatorPage, 'The Bosphorus at noon')).toBeVisible();
  const { mediaId } = await db('galleryPhotos').where({ userId: member.id }).first();
  await expect(moderatorPage.locator(`img[src$="${mediaId}.jpg"]`)).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
  await getButton(moderatorPage, 'Approve').click();
  await expect(getButton(page, 'The Bosphorus at noon')).toBeVisible();
});

test('the gallery viewer swipes to the next photo and zooms', async ({ page, openApp }) => {
  const author = await createUser();
  for (const caption of ['Older view', 'Newer view']) {
    await createGalleryPhoto(author, { caption });
  }
  await openApp('/community?segment=gallery&scope=own', author);
  await getButton(page, 'Newer view').click();
  await expect(getText(page, 'Newer view')).toBeVisible();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(390, 0);
  await expect(getText(page, 'Older view')).toBeVisible();
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' }).last();
  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
});

test('a tap on a gallery photo hides its details', async ({ page, openApp }) => {
  const photoId = await createGalleryPhoto(await createUser(), { caption: 'A tall minaret' });
  await openApp(`/gallery/${photoId}`);
  await expect(getText(page, 'A tall minaret')).toBeVisible();

  await page.mouse.click(200, 400);

  await expect(getText(page, 'A tall minaret')).toBeHidden();
});

test('a new comment scrolls into view below a tall post', async ({ page, openApp }) => {
  const author = await createUser();
  const post = await createPost(author, { text: 'Line\n'.repeat(36) });
  await openApp(`/posts/${post.id}`, author);

  await getField(page, 'Write a comment').fill('One more thing');
  await getButton(page, 'Send').click();

  await expect(getField(page, 'Write a comment')).toHaveValue('');
  await expect(getText(page, 'One more thing')).toBeInViewport();
});

test('a new friend sees a friends-only post, likes it and comments', async ({
  page,
  openApp,
  openSecondApp,
}) => {
  const author = await createUser({ displayName: 'Işıl Çağlayan' });
  await createPost(author, { text: 'Only for friends', audience: 'friends' });
  await openApp('/community', await createUser());
  await getButton(page, 'Find people').first().click();
  await page.getByRole('searchbox').fill('isil cag');
  await getButton(page, /^Işıl Çağlayan/).click();
  await getButton(page, 'Add friend').click();
  const authorPage = await openSecondApp('/friends?segment=requests', author);

  await getButton(authorPage, 'Accept').click();
  await getButton(page, 'Like, 0').click();
  await getButton(page, 'Comments, 0').click();
  await getField(page, 'Write a comment').fill('Glad to be here');
  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Comments, 1')).toBeVisible();
  await expect(getButton(page, 'Remove like, 1')).toBeVisible();
  await expect(getText(page, 'Glad to be here')).toBeVisible();
});

test('a post draft survives a failed upload and a restart', async ({ page, openApp }) => {
  const member = await createUser();
  await openApp('/posts/new', member);
  await getField(page, 'Your post').fill('From the ferry');
  await getButton(page, 'Add photo').click();
  await chooseFromLibrary(page, await buildPhotoFile());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Retry upload')).toBeVisible();

  await page.reload();
  await expect(getField(page, 'Your post')).toHaveValue('From the ferry');
  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Like, 0')).toBeVisible();
  const post = await db('posts').where({ userId: member.id }).first();
  expect(JSON.parse(post.media)).toHaveLength(1);
});
