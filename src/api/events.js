import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EventPage']>} */
export function listEvents(params) {
  return client.get('/events', { params });
}

/** @returns {Promise<Schemas['EventDateList']>} */
export function listEventDates(params) {
  return client.get('/events/dates', { params });
}

/** @returns {Promise<Schemas['Event']>} */
export function getEvent(eventId) {
  return client.get(`/events/${eventId}`);
}
