import { isEmpty } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { db } from '../../src/db.js';
import { logModerationAction } from '../../src/models/moderationLogModel.js';
import { serializePhoto } from '../../src/serializers/mediaSerializer.js';
import { guestApi, listNotifications } from '../support/api.js';
import { buildAdInput } from '../support/adFactories.js';
import {
  buildListingInput,
  createHotel,
  createTaxiOperator,
  requestBooking,
  requestTaxi,
} from '../support/bookingFactories.js';
import {
  createFriendship,
  createGalleryPhoto,
  createMatch,
  createMeetProfile,
  createPost,
} from '../support/communityFactories.js';
import { listTableNames } from '../support/database.js';
import { createBlock, createListing, createPhoto } from '../support/factories.js';
import { downloadFile, listStoredFiles } from '../support/media.js';
import { createMember, createModerator } from '../support/members.js';

// Appears in the member's name, address and every text that they write.
const MARKER = 'zeynep';
const text = `Written by ${MARKER}`;

async function uploadPhoto(member) {
  return (await createPhoto(member)).id;
}

async function createBusinessData(member, owner) {
  const { api } = member;
  await requestBooking(member, await createHotel(owner), { note: text });
  await requestTaxi(member, await createTaxiOperator(owner), {
    pickup: { lat: 41, lng: 29, text },
  });
  await api
    .post('/listings')
    .send(buildListingInput({ photoIds: [await uploadPhoto(member)] }))
    .expect(201);
  await api
    .post('/ads')
    .send(buildAdInput({ title: text, photoIds: [await uploadPhoto(member)] }))
    .expect(201);

  const listing = await createListing();
  await api
    .post(`/listings/${listing.id}/claims`)
    .send({ phone: '0532 000 11 22', evidence: `${text}, the owner` });
  await api.put(`/favorites/listing/${listing.id}`);
  await api.post('/tips').send({ text, listingId: listing.id, rating: 1 });
  await api
    .post('/reports')
    .send({ targetType: 'listing', targetId: listing.id, reason: 'spam', details: text });
  await api
    .post('/bills/reminders')
    .send({ utility: 'gas', providerName: text, subscriberNo: '12345', dueDay: 5 });
  await api.post('/tickets').send({ subject: text, text, screenshotId: await uploadPhoto(member) });
}

async function createCommunityData(member, friend) {
  const path = `/conversations/${await createFriendship(member, friend)}`;
  for (const user of [member, friend]) {
    await user.api.post(`${path}/messages`).send({ text });
    await user.api.post(`${path}/location-shares`).send({ minutes: 15, lat: 41, lng: 29 });
  }
  const post = await createPost(friend);
  await member.api.put(`/posts/${post.id}/like`);
  await member.api.post(`/posts/${post.id}/comments`).send({ text });
  await createPost(member, { text, mediaIds: [await uploadPhoto(member)] });
  await createGalleryPhoto(member, { caption: text });
}

/** Creates a member who has used every feature. */
async function createActiveMember() {
  const earlierMember = await createMember();
  const member = await createMember({ displayName: MARKER, email: `${MARKER}@turkuaz.test` });
  const laterMember = await createMember();
  await member.api.patch('/me').send({ avatarId: await uploadPhoto(member) });
  await uploadPhoto(member);
  await guestApi.post('/auth/request').send({ email: member.email });
  await createBusinessData(member, earlierMember);
  await createCommunityData(member, earlierMember);
  await createCommunityData(member, laterMember);
  await createMatch(
    await createMeetProfile(member, { displayName: MARKER }),
    await createMeetProfile(await createMember()),
  );
  await createBlock(member, await createMember());
  await createBlock(await createMember(), member);
  await logModerationAction(db, {
    moderatorId: member.id,
    action: 'approve',
    targetType: 'ad',
    targetId: '1',
  });
  await dismissReport(await reportMember(member));
  return member;
}

async function reportMember(member) {
  const reporter = await createMember();
  return (
    await reporter.api
      .post('/reports')
      .send({ targetType: 'member', targetId: member.id, reason: 'spam' })
      .expect(201)
  ).body;
}

async function dismissReport(report) {
  await (await createModerator()).api.post(`/moderation/reports/${report.id}/dismiss`).expect(204);
}

