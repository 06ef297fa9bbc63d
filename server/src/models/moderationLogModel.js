import { fetchPage, sortNewestFirst } from '../utils/paging.js';

/**
 * Records a moderator's action. Call it in the transaction that applies the action.
 * @param {object} entry
 * @param {string} entry.moderatorId
 * @param {'approve' | 'reject' | 'create' | 'update' | 'delete' | 'reply' | 'close' | 'dismiss'
 *   | 'remove' | 'suspend' | 'restore'} entry.action
 * @param {string} entry.targetType
 * @param {string} entry.targetId
 * @param {string} [entry.reason]
 * @param {string} [entry.deletedTargetName] Only for editorial content, never for a member's.
 */
export function logModerationAction(transaction, entry) {
  return transaction('moderationActions').insert({ ...entry, createdAt: new Date() });
}

export function listModerationActions(connection, paging) {
  const query = connection('moderationActions')
    .leftJoin('users', 'users.id', 'moderatorId')
    .select(
      'moderationActions.id',
      'moderationActions.createdAt',
      'action',
      'targetType',
      'targetId',
      'reason',
      'deletedTargetName',
      { moderatorName: 'users.displayName' },
    );
  return fetchPage(query, paging, sortNewestFirst('moderationActions'));
}
