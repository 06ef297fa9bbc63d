import { db } from '../db.js';
import { assertFound } from '../errors.js';
import * as galleryModel from '../models/galleryModel.js';
import { findApprovedListing } from '../models/listingModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { lockUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { assertStatusTransition } from '../utils/statusTransitions.js';
import { deleteLinkedNotifications } from './interactionService.js';
import { attachMedia, releaseMedia } from './mediaService.js';
import { enqueueNotification } from './notificationService.js';

const STATUS_TRANSITIONS = { pending: ['approved', 'rejected'] };

const REVIEW_RESULTS = {
  approve: { status: 'approved', notificationType: 'galleryPhotoApproved' },
  reject: { status: 'rejected', notificationType: 'galleryPhotoRejected' },
};

function getPhotoLink(photoId) {
  return `/gallery/${photoId}`;
}

async function insertPhoto(
  transaction,
  user,
  { mediaId, listingId, caption = '', city = user.city },
) {
  const listing = listingId && assertFound(await findApprovedListing(transaction, listingId));
  await attachMedia(transaction, { userId: user.id, mediaIds: [mediaId] });
  return galleryModel.insertPhoto(transaction, {
    userId: user.id,
    mediaId,
    listingId,
    caption,
    city: listing?.city ?? city,
  });
}

/** Adds a photo to the moderation queue. A repeated `photo.mediaId` returns the first result. */
export function submitPhoto(userId, photo) {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const existingPhoto = await galleryModel.findPhotoByMedia(transaction, {
      userId,
      mediaId: photo.mediaId,
    });
    const photoId = existingPhoto?.id ?? (await insertPhoto(transaction, user, photo));
    return galleryModel.findVisiblePhoto(transaction, photoId, userId);
  });
}

/** @param {{ moderatorId: string, photoId: string, action: 'approve' | 'reject', reason?: string }} review */
export function reviewPhoto({ moderatorId, photoId, action, reason }) {
  const { status, notificationType } = REVIEW_RESULTS[action];
  return db.transaction(async (transaction) => {
    const photo = assertFound(await galleryModel.lockPhoto(transaction, photoId));
    assertStatusTransition(STATUS_TRANSITIONS, photo.status, status);
    await galleryModel.updatePhoto(transaction, photoId, { status, rejectReason: reason });
    await logModerationAction(transaction, {
      moderatorId,
      action,
      targetType: 'galleryPhoto',
      targetId: photoId,
      reason,
    });
    await enqueueNotification(transaction, {
      userId: photo.userId,
      topic: 'account',
      type: notificationType,
      params: { reason },
      link: getPhotoLink(photoId),
    });
    emitResourceChange(transaction, [photo.userId], 'gallery');
  });
}

/** Deletes a photo with its files and notifications. Does nothing if it no longer exists. */
export async function deletePhoto(transaction, photoId) {
  const photo = await galleryModel.lockPhoto(transaction, photoId);
  if (photo) {
    await galleryModel.deletePhoto(transaction, photoId);
    await releaseMedia(transaction, [photo.mediaId]);
    await deleteLinkedNotifications(transaction, [photo.userId], getPhotoLink(photoId));
    emitResourceChange(transaction, [photo.userId], 'gallery');
  }
}
