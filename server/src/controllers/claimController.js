import { db } from '../db.js';
import * as claimModel from '../models/claimModel.js';
import { serializeClaim } from '../serializers/businessSerializer.js';
import * as claimService from '../services/claimService.js';
import { mapPage } from '../utils/paging.js';

export async function createClaim({ user, params, body }, response) {
  const id = await claimService.createClaim({ ...body, userId: user.id, listingId: params.id });
  response.status(201).json({ id });
}

export async function listOwnClaims({ user, query, language }, response) {
  const page = await claimModel.listUserClaims(db, user.id, query);
  response.json(mapPage(page, (row) => serializeClaim(row, language)));
}

export async function listPendingClaims({ query, language }, response) {
  const page = await claimModel.listPendingClaims(db, query);
  response.json(mapPage(page, (row) => serializeClaim(row, language)));
}

export async function approveClaim({ user, params }, response) {
  await claimService.approveClaim({ claimId: params.id, moderatorId: user.id });
  response.status(204).end();
}

export async function rejectClaim({ user, params, body }, response) {
  await claimService.rejectClaim({ claimId: params.id, moderatorId: user.id, reason: body.reason });
  response.status(204).end();
}

export async function withdrawClaim({ params }, response) {
  await claimModel.deleteClaims(db, { id: params.id });
  response.status(204).end();
}
