import { buildAuthor, buildListing } from './factories';

export const GALATA = { lat: 41.0256, lng: 28.9742, text: 'Galata Tower, Beyoğlu' };
export const KUZGUNCUK = { lat: 41.0355, lng: 29.0312, text: 'Kuzguncuk, Üsküdar' };

export function buildHotel(fields) {
  return buildListing({
    category: 'hotel',
    subcategory: 'boutique',
    name: 'Erguvan Konağı',
    displayName: 'Erguvan Konağı',
    ownerId: '2',
    minPrice: 3400,
    ...fields,
  });
}

export function buildOperator(fields) {
  return buildListing({
    category: 'taxi',
    subcategory: 'other',
    displayName: 'Meydan Taksi',
    ownerId: '2',
    isOnDuty: true,
    ...fields,
  });
}

export function buildOffer(fields) {
  return {
    id: '30',
    name: 'Sea-view double',
    photo: null,
    capacity: 2,
    quantity: 1,
    price: 3400,
    isAvailable: true,
    ...fields,
  };
}

export function buildListingDetails(fields) {
  return { ...buildListing(), phone: '+908500001122', hours: [], ...fields };
}

export function buildOwnedListing(fields) {
  return {
    id: '10',
    status: 'approved',
    rejectReason: null,
    isPublished: true,
    isHidden: false,
    isOnDuty: false,
    requestCount: 0,
    details: buildListingDetails(),
    ...fields,
  };
}

function buildRequest(fields) {
  return {
    listingPhone: '+908500001122',
    userId: '1',
    member: buildAuthor({ id: '1', displayName: 'Anna Keller' }),
    memberContact: null,
    closedBy: null,
    closedAt: null,
    createdAt: '2026-07-01T09:00:00.000Z',
    expiresAt: '2026-07-03T09:00:00.000Z',
    ...fields,
  };
}

export function buildBooking(fields) {
  return buildRequest({
    id: '40',
    kind: 'hotel',
    listingId: '10',
    listing: buildHotel(),
    listingAddress: 'Akbıyık Cd. No: 21',
    offerName: 'Sea-view double',
    unitPrice: 3400,
    total: 10200,
    from: '2099-07-10',
    to: '2099-07-13',
    guests: 2,
    note: '',
    pickup: null,
    status: 'requested',
    reason: null,
    confirmedAt: null,
    ...fields,
  });
}

export function buildTaxiRequest(fields) {
  return buildRequest({
    id: '50',
    operatorListingId: '10',
    listing: buildOperator(),
    pickup: GALATA,
    dropoff: KUZGUNCUK,
    when: '2026-07-01T09:00:00.000Z',
    isScheduled: false,
    status: 'sent',
    plate: null,
    acceptedAt: null,
    estimatedArrivalAt: null,
    arrivedAt: null,
    ...fields,
  });
}
