import { db } from '../db.js';
import { assertFound, ConflictError, ValidationError } from '../errors.js';
import { findPublicAd } from '../models/adModel.js';
import { isBlockedBetween } from '../models/blockFilter.js';
import { findApprovedListing } from '../models/listingModel.js';
import { openConversation } from './conversationService.js';
import { lockInteraction } from './interactionService.js';

async function findChatAd(connection, adId) {
  const ad = await findPublicAd(connection, adId);
  return ad?.contactMethod === 'chat' ? { ownerId: ad.userId, name: ad.title } : undefined;
}

/** Each finder returns the `ownerId` and `name` of a public subject. */
const SUBJECT_FINDERS = { listing: findApprovedListing, ad: findChatAd };

/** Returns the id of the member's conversation with the owner of a listing or an ad. */
export function openEnquiry(userId, { kind, subjectId }) {
  return db.transaction(async (transaction) => {
    const { ownerId, name } = assertFound(await SUBJECT_FINDERS[kind](transaction, subjectId));
    if (ownerId === userId) {
      throw new ValidationError('ownEnquiry');
    }
    if (!ownerId || (await isBlockedBetween(transaction, userId, ownerId))) {
      throw new ConflictError('messagingUnavailable');
    }
    await lockInteraction(transaction, { userId, otherId: ownerId });
    return openConversation(transaction, {
      userIds: [userId, ownerId],
      kind,
      subjectId,
      subjectTitle: name,
    });
  });
}
