import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { db } from '../../src/db.js';
import { insertUser } from '../../src/models/userModel.js';
import * as listingService from '../../src/services/listingService.js';
import { storePhoto } from '../../src/services/photoService.js';
import { createSession } from '../../src/services/sessionService.js';

// The end-to-end tests also use these factories, so this module does not import vitest.

/** Creates a user with a session, and returns the user's row with its `token`. */
export async function createUser(fields = {}) {
  const user = await insertUser(db, {
    displayName: 'Anna Keller',
    email: `${randomUUID()}@turkuaz.test`,
    ...fields,
  });
  return { ...user, token: await createSession(db, user.id) };
}

function buildListing(fields = {}) {
  return {
    status: 'approved',
    category: 'restaurant',
    name: 'Lodos Meyhanesi',
    city: 'istanbul',
    district: 'Kadıköy',
    lat: 40.9898,
    lng: 29.0256,
    ...fields,
  };
}

export function createListing(fields) {
  return db.transaction((transaction) =>
    listingService.createListing(transaction, buildListing(fields)),
  );
}

export function createListings(fieldsList) {
  return db.transaction((transaction) =>
    listingService.createListings(transaction, fieldsList.map(buildListing)),
  );
}

export function updateListing(listing, changes) {
  return db.transaction((transaction) =>
    listingService.updateListing(transaction, listing.id, changes),
  );
}

export function createBlock(blocker, blocked) {
  return db('blocks').insert({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: new Date(),
  });
}

export function buildImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** Stores an unattached photo that `user` uploaded. */
export async function createPhoto(user) {
  return storePhoto({ userId: user.id, input: await buildImage().toBuffer() });
}
