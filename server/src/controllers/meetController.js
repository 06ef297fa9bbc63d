import { db } from '../db.js';
import * as meetModel from '../models/meetModel.js';
import {
  serializeMatch,
  serializeMeetCard,
  serializeOwnMeetProfile,
} from '../serializers/meetSerializer.js';
import { blockMeetProfile } from '../services/blockService.js';
import * as matchService from '../services/matchService.js';
import * as profileService from '../services/meetProfileService.js';
import { mapPage } from '../utils/paging.js';

export async function getProfile({ user }, response) {
  const profile = await meetModel.findProfile(db, { userId: user.id });
  response.json({ profile: profile ? serializeOwnMeetProfile(profile) : null });
}

export async function saveProfile({ user, body }, response) {
  response.json({
    profile: serializeOwnMeetProfile(await profileService.saveProfile(user.id, body)),
  });
}

export async function deleteProfile({ user }, response) {
  await db.transaction((transaction) => profileService.deleteProfile(transaction, user.id));
  response.status(204).end();
}

export async function listCards({ user, query }, response) {
  response.json(mapPage(await matchService.listCards(user.id, query), serializeMeetCard));
}

export async function recordSwipe({ user, body }, response) {
  response.json({ conversationId: await matchService.recordSwipe(user.id, body) });
}

export async function blockProfile({ user, params }, response) {
  await blockMeetProfile(user.id, params.id);
  response.status(204).end();
}

export async function listMatches({ user, query }, response) {
  response.json(mapPage(await meetModel.listMatches(db, user.id, query), serializeMatch));
}

export async function deleteMatch({ user, params }, response) {
  await matchService.deleteMatch({ conversationId: params.id, userId: user.id });
  response.status(204).end();
}
