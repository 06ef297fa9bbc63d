import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as channelModel from '../models/channelModel.js';
import * as channelService from '../services/channelService.js';
import { applyEditorChange } from '../services/editorService.js';
import { getEditorEntry } from '../utils/editorEntry.js';

export async function listChannels(request, response) {
  response.json(await channelModel.listChannels(db, request.query));
}

export async function listAllChannels(request, response) {
  response.json(await channelModel.listAllChannels(db, request.query));
}

export async function getChannel(request, response) {
  response.json(assertFound(await channelModel.findChannel(db, request.params.id)));
}

export async function createChannel(request, response) {
  const id = await applyEditorChange(getEditorEntry(request, 'channel'), (transaction) =>
    channelService.createChannel(transaction, request.body),
  );
  response.status(201).json({ id });
}

export async function updateChannel(request, response) {
  await applyEditorChange(getEditorEntry(request, 'channel'), (transaction) =>
    channelService.updateChannel(transaction, request.params.id, request.body),
  );
  response.status(204).end();
}

export async function deleteChannel(request, response) {
  await applyEditorChange(getEditorEntry(request, 'channel'), (transaction) =>
    channelService.deleteChannel(transaction, request.params.id),
  );
  response.status(204).end();
}
