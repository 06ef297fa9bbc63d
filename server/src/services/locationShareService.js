import { db } from '../db.js';
import { ConflictError, RateLimitError, ValidationError } from '../errors.js';
import * as shareModel from '../models/locationShareModel.js';
import { emitToUsers } from '../realtime/emitter.js';
import { serializeLocationShare } from '../serializers/chatSerializer.js';
import { addToNow } from '../utils/turkeyTime.js';
import { endLocationShares, lockOpenConversation } from './conversationService.js';
import { appendMessage } from './messageService.js';

// The app sends a position every 30 s. Network delay can shorten the gap between two arrivals.
const MIN_POSITION_INTERVAL_MS = 28_000;
const EXPIRY_BATCH_SIZE = 500;

function emitPosition(transaction, share) {
  for (const userId of [share.fromId, share.toId]) {
    emitToUsers(transaction, [userId], 'location:updated', serializeLocationShare(share, userId));
  }
}

/** Starts a share, which replaces the member's running share in the same conversation. */
export function startShare({ conversationId, userId }, { minutes, lat, lng }) {
  return db.transaction(async (transaction) => {
    const conversation = await lockOpenConversation(transaction, { conversationId, userId });
    if (!['friend', 'match'].includes(conversation.kind)) {
      throw new ValidationError('locationNeedsFriend');
    }
    await endLocationShares(transaction, { conversationId, fromId: userId });
    const { id, createdAt } = await appendMessage(transaction, conversation, {
      kind: 'location',
      text: '',
    });
    const share = {
      id,
      conversationId,
      fromId: userId,
      toId: conversation.peerId,
      lat,
      lng,
      updatedAt: createdAt,
      expiresAt: addToNow(minutes, 'minute'),
    };
    await shareModel.insertShare(transaction, share);
    emitPosition(transaction, share);
    return share;
  });
}

/** @throws {ConflictError} If `userId` has no running share with the id `shareId`. */
export function updatePosition({ shareId, userId }, { lat, lng }) {
  return db.transaction(async (transaction) => {
    const [share] = await shareModel.lockShares(transaction, { id: shareId, fromId: userId });
    const now = new Date();
    if (!share || share.expiresAt <= now) {
      throw new ConflictError('locationShareEnded');
    }
    const retryAfterMs = MIN_POSITION_INTERVAL_MS - (now - share.updatedAt);
    if (retryAfterMs > 0) {
      throw new RateLimitError('tooManyRequests', retryAfterMs);
    }
    const changes = { lat, lng, updatedAt: now };
    await shareModel.updateShare(transaction, shareId, changes);
    emitPosition(transaction, { ...share, ...changes });
  });
}

/** Does nothing if the share has already ended. */
export function stopShare({ shareId, userId }) {
  return db.transaction((transaction) =>
    endLocationShares(transaction, { id: shareId, fromId: userId }),
  );
}

export async function expireLocationShares() {
  for (const id of await shareModel.listExpiredShareIds(db, EXPIRY_BATCH_SIZE)) {
    await db.transaction((transaction) => endLocationShares(transaction, { id }));
  }
}
