import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as providerModel from '../models/providerModel.js';
import * as reminderModel from '../models/reminderModel.js';
import { serializeProvider, serializeProviderFields } from '../serializers/providerSerializer.js';
import * as billService from '../services/billService.js';
import { applyEditorChange } from '../services/editorService.js';
import { getEditorEntry } from '../utils/editorEntry.js';
import { mapPage } from '../utils/paging.js';

export async function listProviders(request, response) {
  const page = await providerModel.listProviders(db, request.query);
  response.json(mapPage(page, (row) => serializeProvider(row, request.language)));
}

export async function listAllProviders(request, response) {
  const page = await providerModel.listAllProviders(db, request.query);
  response.json(mapPage(page, (row) => serializeProvider(row, request.language)));
}

export async function getProvider(request, response) {
  response.json(
    serializeProviderFields(assertFound(await providerModel.findProvider(db, request.params.id))),
  );
}

export async function createProvider(request, response) {
  const id = await applyEditorChange(getEditorEntry(request, 'provider'), (transaction) =>
    billService.createProvider(transaction, request.body),
  );
  response.status(201).json({ id });
}

export async function updateProvider(request, response) {
  await applyEditorChange(getEditorEntry(request, 'provider'), (transaction) =>
    billService.updateProvider(transaction, request.params.id, request.body),
  );
  response.status(204).end();
}

export async function deleteProvider(request, response) {
  await applyEditorChange(getEditorEntry(request, 'provider'), (transaction) =>
    billService.deleteProvider(transaction, request.params.id),
  );
  response.status(204).end();
}

export async function listReminders(request, response) {
  response.json({ items: await reminderModel.listReminders(db, request.user.id) });
}

export async function createReminder(request, response) {
  response
    .status(201)
    .json({ id: await billService.createReminder(request.user.id, request.body) });
}

export async function updateReminder(request, response) {
  await reminderModel.updateReminder(db, request.params.id, request.body);
  response.status(204).end();
}

export async function deleteReminder(request, response) {
  await reminderModel.deleteReminder(db, request.params.id);
  response.status(204).end();
}
