import { insertTaxiRequest } from '../../src/models/taxiRequestModel.js';
import { createListing } from '../../src/services/listingService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { findListingByName, findSampleUser } from './support.js';

const GALATA = { lat: 41.0256, lng: 28.9742, text: 'Galata Tower, Beyoğlu' };
const KUZGUNCUK = { lat: 41.0355, lng: 29.0312, text: 'İcadiye Caddesi, Kuzguncuk, Üsküdar' };
const SULTANAHMET = { lat: 41.0048, lng: 28.9796, text: 'Erguvan Konağı, Fatih' };
const BESIKTAS = { lat: 41.0478, lng: 29.0083, text: 'Barbaros Bulvarı, Beşiktaş' };

const OPERATORS = [
  {
    name: 'Rıhtım Taksi',
    district: 'Kadıköy',
    address: 'Rıhtım Cd. No: 12',
    lat: 40.9927,
    lng: 29.0244,
    phone: '+908500002001',
    isOnDuty: true,
  },
  {
    name: 'Çarşı Taksi',
    district: 'Beşiktaş',
    address: 'Ortabahçe Cd. No: 4',
    lat: 41.0432,
    lng: 29.0046,
    phone: '+908500002002',
    isOnDuty: false,
  },
];

/** Returns the columns of a request that was sent `ageMinutes` ago and has reached `status`. */
function buildProgress(status, ageMinutes) {
  const getInstant = (elapsedMinutes) => addToNow(elapsedMinutes - ageMinutes, 'minute');
  const acceptance = {
    plate: '34 TKZ 07',
    acceptedAt: getInstant(1),
    estimatedArrivalAt: getInstant(15),
  };
  const statusFields = {
    accepted: acceptance,
    done: { ...acceptance, arrivedAt: getInstant(14), closedAt: getInstant(40), closedBy: 'owner' },
    expired: { closedAt: getInstant(10), closedBy: 'system' },
  };
  return {
    status,
    createdAt: getInstant(0),
    pickupAt: getInstant(0),
    expiresAt: getInstant(10),
    ...statusFields[status],
  };
}

// Member, pickup, destination, status and age in minutes.
const TRIPS = [
  ['member', SULTANAHMET, BESIKTAS, 'expired', 7300],
  ['member', GALATA, KUZGUNCUK, 'done', 3000],
  ['deniz', GALATA, KUZGUNCUK, 'accepted', 3],
  ['james', SULTANAHMET, BESIKTAS, 'sent', 0],
];

export async function createSamples(transaction) {
  const { id: ownerId } = await findSampleUser(transaction, 'kemal');
  for (const operator of OPERATORS) {
    await createListing(transaction, {
      ...operator,
      ownerId,
      status: 'approved',
      category: 'taxi',
      city: 'istanbul',
    });
  }
  const { id: listingId } = await findListingByName(transaction, 'Meydan Taksi');
  for (const [login, pickup, dropoff, status, ageMinutes] of TRIPS) {
    const { id: userId } = await findSampleUser(transaction, login);
    await insertTaxiRequest(transaction, {
      listingId,
      userId,
      pickup,
      dropoff,
      isScheduled: false,
      ...buildProgress(status, ageMinutes),
    });
  }
}
