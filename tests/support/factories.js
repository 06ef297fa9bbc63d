export function buildAccount(fields) {
  return {
    id: '1',
    displayName: 'Anna Keller',
    email: 'anna@turkuaz.test',
    phone: null,
    role: 'member',
    city: 'istanbul',
    language: 'en',
    avatar: null,
    notifyChannels: { sms: false, email: true, push: true },
    createdAt: '2026-05-01T10:00:00.000Z',
    ...fields,
  };
}

export function buildAuthor(fields) {
  return { id: '2', displayName: 'Deniz Aksoy', avatar: null, ...fields };
}

export function buildListing(fields) {
  return {
    id: '10',
    category: 'restaurant',
    subcategory: 'meze',
    name: 'Lodos Meyhanesi',
    displayName: 'Lodos Meyhanesi',
    city: 'istanbul',
    district: 'Kadıköy',
    lat: 40.99,
    lng: 29.03,
    hours: null,
    priceLevel: 3,
    minPrice: null,
    isOnDuty: false,
    thumbUrl: null,
    artwork: null,
    ratingAvg: null,
    ratingCount: 0,
    ownerId: null,
    status: 'approved',
    alternativeNames: [],
    description: 'Meze and fish.',
    address: 'Moda Cd. No: 1',
    phone: null,
    website: null,
    photos: [],
    permitNumber: null,
    attribution: null,
    updatedAt: '2026-05-01T10:00:00.000Z',
    ...fields,
  };
}

export function buildTip(fields) {
  return {
    id: '20',
    userId: '2',
    author: buildAuthor(),
    text: 'Come before sunset.',
    rating: null,
    isFromBooking: false,
    listingId: null,
    listingName: null,
    city: 'istanbul',
    createdAt: '2026-05-01T10:00:00.000Z',
    ...fields,
  };
}
