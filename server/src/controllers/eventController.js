import { compact } from 'lodash-es';
import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as eventModel from '../models/eventModel.js';
import { findListingSummaries } from '../models/listingModel.js';
import { serializeEvent, serializeEventSummary } from '../serializers/eventSerializer.js';
import { applyEditorChange } from '../services/editorService.js';
import * as eventService from '../services/eventService.js';
import { getEditorEntry } from '../utils/editorEntry.js';
import { mapPage } from '../utils/paging.js';

export async function listEvents(request, response) {
  const page = await eventModel.listEvents(db, request.query);
  response.json(mapPage(page, (row) => serializeEventSummary(row, request.language)));
}

export async function listAllEvents(request, response) {
  const page = await eventModel.listAllEvents(db, request.query);
  response.json(mapPage(page, (row) => serializeEventSummary(row, request.language)));
}

export async function listEventDates(request, response) {
  response.json({ items: await eventService.listEventDates(request.query) });
}

export async function getEvent(request, response) {
  const event = assertFound(await eventModel.findEvent(db, request.params.id));
  const [venue] = await findListingSummaries(db, compact([event.venueListingId]));
  response.json(serializeEvent(event, venue, request.language));
}

export async function createEvent(request, response) {
  const id = await applyEditorChange(getEditorEntry(request, 'event'), (transaction) =>
    eventService.createEvent(transaction, request.body, request.user.id),
  );
  response.status(201).json({ id });
}

export async function updateEvent(request, response) {
  await applyEditorChange(getEditorEntry(request, 'event'), (transaction) =>
    eventService.updateEvent(transaction, request.params.id, request.body, request.user.id),
  );
  response.status(204).end();
}

export async function deleteEvent(request, response) {
  await applyEditorChange(getEditorEntry(request, 'event'), (transaction) =>
    eventService.deleteEvent(transaction, request.params.id),
  );
  response.status(204).end();
}
