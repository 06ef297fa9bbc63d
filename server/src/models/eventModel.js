import { insertRow } from '../db.js';
import { fetchPage } from '../utils/paging.js';
import { addDays, getTurkeyDayStart } from '../utils/turkeyTime.js';
import { filterBySearchWords } from './textFilter.js';

const SOONEST_FIRST = [
  { column: 'events.startsAt', order: 'asc' },
  { column: 'events.id', order: 'asc' },
];
const LATEST_START_FIRST = SOONEST_FIRST.map(({ column }) => ({ column, order: 'desc' }));

const SUMMARY_COLUMNS = [
  'id',
  'title',
  'kind',
  'city',
  'locationName',
  'photoId',
  'startsAt',
  'endsAt',
].map((column) => `events.${column}`);

/** Knex modifier that adds what `serializeEventSummary` reads to a query on `events`. */
export function selectEventSummary(query) {
  query
    .leftJoin({ venues: 'listings' }, (join) =>
      join.on('venues.id', 'events.venueListingId').andOnVal('venues.status', 'approved'),
    )
    .select(
      ...SUMMARY_COLUMNS,
      { venueListingId: 'venues.id' },
      'venues.name',
      'venues.nameEn',
      'venues.nameRu',
    );
}

function selectEvents(connection, q) {
  return connection('events')
    .modify(selectEventSummary)
    .modify(filterBySearchWords, 'events.searchText', q);
}

/** Keeps the events that overlap the days from `startDate` up to, but not including, `endDate`. */
function filterByDates(query, startDate, endDate) {
  query
    .where('events.endsAt', '>', getTurkeyDayStart(startDate))
    .where('events.startsAt', '<', getTurkeyDayStart(endDate));
}

/** Lists the events of `date`, or without it those that have not ended. */
export function listEvents(connection, { city, date, q, ...paging }) {
  const query = selectEvents(connection, q);
  if (city) {
    query.where('events.city', city);
  }
  if (date) {
    filterByDates(query, date, addDays(date, 1));
  } else {
    query.where('events.endsAt', '>', new Date());
  }
  return fetchPage(query, paging, SOONEST_FIRST);
}

export function listAllEvents(connection, { q, ...paging }) {
  return fetchPage(selectEvents(connection, q), paging, LATEST_START_FIRST);
}

export function listEventPeriods(connection, { city, startDate, endDate }) {
  return connection('events')
    .where({ city })
    .modify(filterByDates, startDate, endDate)
    .select('startsAt', 'endsAt');
}

export function findEvent(connection, eventId) {
  return selectEvents(connection)
    .select('events.description', 'events.updatedAt')
    .where('events.id', eventId)
    .first();
}

export function lockEvent(transaction, eventId) {
  return transaction('events').where({ id: eventId }).forUpdate().first();
}

export function insertEvent(connection, event) {
  return insertRow(connection, 'events', { ...event, updatedAt: new Date() });
}

export function updateEvent(connection, eventId, event) {
  return connection('events')
    .where({ id: eventId })
    .update({ ...event, updatedAt: new Date() });
}

export function deleteEvent(connection, eventId) {
  return connection('events').where({ id: eventId }).delete();
}
