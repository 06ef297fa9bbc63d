import { db } from '../db.js';
import { assertFound, ConflictError, ValidationError } from '../errors.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { lockUser, updateUser } from '../models/userModel.js';
import { enqueueNotification } from './notificationService.js';
import { revokeUserSessions } from './sessionService.js';

/** Ends the member's sessions and sockets, and refuses their sign-in until they are restored. */
export function suspendMember({ userId, moderatorId, reason }) {
  return db.transaction(async (transaction) => {
    const user = assertFound(await lockUser(transaction, userId));
    if (user.role === 'moderator') {
      throw new ValidationError('moderatorNotSuspendable');
    }
    await updateUser(transaction, userId, { suspendedAt: new Date(), suspensionReason: reason });
    await revokeUserSessions(transaction, userId);
    await logModerationAction(transaction, {
      moderatorId,
      action: 'suspend',
      targetType: 'member',
      targetId: userId,
      reason,
    });
    await enqueueNotification(transaction, {
      userId,
      topic: 'account',
      type: 'accountSuspended',
      params: { reason },
      link: '/legal/terms',
    });
  });
}

export function restoreMember({ userId, moderatorId }) {
  return db.transaction(async (transaction) => {
    const user = assertFound(await lockUser(transaction, userId));
    if (!user.suspendedAt) {
      throw new ConflictError('statusChanged');
    }
    await updateUser(transaction, userId, { suspendedAt: null, suspensionReason: null });
    await logModerationAction(transaction, {
      moderatorId,
      action: 'restore',
      targetType: 'member',
      targetId: userId,
    });
    await enqueueNotification(transaction, {
      userId,
      topic: 'account',
      type: 'accountRestored',
      link: '/legal/terms',
    });
  });
}
