import { compact } from 'lodash-es';
import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { findListingSummaries } from '../models/listingModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { findTargetNames } from '../models/moderationTargetModel.js';
import { replaceMedia } from './mediaService.js';

/**
 * Runs `applyChange(transaction)` and logs it as a moderator's action.
 * @param {{ moderatorId: string, action: string, targetType: string, targetId?: string }} entry
 *   Without `targetId`, `applyChange` returns the id of the row that it created.
 * @returns {Promise<string>} The target's id.
 */
export function applyEditorChange(entry, applyChange) {
  return db.transaction(async (transaction) => {
    const deletedNames =
      entry.action === 'delete'
        ? await findTargetNames(transaction, entry.targetType, [entry.targetId])
        : {};
    const createdId = await applyChange(transaction);
    const targetId = entry.targetId ?? createdId;
    await logModerationAction(transaction, {
      ...entry,
      targetId,
      deletedTargetName: deletedNames[targetId],
    });
    return targetId;
  });
}

/** Attaches the photo of `next` and releases that of `previous`. Either may have none. */
export function replacePhoto(transaction, userId, previous, next) {
  return replaceMedia(transaction, {
    userId,
    previousIds: [previous?.photoId],
    nextIds: [next.photoId],
  });
}

/** @throws {ValidationError} If one of `listingIds` is not an approved listing. Null ids are ignored. */
export async function assertListingsApproved(connection, listingIds, field) {
  const ids = compact(listingIds);
  const listings = await findListingSummaries(connection, ids);
  if (listings.length < ids.length) {
    throw new ValidationError('linkedListingMissing', { field });
  }
}