/** Returns each column that has a foreign key to users, and whether a row refers to `user` in it. */
async function listUserReferences(user) {
  const columns = await db('information_schema.key_column_usage')
    .whereRaw("table_schema = DATABASE() AND referenced_table_name = 'users'")
    .select({ table: 'table_name', column: 'column_name' });
  return Promise.all(
    columns.map(async ({ table, column }) => ({
      table,
      column,
      hasRow: Boolean(await db(table).where(column, user.id).first()),
    })),
  );
}

function deleteAccount(member) {
  return member.api.delete('/me').expect(204);
}

describe('deleting a member who used every feature', () => {
  it('starts from a row in every column that refers to users', async () => {
    const references = await listUserReferences(await createActiveMember());

    expect(references.length).toBeGreaterThan(30);
    expect(references.filter(({ hasRow }) => !hasRow)).toEqual([]);
  });

  it('leaves no reference to the member', async () => {
    const member = await createActiveMember();

    await deleteAccount(member);

    expect((await listUserReferences(member)).filter(({ hasRow }) => hasRow)).toEqual([]);
  });

  it('leaves the member’s name, address and text in no table', async () => {
    await deleteAccount(await createActiveMember());

    for (const tableName of await listTableNames()) {
      expect.soft(JSON.stringify(await db(tableName)), tableName).not.toContain(MARKER);
    }
  });

  it('answers 404 for all of the member’s files', async () => {
    const member = await createActiveMember();
    const mediaIds = await db('media').where({ userId: member.id }).pluck('id');

    await deleteAccount(member);

    for (const { url, thumbUrl } of mediaIds.map(serializePhoto)) {
      await expect
        .poll(async () => [(await downloadFile(url)).status, (await downloadFile(thumbUrl)).status])
        .toEqual([404, 404]);
    }
  });
});

describe('effects of a deletion on others', () => {
  it('keeps a booking, cancelled and anonymized, and tells the owner', async () => {
    const [member, owner] = [await createMember(), await createMember()];
    await requestBooking(member, await createHotel(owner), { note: text });

    await deleteAccount(member);

    expect(await db('bookings')).toMatchObject([{ status: 'cancelled', userId: null, note: '' }]);
    expect((await listNotifications(owner))[0].type).toBe('bookingCancelled');
  });

  it('recomputes ratings', async () => {
    const [member, otherMember, listing] = [
      await createMember(),
      await createMember(),
      await createListing(),
    ];
    await member.api.post('/tips').send({ text, listingId: listing.id, rating: 1 }).expect(201);
    await otherMember.api.post('/tips').send({ text, listingId: listing.id, rating: 5 });

    await deleteAccount(member);

    expect((await guestApi.get(`/listings/${listing.id}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
  });

  it('corrects like and comment counts', async () => {
    const [member, friend] = [await createMember(), await createMember()];
    await createCommunityData(member, friend);

    await deleteAccount(member);

    expect((await friend.api.get('/posts')).body.items).toMatchObject([
      { likeCount: 0, commentCount: 0 },
    ]);
  });

  it('removes an unread message from the other inbox and its count', async () => {
    const [member, friend, otherFriend] = [
      await createMember(),
      await createMember(),
      await createMember(),
    ];
    for (const sender of [member, otherFriend]) {
      await sender.api
        .post(`/conversations/${await createFriendship(sender, friend)}/messages`)
        .send({ text })
        .expect(201);
    }

    await deleteAccount(member);

    expect((await friend.api.get('/conversations')).body.items).toHaveLength(1);
    expect((await friend.api.get('/me/badges')).body.messageCount).toBe(1);
  });

  it('keeps the copy in an open report until the report is resolved', async () => {
    const member = await createMember({ displayName: MARKER });
    await member.api.patch('/me').send({ avatarId: await uploadPhoto(member) });
    const report = await reportMember(member);

    await deleteAccount(member);
    const { snapshot } = await db('reports').first();
    await dismissReport(report);

    expect(snapshot).toContain(MARKER);
    expect(await db('reports')).toMatchObject([{ snapshot: null }]);
    await expect.poll(listStoredFiles).toEqual([]);
  });
});

describe('GET /me/export', () => {
  it('has data in every section for a member who used every feature', async () => {
    const member = await createActiveMember();

    const { body } = await member.api.get('/me/export').expect(200);

    expect(Object.keys(body).filter((section) => isEmpty(body[section]))).toEqual([]);
  });

  it('contains no other member’s address', async () => {
    const member = await createActiveMember();

    const response = await member.api.get('/me/export');

    expect(new Set(response.text.match(/[\w-]+@turkuaz\.test/g))).toEqual(new Set([member.email]));
  });
});
