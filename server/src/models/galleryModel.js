import { insertRow } from '../db.js';
import { fetchPage, sortNewestFirst, sortOldestFirst } from '../utils/paging.js';
import { excludeBlockedUsers } from './blockFilter.js';
import { AUTHOR_COLUMNS } from './userModel.js';

function selectPhotos(connection) {
  return connection('galleryPhotos')
    .joinRaw('STRAIGHT_JOIN users ON users.id = gallery_photos.user_id')
    .leftJoin('listings', (join) =>
      join.on('listings.id', 'galleryPhotos.listingId').andOnVal('listings.status', 'approved'),
    )
    .select(
      'galleryPhotos.*',
      AUTHOR_COLUMNS,
      'listings.name',
      'listings.nameEn',
      'listings.nameRu',
    );
}

function selectPhotosOfVisibleAuthors(connection, viewerId) {
  return selectPhotos(connection)
    .whereNull('users.suspendedAt')
    .modify(excludeBlockedUsers, viewerId, 'galleryPhotos.userId');
}

export function listApprovedPhotos(connection, viewerId, { city, ...paging }) {
  const query = selectPhotosOfVisibleAuthors(connection, viewerId).where(
    'galleryPhotos.status',
    'approved',
  );
  if (city) {
    query.where('galleryPhotos.city', city);
  }
  return fetchPage(query, paging, sortNewestFirst('galleryPhotos'));
}

export function listOwnPhotos(connection, userId, paging) {
  return fetchPage(
    selectPhotos(connection).where({ userId }),
    paging,
    sortNewestFirst('galleryPhotos'),
  );
}

export function listAllUserPhotos(connection, userId) {
  return connection('galleryPhotos')
    .where({ userId })
    .select('mediaId', 'caption', 'city', 'status', 'createdAt');
}

export function listPendingPhotos(connection, paging) {
  const query = selectPhotos(connection).where('galleryPhotos.status', 'pending');
  return fetchPage(query, paging, sortOldestFirst('galleryPhotos'));
}

/** Finds a photo that is approved or is the viewer's own. */
export function findVisiblePhoto(connection, photoId, viewerId = null) {
  return selectPhotosOfVisibleAuthors(connection, viewerId)
    .where('galleryPhotos.id', photoId)
    .where((access) =>
      access.where('galleryPhotos.status', 'approved').orWhere({ userId: viewerId }),
    )
    .first();
}

export function findPhotoByMedia(connection, { userId, mediaId }) {
  return connection('galleryPhotos').where({ userId, mediaId }).first('id');
}

export function lockPhoto(transaction, photoId) {
  return transaction('galleryPhotos').where({ id: photoId }).forUpdate().first();
}

export function insertPhoto(connection, photo) {
  return insertRow(connection, 'galleryPhotos', { createdAt: new Date(), ...photo });
}

export function updatePhoto(connection, photoId, changes) {
  return connection('galleryPhotos').where({ id: photoId }).update(changes);
}

export function deletePhoto(connection, photoId) {
  return connection('galleryPhotos').where({ id: photoId }).delete();
}
