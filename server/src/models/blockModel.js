import { fetchPage, sortNewestFirst } from '../utils/paging.js';
import { AUTHOR_COLUMNS } from './userModel.js';

export function selectBlocks(connection, blockerId) {
  return connection('blocks')
    .join('users', 'users.id', 'blocks.blockedId')
    .leftJoin('meetProfiles', 'meetProfiles.id', 'blocks.meetProfileId')
    .select(
      'blocks.id',
      'blocks.meetName',
      'blocks.createdAt',
      'meetProfiles.photoId',
      AUTHOR_COLUMNS,
    )
    .where({ blockerId });
}

export function listBlocks(connection, blockerId, paging) {
  return fetchPage(selectBlocks(connection, blockerId), paging, sortNewestFirst('blocks'));
}

export function insertBlock(connection, block) {
  return connection('blocks')
    .insert({ ...block, createdAt: new Date() })
    .onConflict()
    .ignore();
}

export function findBlock(connection, blockId) {
  return connection('blocks').where({ id: blockId }).first();
}

export function deleteBlock(connection, blockId) {
  return connection('blocks').where({ id: blockId }).delete();
}
