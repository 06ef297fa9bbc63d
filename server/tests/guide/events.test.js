import { describe, expect, it } from 'vitest';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { guestApi, listNotifications } from '../support/api.js';
import { createListing, updateListing } from '../support/factories.js';
import { buildEvent, createEvent } from '../support/guideFactories.js';
import { createMember, createModerator } from '../support/members.js';

async function listTitles(query) {
  const { body } = await guestApi.get('/events').query(query).expect(200);
  return body.items.map((event) => event.title);
}

async function listJulyDates() {
  return (await guestApi.get('/events/dates?city=istanbul&month=2099-07').expect(200)).body.items;
}

async function createFavoriteEvent() {
  const [member, moderator, event] = await Promise.all([
    createMember(),
    createModerator(),
    createEvent(),
  ]);
  await member.api.put(`/favorites/event/${event.id}`).expect(204);
  return { member, moderator, event, editorPath: `/moderation/events/${event.id}` };
}

describe('event calendar', () => {
  it('lists an event of several days on a day in between', async () => {
    await createEvent({ title: 'Biennial', endsAt: '2099-07-14T15:00:00Z' });
    await createEvent({ title: 'One evening' });
    await createEvent({ title: 'Other city', city: 'izmir', endsAt: '2099-07-14T15:00:00Z' });

    expect(await listTitles({ city: 'istanbul', date: '2099-07-12' })).toEqual(['Biennial']);
  });

  it('dates an event by Turkey’s clock', async () => {
    await createEvent({ startsAt: '2099-07-10T22:00:00Z', endsAt: '2099-07-10T23:00:00Z' });

    expect(await listJulyDates()).toEqual(['2099-07-11']);
  });

  it('does not mark the day after an event that ends at midnight', async () => {
    await createEvent({ endsAt: '2099-07-10T21:00:00Z' });

    expect(await listJulyDates()).toEqual(['2099-07-10']);
  });

  it('marks only the days of the requested month', async () => {
    await createEvent({ startsAt: '2099-07-30T10:00:00Z', endsAt: '2099-08-02T10:00:00Z' });

    expect(await listJulyDates()).toEqual(['2099-07-30', '2099-07-31']);
  });

  it('omits ended events when no date is given', async () => {
    await createEvent({
      title: 'Ended',
      startsAt: addToNow(-3, 'hour'),
      endsAt: addToNow(-1, 'hour'),
    });
    await createEvent({ title: 'Upcoming' });

    expect(await listTitles({})).toEqual(['Upcoming']);
  });

  it.each(['JAZZ', 'концерт', 'lodos'])('finds an event by "%s"', async (q) => {
    await createEvent({ venueListingId: (await createListing()).id });
    await createEvent({ title: 'Tiles', kind: 'exhibition' });

    expect(await listTitles({ q })).toEqual(['Jazz by the water']);
  });

  it('hides a venue that is no longer public', async () => {
    const listing = await createListing();
    const event = await createEvent({ venueListingId: listing.id });
    await updateListing(listing, { status: 'hidden' });

    expect((await guestApi.get(`/events/${event.id}`)).body).toMatchObject({
      venue: null,
      venueName: '',
    });
  });
});

describe('saved events', () => {
  it('shows the badge and notifies when the time changes', async () => {
    const { member, moderator, event, editorPath } = await createFavoriteEvent();

    await moderator.api.put(editorPath).send(buildEvent({ startsAt: '2099-07-10T18:00:00Z' }));

    expect((await member.api.get('/favorites/events')).body.items).toMatchObject([
      { hasUpdate: true },
    ]);
    expect(await listNotifications(member)).toMatchObject([
      { type: 'favoriteUpdated', link: `/events/${event.id}` },
    ]);
  });

  it('does not notify of a save that changes nothing', async () => {
    const { member, moderator, editorPath } = await createFavoriteEvent();

    await moderator.api.put(editorPath).send(buildEvent()).expect(204);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('removes the favorite of a deleted event and notifies the member', async () => {
    const { member, moderator, editorPath } = await createFavoriteEvent();

    await moderator.api.delete(editorPath);

    expect((await member.api.get('/favorites')).body.items).toEqual([]);
    expect(await listNotifications(member)).toMatchObject([{ type: 'favoriteEventRemoved' }]);
  });
});
