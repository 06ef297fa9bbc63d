import { db } from '../db.js';
import { assertFound, ConflictError, NotFoundError } from '../errors.js';
import * as adModel from '../models/adModel.js';
import { logModerationAction } from '../models/moderationLogModel.js';
import { lockUser } from '../models/userModel.js';
import { emitResourceChange } from '../realtime/emitter.js';
import { normalizePhoneNumber } from '../utils/contacts.js';
import { convertToKurus } from '../utils/money.js';
import { assertStatusTransition } from '../utils/statusTransitions.js';
import { addToNow } from '../utils/turkeyTime.js';
import { deleteLinkedNotifications } from './interactionService.js';
import { attachMedia, releaseMedia, replaceMedia } from './mediaService.js';
import { enqueueNotification } from './notificationService.js';

const MAX_OPEN_AD_COUNT = 20;
const AD_LIFETIME_DAYS = 30;

/** The changes that the seller can make without a review. */
const SELLER_TRANSITIONS = {
  active: ['active', 'sold'],
  expired: ['active', 'sold'],
  sold: ['active'],
};

function getAdLink(adId) {
  return `/ads/${adId}`;
}

function normalizeContent({
  title,
  description = '',
  category,
  price,
  city,
  photoIds = [],
  contactMethod,
  phone = '',
}) {
  return {
    title,
    description,
    category,
    priceKurus: convertToKurus(price),
    city,
    photoIds,
    contactMethod,
    phone: contactMethod === 'phone' ? normalizePhoneNumber(phone) : null,
  };
}

/** The caller holds the user's row lock, so simultaneous requests cannot exceed the limit. */
async function assertBelowAdLimit(transaction, { userId, excludedAdId }) {
  if ((await adModel.countOpenAds(transaction, { userId, excludedAdId })) >= MAX_OPEN_AD_COUNT) {
    throw new ConflictError('tooManyAds', { params: { limit: MAX_OPEN_AD_COUNT } });
  }
}

async function notifySeller(transaction, ad, { type, reason }) {
  await enqueueNotification(transaction, {
    userId: ad.userId,
    topic: 'account',
    type,
    params: { title: ad.title, days: AD_LIFETIME_DAYS, reason },
    link: getAdLink(ad.id),
  });
  emitResourceChange(transaction, [ad.userId], 'ads');
}

/** Returns an ad if it is public for `viewer`, or if `viewer` is its seller or a moderator. */
export async function getVisibleAd(adId, viewer) {
  const publicAd = await adModel.findPublicAd(db, adId, viewer?.id);
  if (publicAd) {
    return publicAd;
  }
  const ad = assertFound(await adModel.findAd(db, adId));
  if (viewer?.id !== ad.userId && viewer?.role !== 'moderator') {
    throw new NotFoundError();
  }
  return ad;
}

export function createAd({ userId, input }) {
  const content = normalizeContent(input);
  const { clientKey } = input;
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const firstResult =
      clientKey && (await adModel.findAdByClientKey(transaction, { userId, clientKey }));
    if (firstResult) {
      return firstResult;
    }
    await assertBelowAdLimit(transaction, { userId });
    await attachMedia(transaction, { userId, mediaIds: content.photoIds });
    const adId = await adModel.insertAd(transaction, { ...content, userId, clientKey });
    return adModel.findAd(transaction, adId);
  });
}

/** Replaces an ad's content and returns it to the moderation queue. */
export function reviseAd({ userId, adId, input }) {
  const content = normalizeContent(input);
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const ad = assertFound(await adModel.lockAd(transaction, adId));
    await assertBelowAdLimit(transaction, { userId, excludedAdId: adId });
    await replaceMedia(transaction, {
      userId,
      previousIds: JSON.parse(ad.photoIds),
      nextIds: content.photoIds,
    });
    await adModel.saveAdVersion(transaction, ad, content);
    return adModel.findAd(transaction, adId);
  });
}

export function markAdSold(adId) {
  return db.transaction(async (transaction) => {
    const ad = assertFound(await adModel.lockAd(transaction, adId));
    assertStatusTransition(SELLER_TRANSITIONS, ad.status, 'sold');
    await adModel.updateAd(transaction, adId, { status: 'sold' });
    return adModel.findAd(transaction, adId);
  });
}

/** Restarts the lifetime of an approved ad. Only an ad whose lifetime has ended moves to the top. */
export function renewAd({ userId, adId }) {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const ad = assertFound(await adModel.lockAd(transaction, adId));
    assertStatusTransition(SELLER_TRANSITIONS, ad.status, 'active');
    await assertBelowAdLimit(transaction, { userId, excludedAdId: adId });
    await adModel.updateAd(transaction, adId, {
      status: 'active',
      publishedAt: ad.expiresAt > new Date() ? ad.publishedAt : new Date(),
      expiresAt: addToNow(AD_LIFETIME_DAYS, 'day'),
    });
    return adModel.findAd(transaction, adId);
  });
}

export async function deleteAd(transaction, adId) {
  const ad = assertFound(await adModel.lockAd(transaction, adId));
  await adModel.deleteAd(transaction, adId);
  await releaseMedia(transaction, JSON.parse(ad.photoIds));
  await deleteLinkedNotifications(transaction, [ad.userId], getAdLink(adId));
}

async function lockPendingAd(transaction, adId) {
  const ad = assertFound(await adModel.lockAd(transaction, adId));
  if (ad.status !== 'pending') {
    throw new ConflictError('statusChanged');
  }
  return ad;
}

/** @throws {ConflictError} If the seller has edited the ad since the moderator read `version`. */
export function approveAd({ adId, version, moderatorId }) {
  return db.transaction(async (transaction) => {
    const ad = await lockPendingAd(transaction, adId);
    if (ad.version !== version) {
      throw new ConflictError('statusChanged');
    }
    await adModel.updateAd(transaction, adId, {
      status: 'active',
      publishedAt: new Date(),
      expiresAt: addToNow(AD_LIFETIME_DAYS, 'day'),
    });
    await logModerationAction(transaction, {
      moderatorId,
      action: 'approve',
      targetType: 'ad',
      targetId: adId,
    });
    await notifySeller(transaction, ad, { type: 'adApproved' });
  });
}

export function rejectAd({ adId, moderatorId, reason }) {
  return db.transaction(async (transaction) => {
    const ad = await lockPendingAd(transaction, adId);
    await adModel.updateAd(transaction, adId, { status: 'rejected', rejectReason: reason });
    await logModerationAction(transaction, {
      moderatorId,
      action: 'reject',
      targetType: 'ad',
      targetId: adId,
      reason,
    });
    await notifySeller(transaction, ad, { type: 'adRejected', reason });
  });
}

/** Unpublishes a reported ad. Only an approved edit publishes it again. */
export async function removeAd(transaction, adId, reason) {
  const ad = await adModel.lockAd(transaction, adId);
  if (ad) {
    await adModel.updateAd(transaction, adId, { status: 'rejected', rejectReason: reason });
    emitResourceChange(transaction, [ad.userId], 'ads');
  }
}

async function expireAdIfDue(transaction, adId) {
  const ad = await adModel.lockAd(transaction, adId);
  if (ad?.status === 'active' && ad.expiresAt <= new Date()) {
    await adModel.updateAd(transaction, adId, { status: 'expired' });
    await notifySeller(transaction, ad, { type: 'adExpired' });
  }
}

/** Expires the active ads whose `expiresAt` has passed, and notifies their sellers. */
export async function expireAds() {
  for (const adId of await adModel.listExpiredAdIds(db)) {
    await db.transaction((transaction) => expireAdIfDue(transaction, adId));
  }
}
