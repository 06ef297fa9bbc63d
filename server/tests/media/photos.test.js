import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { deleteUnattachedMedia } from '../../src/services/mediaService.js';
import { advanceTime } from '../support/clock.js';
import { buildImage, createPhoto } from '../support/factories.js';
import { downloadFile, listStoredFiles, uploadFile } from '../support/media.js';
import { createMember } from '../support/members.js';

const CAMERA_PHOTO = await buildImage({ width: 4000, height: 3000 })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 30/1' } })
  .withMetadata({ orientation: 6 })
  .toBuffer();
const HEIF_PHOTO = await buildImage().heif({ compression: 'av1' }).toBuffer();

async function readMetadata(url) {
  return sharp((await downloadFile(url)).body).metadata();
}

describe('POST /media', () => {
  it('stores an upright 2048 px image and 400 px thumbnail', async () => {
    const { body } = await uploadFile(await createMember(), CAMERA_PHOTO);

    expect(await readMetadata(body.url)).toMatchObject({ width: 1536, height: 2048 });
    expect(await readMetadata(body.thumbUrl)).toMatchObject({ width: 300, height: 400 });
  });

  it('removes EXIF data', async () => {
    const { body } = await uploadFile(await createMember(), CAMERA_PHOTO);

    expect((await readMetadata(body.url)).exif).toBeUndefined();
  });

  it.each([
    { title: 'HEIF bytes named .jpg', content: HEIF_PHOTO, code: 'unsupportedPhotoFormat' },
    {
      title: 'a truncated JPEG',
      content: CAMERA_PHOTO.subarray(0, CAMERA_PHOTO.length / 2),
      code: 'unreadablePhoto',
    },
    { title: 'a text file', content: Buffer.from('not a photo'), code: 'unreadablePhoto' },
    { title: 'a file of 26 MB', content: Buffer.alloc(26 * 1024 * 1024), code: 'fileTooLarge' },
  ])('refuses $title and stores nothing', async ({ content, code }) => {
    const response = await uploadFile(await createMember(), content);

    expect(response.body.error.code).toBe(code);
    expect(listStoredFiles()).toEqual([]);
  });

  it('refuses a request without a file', async () => {
    const member = await createMember();

    expect((await member.api.post('/media').field('caption', 'Galata')).status).toBe(400);
  });
});

describe('media cleanup', () => {
  it.each([
    { ageHours: 23, expectedFileCount: 2 },
    { ageHours: 25, expectedFileCount: 0 },
  ])(
    'leaves $expectedFileCount files of an unattached upload after $ageHours hours',
    async ({ ageHours, expectedFileCount }) => {
      await createPhoto(await createMember());
      advanceTime(ageHours, 'hour');

      await deleteUnattachedMedia();

      expect(listStoredFiles()).toHaveLength(expectedFileCount);
    },
  );

  it('keeps an attached upload', async () => {
    const member = await createMember();
    await member.api.patch('/me').send({ avatarId: (await createPhoto(member)).id });
    advanceTime(2, 'day');

    await deleteUnattachedMedia();

    expect(listStoredFiles()).toHaveLength(2);
  });

  it('deletes the files of a removed avatar', async () => {
    const member = await createMember();
    await member.api.patch('/me').send({ avatarId: (await createPhoto(member)).id });

    await member.api.patch('/me').send({ avatarId: null });

    await expect.poll(listStoredFiles).toEqual([]);
  });
});
