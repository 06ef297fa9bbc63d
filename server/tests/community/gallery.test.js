import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { guestApi, listNotifications } from '../support/api.js';
import { listItems } from '../support/community.js';
import { createGalleryPhoto } from '../support/communityFactories.js';
import { createListing, createPhoto } from '../support/factories.js';
import { downloadFile } from '../support/media.js';
import { createMember, createModerator } from '../support/members.js';

async function submitPhoto(fields) {
  const member = await createMember();
  const input = { mediaId: (await createPhoto(member)).id, ...fields };
  const { body: photo } = await member.api.post('/gallery').send(input).expect(201);
  return { member, moderator: await createModerator(), photo, input };
}

describe('gallery', () => {
  it('shows a pending photo only to its author and in the queue', async () => {
    const { member, moderator, photo } = await submitPhoto();

    expect(await listItems(member, '/me/gallery')).toMatchObject([{ status: 'pending' }]);
    expect(await listItems(moderator, '/moderation/gallery')).toMatchObject([{ id: photo.id }]);
    expect((await guestApi.get('/gallery')).body.items).toEqual([]);
    expect((await guestApi.get(`/gallery/${photo.id}`)).status).toBe(404);
  });

  it('shows an approved photo to guests in the city of its place', async () => {
    const listing = await createListing({ city: 'izmir' });
    const { member, moderator, photo } = await submitPhoto({ listingId: listing.id });
    await createGalleryPhoto(member, { city: 'istanbul' });

    await moderator.api.post(`/moderation/gallery/${photo.id}/approve`).expect(204);

    expect((await guestApi.get('/gallery?city=izmir')).body.items).toMatchObject([
      { id: photo.id, listingName: listing.name },
    ]);
  });

  it('tells the author why a photo was rejected', async () => {
    const { member, moderator, photo } = await submitPhoto();

    await moderator.api
      .post(`/moderation/gallery/${photo.id}/reject`)
      .send({ reason: 'Out of focus' });

    expect(await listNotifications(member)).toMatchObject([{ body: 'Reason: Out of focus' }]);
  });

  it('applies and logs one of two simultaneous decisions', async () => {
    const { moderator, photo } = await submitPhoto();

    const responses = await Promise.all([
      moderator.api.post(`/moderation/gallery/${photo.id}/approve`),
      moderator.api.post(`/moderation/gallery/${photo.id}/reject`).send({ reason: 'Out of focus' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await db('moderationActions')).toMatchObject([{ targetType: 'galleryPhoto' }]);
  });

  it('returns the first photo when a submission is repeated', async () => {
    const { member, photo, input } = await submitPhoto();

    expect((await member.api.post('/gallery').send(input)).body.id).toBe(photo.id);
  });

  it('deletes the files with an own photo', async () => {
    const { member, photo } = await submitPhoto();

    await member.api.delete(`/gallery/${photo.id}`).expect(204);

    await expect.poll(async () => (await downloadFile(photo.url)).status).toBe(404);
  });

  it('deletes the notifications with an own photo', async () => {
    const { member, moderator, photo } = await submitPhoto();
    await moderator.api.post(`/moderation/gallery/${photo.id}/approve`).expect(204);

    await member.api.delete(`/gallery/${photo.id}`);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('refuses to delete another member’s photo', async () => {
    const { photo } = await submitPhoto();

    expect((await (await createMember()).api.delete(`/gallery/${photo.id}`)).status).toBe(404);
  });
});
