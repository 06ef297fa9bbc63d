import { createHmac, randomInt } from 'node:crypto';
import { config } from '../config.js';
import { db } from '../db.js';
import { ApiError, RateLimitError, ValidationError } from '../errors.js';
import { translateText } from '../i18n.js';
import { logger } from '../logger.js';
import * as codeModel from '../models/verificationCodeModel.js';
import { getSender } from '../senders/registry.js';
import { addToNow } from '../utils/turkeyTime.js';
import { createRateLimit } from './rateLimitService.js';

export const RESEND_DELAY_SECONDS = 60;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const consumeContactLimit = createRateLimit({
  name: 'codeByContact',
  maxCount: config.codesPerContactPerHour,
  windowSeconds: 3600,
});
const consumeIpLimit = createRateLimit({
  name: 'codeByIp',
  maxCount: config.codesPerIpPerHour,
  windowSeconds: 3600,
});

function hashCode(contact, code) {
  return createHmac('sha256', config.authSecret).update(`${contact.value}:${code}`).digest('hex');
}

async function storeNewCode(contact) {
  const replaceableBefore = addToNow(-RESEND_DELAY_SECONDS, 'second');
  const previousCode = await codeModel.findCode(db, contact.value);
  if (previousCode && previousCode.createdAt > replaceableBefore) {
    throw new RateLimitError('codeRecentlySent', previousCode.createdAt - replaceableBefore);
  }
  await consumeContactLimit(contact.value);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    contact: contact.value,
    codeHash: hashCode(contact, code),
    createdAt: new Date(),
    expiresAt: addToNow(CODE_LIFETIME_MINUTES, 'minute'),
  };
  if (!(await codeModel.saveCode(db, row, replaceableBefore))) {
    // A simultaneous request stored its code first.
    throw new RateLimitError('codeRecentlySent', RESEND_DELAY_SECONDS * 1000);
  }
  return code;
}

/** Sends a six-digit code to `contact`. The result does not depend on whether an account exists. */
export async function sendCode({ contact, ipAddress, language }) {
  const sender = getSender(contact.channel);
  if (!sender) {
    throw new ValidationError('smsUnavailable', { field: contact.column });
  }
  await consumeIpLimit(ipAddress);
  const code = await storeNewCode(contact);
  try {
    await sender.send({
      to: contact.value,
      title: translateText(language, 'verification.title'),
      body: translateText(language, 'verification.body', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    logger.error({ error, channel: contact.channel }, 'Verification code delivery failed');
    await codeModel.deleteCode(db, contact.value);
    throw new ApiError(503, 'codeNotSent');
  }
}

/** Returns an error code instead of throwing, so that a failed attempt is committed. */
async function checkCode(transaction, contact, code) {
  const storedCode = await codeModel.lockCode(transaction, contact.value);
  if (!storedCode || storedCode.expiresAt <= new Date()) {
    return 'codeExpired';
  }
  if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    return 'tooManyAttempts';
  }
  if (storedCode.codeHash !== hashCode(contact, code)) {
    await codeModel.incrementAttemptCount(transaction, contact.value);
    return 'wrongCode';
  }
  await codeModel.deleteCode(transaction, contact.value);
  return null;
}

/** @throws {ValidationError} If `code` is wrong, expired, already used or out of attempts. */
export async function consumeCode(contact, code) {
  const errorCode = await db.transaction((transaction) => checkCode(transaction, contact, code));
  if (errorCode) {
    throw new ValidationError(errorCode, { field: 'code' });
  }
}

export async function deleteExpiredCodes() {
  await codeModel.deleteCodesExpiredBefore(db, new Date());
}
