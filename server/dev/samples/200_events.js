import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { insertFavorite } from '../../src/models/favoriteModel.js';
import { createEvent, updateEvent } from '../../src/services/eventService.js';
import { addDays, getTurkeyDate, getTurkeyDayStart } from '../../src/utils/turkeyTime.js';
import { findListingByName, findSampleUser } from './support.js';

const HOUR_MS = 60 * 60 * 1000;
const FAVORITE_TITLES = ['Coffee and books weekend', 'Strings in the cistern'];

function addHours(instant, hourCount) {
  return new Date(instant.getTime() + hourCount * HOUR_MS);
}

export async function createSamples(transaction) {
  const rows = parse(fs.readFileSync(new URL('events.csv', import.meta.url)), {
    columns: true,
    cast: true,
  });
  const member = await findSampleUser(transaction, 'member');

  for (const { venue, dayOffset, startHour, durationHours, ...fields } of rows) {
    const startsAt = addHours(getTurkeyDayStart(addDays(getTurkeyDate(), dayOffset)), startHour);
    const event = {
      ...fields,
      venueListingId: venue ? (await findListingByName(transaction, venue)).id : null,
      startsAt,
      endsAt: addHours(startsAt, durationHours),
    };
    const eventId = await createEvent(transaction, event);

    if (FAVORITE_TITLES.includes(event.title)) {
      await insertFavorite(transaction, {
        userId: member.id,
        targetType: 'event',
        targetId: eventId,
      });
    }
    if (event.title === FAVORITE_TITLES[0]) {
      await updateEvent(transaction, eventId, { ...event, startsAt: addHours(startsAt, 1) });
    }
  }
}
