import { db } from '../db.js';
import * as revisionModel from '../models/listingRevisionModel.js';
import { serializeListingDetails, serializeRevision } from '../serializers/businessSerializer.js';
import { serializeListingSummary } from '../serializers/listingSerializer.js';
import { listListings } from '../services/catalogService.js';
import * as editorService from '../services/listingEditorService.js';
import * as reviewService from '../services/listingReviewService.js';
import { mapPage } from '../utils/paging.js';

export async function listPendingRevisions({ query }, response) {
  response.json(mapPage(await revisionModel.listPendingRevisions(db, query), serializeRevision));
}

export async function approveRevision({ user, params }, response) {
  await reviewService.approveRevision({ revisionId: params.id, moderatorId: user.id });
  response.status(204).end();
}

export async function rejectRevision({ user, params, body }, response) {
  await reviewService.rejectRevision({
    revisionId: params.id,
    moderatorId: user.id,
    reason: body.reason,
  });
  response.status(204).end();
}

export async function listOwnerlessListings({ query, language }, response) {
  const page = await listListings({ ...query, isOwnerless: true });
  response.json(mapPage(page, (row) => serializeListingSummary(row, language)));
}

export async function getOwnerlessListing({ params }, response) {
  response.json(serializeListingDetails(await editorService.getOwnerlessListing(params.id)));
}

export async function createOwnerlessListing({ user, body }, response) {
  const id = await editorService.createOwnerlessListing({ moderatorId: user.id, input: body });
  response.status(201).json({ id });
}

export async function updateOwnerlessListing({ user, params, body }, response) {
  await editorService.updateOwnerlessListing({
    moderatorId: user.id,
    listingId: params.id,
    input: body,
  });
  response.status(204).end();
}

export async function deleteOwnerlessListing({ user, params }, response) {
  await editorService.deleteOwnerlessListing({ moderatorId: user.id, listingId: params.id });
  response.status(204).end();
}
