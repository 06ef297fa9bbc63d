import { db } from '../db.js';
import * as favoriteModel from '../models/favoriteModel.js';
import { serializeEventSummary } from '../serializers/eventSerializer.js';
import { serializeListingSummary } from '../serializers/listingSerializer.js';
import * as favoriteService from '../services/favoriteService.js';
import { mapPage } from '../utils/paging.js';

function getFavoriteKey({ user, params }) {
  return { userId: user.id, targetType: params.targetType, targetId: params.id };
}

function serializeFavorite(row) {
  return { id: row.favoriteId, hasUpdate: row.updatedAt > row.lastSeenAt };
}

export async function listFavoriteKeys(request, response) {
  response.json({ items: await favoriteModel.listFavoriteKeys(db, request.user.id) });
}

export async function listFavoriteListings(request, response) {
  const page = await favoriteModel.listFavoriteListings(db, request.user.id, request.query);
  response.json(
    mapPage(page, (row) => ({
      ...serializeFavorite(row),
      listing: serializeListingSummary(row, request.language),
    })),
  );
}

export async function listFavoriteEvents(request, response) {
  const page = await favoriteModel.listFavoriteEvents(db, request.user.id, request.query);
  response.json(
    mapPage(page, (row) => ({
      ...serializeFavorite(row),
      event: serializeEventSummary(row, request.language),
    })),
  );
}

export async function addFavorite(request, response) {
  await favoriteService.addFavorite(getFavoriteKey(request));
  response.status(204).end();
}

export async function removeFavorite(request, response) {
  await favoriteModel.deleteFavorite(db, getFavoriteKey(request));
  response.status(204).end();
}

export async function markFavoriteSeen(request, response) {
  await favoriteModel.markFavoriteSeen(db, getFavoriteKey(request));
  response.status(204).end();
}
