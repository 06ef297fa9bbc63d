import { db } from '../../src/db.js';
import * as articleService from '../../src/services/articleService.js';
import * as eventService from '../../src/services/eventService.js';

// The end-to-end tests also use these factories, so this module does not import vitest.

export function buildEvent(fields) {
  return {
    title: 'Jazz by the water',
    kind: 'concert',
    city: 'istanbul',
    description: 'A quartet plays two sets.',
    startsAt: '2099-07-10T17:00:00.000Z',
    endsAt: '2099-07-10T19:00:00.000Z',
    ...fields,
  };
}

export function buildArticle(fields) {
  return {
    language: 'en',
    type: 'guide',
    topic: 'planning',
    title: 'A first visit',
    summary: 'The short answer.',
    body: 'The longer explanation, in steps.',
    ...fields,
  };
}

export async function createEvent(fields) {
  const event = buildEvent(fields);
  return {
    ...event,
    id: await db.transaction((transaction) => eventService.createEvent(transaction, event)),
  };
}

export async function createArticle(fields) {
  const article = buildArticle(fields);
  return {
    ...article,
    id: await db.transaction((transaction) => articleService.createArticle(transaction, article)),
  };
}
