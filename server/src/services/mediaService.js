import { compact, difference, uniq } from 'lodash-es';
import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import * as mediaModel from '../models/mediaModel.js';
import { copyMediaFiles, deleteMediaFiles, generateMediaId } from '../utils/mediaFiles.js';
import { runAfterCommit } from '../utils/transactions.js';
import { addToNow } from '../utils/turkeyTime.js';

const CLEANUP_BATCH_SIZE = 200;

/**
 * Counts one reference to each upload, and returns the media rows in the order of `mediaIds`.
 * Null ids are ignored.
 * @throws {ValidationError} If an upload is missing, another user's, or not one of `types`.
 */
export async function attachMedia(transaction, { userId, mediaIds, types = ['photo'] }) {
  const ids = uniq(compact(mediaIds));
  const rows = await mediaModel.lockMedia(transaction, ids);
  const uploads = ids.map((id) => rows.find((row) => row.id === id));
  if (!uploads.every((upload) => upload?.userId === userId && types.includes(upload.type))) {
    throw new ValidationError('uploadNotFound');
  }
  await mediaModel.changeReferenceCount(transaction, ids, 1);
  return uploads;
}

/** Removes one reference from each upload, and deletes the uploads that have none left. */
export async function releaseMedia(transaction, mediaIds) {
  const ids = compact(mediaIds);
  const rows = await mediaModel.lockMedia(transaction, ids);
  const unusedIds = rows.filter((row) => row.referenceCount <= 1).map((row) => row.id);
  await mediaModel.changeReferenceCount(transaction, ids, -1);
  await mediaModel.deleteMedia(transaction, unusedIds);
  runAfterCommit(transaction, () => deleteMediaFiles(unusedIds));
}

/** Attaches the uploads that an edit adds and releases those that it drops. */
export async function replaceMedia(transaction, { userId, previousIds, nextIds }) {
  await attachMedia(transaction, { userId, mediaIds: difference(nextIds, previousIds) });
  await releaseMedia(transaction, difference(previousIds, nextIds));
}

/** Copies media under new ids. The copies have no owner and one reference. */
export async function copyMedia(transaction, mediaIds) {
  const copies = [];
  for (const { id, type, width, height } of await mediaModel.lockMedia(
    transaction,
    compact(mediaIds),
  )) {
    const copy = { id: generateMediaId(), type, width, height };
    await copyMediaFiles(id, copy.id);
    await mediaModel.insertMedia(transaction, { ...copy, referenceCount: 1 });
    copies.push(copy);
  }
  return copies;
}

/** Deletes uploads that are older than one day and were never attached. */
export function deleteUnattachedMedia() {
  return db.transaction(async (transaction) => {
    const mediaIds = await mediaModel.lockUnattachedMediaIds(transaction, {
      createdBefore: addToNow(-1, 'day'),
      limit: CLEANUP_BATCH_SIZE,
    });
    await deleteMediaFiles(mediaIds);
    await mediaModel.deleteMedia(transaction, mediaIds);
  });
}
