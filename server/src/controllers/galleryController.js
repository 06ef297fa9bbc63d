import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as galleryModel from '../models/galleryModel.js';
import { serializeGalleryPhoto } from '../serializers/gallerySerializer.js';
import * as galleryService from '../services/galleryService.js';
import { mapPage } from '../utils/paging.js';

function serializePage(page, language) {
  return mapPage(page, (row) => serializeGalleryPhoto(row, language));
}

export async function listPhotos({ user, query, language }, response) {
  response.json(
    serializePage(await galleryModel.listApprovedPhotos(db, user?.id, query), language),
  );
}

export async function listOwnPhotos({ user, query, language }, response) {
  response.json(serializePage(await galleryModel.listOwnPhotos(db, user.id, query), language));
}

export async function listPendingPhotos({ query, language }, response) {
  response.json(serializePage(await galleryModel.listPendingPhotos(db, query), language));
}

export async function getPhoto({ user, params, language }, response) {
  const photo = assertFound(await galleryModel.findVisiblePhoto(db, params.id, user?.id));
  response.json(serializeGalleryPhoto(photo, language));
}

export async function submitPhoto({ user, body, language }, response) {
  const photo = await galleryService.submitPhoto(user.id, body);
  response.status(201).json(serializeGalleryPhoto(photo, language));
}

export async function deletePhoto({ params }, response) {
  await db.transaction((transaction) => galleryService.deletePhoto(transaction, params.id));
  response.status(204).end();
}

export async function approvePhoto({ user, params }, response) {
  await galleryService.reviewPhoto({ moderatorId: user.id, photoId: params.id, action: 'approve' });
  response.status(204).end();
}

export async function rejectPhoto({ user, params, body }, response) {
  await galleryService.reviewPhoto({
    moderatorId: user.id,
    photoId: params.id,
    action: 'reject',
    reason: body.reason,
  });
  response.status(204).end();
}
