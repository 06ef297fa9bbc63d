import { db } from '../db.js';
import * as moderationQueueModel from '../models/moderationQueueModel.js';

export async function countQueueItems(_request, response) {
  response.json(await moderationQueueModel.countQueueItems(db));
}
