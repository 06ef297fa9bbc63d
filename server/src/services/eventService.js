import dayjs from 'dayjs';
import { isEqual, pick, range, sortBy, uniq } from 'lodash-es';
import { db } from '../db.js';
import { assertFound, ValidationError } from '../errors.js';
import { LANGUAGES, translateText } from '../i18n.js';
import * as eventModel from '../models/eventModel.js';
import { deleteTargetFavorites } from '../models/favoriteModel.js';
import { findApprovedListing } from '../models/listingModel.js';
import { joinSearchWords } from '../models/textFilter.js';
import { listListingNames } from '../utils/listingIdentity.js';
import { addDays, getTurkeyDayStart } from '../utils/turkeyTime.js';
import { assertListingsApproved, replacePhoto } from './editorService.js';
import { notifyFavoriteChange } from './favoriteService.js';
import { releaseMedia } from './mediaService.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_FIELDS = { venueListingId: null, locationName: '', photoId: null };

async function normalizeEvent(transaction, input) {
  const event = {
    ...DEFAULT_FIELDS,
    ...input,
    startsAt: new Date(input.startsAt),
    endsAt: new Date(input.endsAt),
  };
  const hasDuration = event.endsAt > event.startsAt;
  if (!hasDuration) {
    throw new ValidationError('endBeforeStart', { field: 'endsAt' });
  }
  await assertListingsApproved(transaction, [event.venueListingId], 'venueListingId');
  return event;
}

async function addSearchText(transaction, event) {
  const venue = await findApprovedListing(transaction, event.venueListingId);
  const searchText = joinSearchWords(
    event.title,
    event.description,
    event.locationName,
    event.city,
    ...LANGUAGES.map((language) => translateText(language, `eventKeywords.${event.kind}`)),
    ...(venue ? listListingNames(venue) : []),
  );
  return { ...event, searchText };
}

export async function createEvent(transaction, input, userId) {
  const event = await normalizeEvent(transaction, input);
  await replacePhoto(transaction, userId, null, event);
  return eventModel.insertEvent(transaction, await addSearchText(transaction, event));
}

/** Notifies the members who saved the event, unless `input` changes nothing. */
export async function updateEvent(transaction, eventId, input, userId) {
  const previous = assertFound(await eventModel.lockEvent(transaction, eventId));
  const event = await normalizeEvent(transaction, input);
  if (isEqual(event, pick(previous, Object.keys(event)))) {
    return;
  }
  await replacePhoto(transaction, userId, previous, event);
  await eventModel.updateEvent(transaction, eventId, await addSearchText(transaction, event));
  await notifyFavoriteChange(transaction, {
    targetType: 'event',
    targetId: eventId,
    name: event.title,
    link: `/events/${eventId}`,
  });
}

/** Members who saved the event are told, unless it has already ended. */
export async function deleteEvent(transaction, eventId) {
  const event = assertFound(await eventModel.lockEvent(transaction, eventId));
  const target = { targetType: 'event', targetId: eventId };
  if (event.endsAt > new Date()) {
    await notifyFavoriteChange(transaction, {
      ...target,
      type: 'favoriteEventRemoved',
      name: event.title,
      link: '/events',
    });
  }
  await deleteTargetFavorites(transaction, target);
  await eventModel.deleteEvent(transaction, eventId);
  await releaseMedia(transaction, [event.photoId]);
}

/** Returns the dates of `month` (YYYY-MM) on which `city` has an event. */
export async function listEventDates({ city, month }) {
  const startDate = `${month}-01`;
  const dayCount = dayjs(startDate).daysInMonth();
  const periods = await eventModel.listEventPeriods(db, {
    city,
    startDate,
    endDate: addDays(startDate, dayCount),
  });

  const monthStart = getTurkeyDayStart(startDate);
  const dayIndexes = periods.flatMap(({ startsAt, endsAt }) =>
    range(
      Math.max(Math.floor((startsAt - monthStart) / DAY_MS), 0),
      Math.min(Math.ceil((endsAt - monthStart) / DAY_MS), dayCount),
    ),
  );
  return sortBy(uniq(dayIndexes)).map((index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}
