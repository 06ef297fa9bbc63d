import { insertClaim } from '../../src/models/claimModel.js';
import { insertRevision, markRevisionRejected } from '../../src/models/listingRevisionModel.js';
import { createListing } from '../../src/services/listingService.js';
import { normalizeListingDetails } from '../../src/utils/listingDetails.js';
import { createSamplePhoto, findListingByName, findSampleUser } from './support.js';

async function createPendingEdit(transaction) {
  const listing = await findListingByName(transaction, 'Köz Ocakbaşı');
  const hours = listing.hours.map((shift) =>
    shift.day === 5 ? { ...shift, close: '02:00' } : shift,
  );
  await insertRevision(transaction, {
    listingId: listing.id,
    details: normalizeListingDetails({ ...listing, hours }),
  });
}

async function createRejectedEdit(transaction) {
  const listing = await findListingByName(transaction, 'Moda Bahçe Evleri');
  await insertRevision(transaction, {
    listingId: listing.id,
    details: normalizeListingDetails({ ...listing, permitNumber: '34' }),
  });
  await markRevisionRejected(transaction, listing.id, 'The new permit number is incomplete.');
}

async function createPendingListing(transaction) {
  const { id: ownerId } = await findSampleUser(transaction, 'elif');
  const details = normalizeListingDetails({
    category: 'shop',
    subcategory: 'gifts',
    name: 'Nar Çini Atölyesi',
    description: 'Hand-painted tiles and bowls, with a painting class on Sunday mornings.',
    city: 'istanbul',
    district: 'Üsküdar',
    address: 'İcadiye Cd. No: 41',
    lat: 41.0349,
    lng: 29.0319,
    phone: '+908500002003',
    photoIds: [await createSamplePhoto(transaction, ownerId, 'shop-bazaar')],
  });
  const listing = await createListing(transaction, { ...details, ownerId, status: 'pending' });
  await insertRevision(transaction, { listingId: listing.id, details });
}

async function createPendingClaim(transaction) {
  const listing = await createListing(transaction, {
    status: 'approved',
    category: 'restaurant',
    subcategory: 'cafe',
    name: 'Vapur Çay Bahçesi',
    city: 'istanbul',
    district: 'Kadıköy',
    lat: 40.9801,
    lng: 29.0249,
    phone: '+908500002004',
  });
  await insertClaim(transaction, {
    listingId: listing.id,
    userId: (await findSampleUser(transaction, 'omar')).id,
    phone: '+908500002005',
    evidence: 'I have run the tea garden since 2021. Call the listed number and ask for Omar.',
  });
}

export async function createSamples(transaction) {
  await createPendingEdit(transaction);
  await createRejectedEdit(transaction);
  await createPendingListing(transaction);
  await createPendingClaim(transaction);
}
