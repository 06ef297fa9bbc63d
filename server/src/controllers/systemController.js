import { db } from '../db.js';
import { listSenderChannels } from '../senders/registry.js';

export async function getHealth(_request, response) {
  await db.raw('SELECT 1');
  response.json({ status: 'ok' });
}

export function getConfig(_request, response) {
  response.json({ senders: listSenderChannels() });
}
