import { db } from '../db.js';
import * as tipModel from '../models/tipModel.js';
import { serializeTip } from '../serializers/tipSerializer.js';
import * as tipService from '../services/tipService.js';
import { mapPage } from '../utils/paging.js';

export async function listTips(request, response) {
  const page = await tipModel.listTips(db, request.user?.id, request.query);
  response.json(mapPage(page, (row) => serializeTip(row, request.language)));
}

export async function createTip(request, response) {
  const tip = await tipService.createTip({ ...request.body, userId: request.user.id });
  response.status(201).json(serializeTip(tip, request.language));
}

export async function deleteTip(request, response) {
  await db.transaction((transaction) => tipService.deleteTip(transaction, request.params.id));
  response.status(204).end();
}
