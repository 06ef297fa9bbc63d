const NAME_LIMITS = { maxLength: 160 };
const DESCRIPTION_LIMITS = { maxLength: 2000 };

const MEET_INTERESTS = [
  'coffee',
  'food',
  'languages',
  'hiking',
  'sea',
  'travel',
  'history',
  'art',
  'music',
  'cinema',
  'books',
  'photography',
  'sports',
  'yoga',
  'dancing',
  'games',
  'technology',
  'pets',
];

/**
 * The limits that forms check, by schema and property of the OpenAPI document.
 * tests/constants/apiContract.test.js compares them with that document.
 */
export const LIMITS = {
  AccountChanges: { displayName: { minLength: 1, maxLength: 50 } },
  ReasonInput: { reason: { minLength: 3, maxLength: 500 } },
  ReportInput: { details: { maxLength: 500 } },
  TipInput: { text: { minLength: 10, maxLength: 500 } },
  AdInput: {
    title: { minLength: 5, maxLength: 80 },
    description: DESCRIPTION_LIMITS,
    price: { minimum: 0, maximum: 100_000_000 },
    photoIds: { maxItems: 8 },
    phone: { maxLength: 30 },
  },
  BookingInput: { guests: { minimum: 1, maximum: 10 }, note: { maxLength: 500 } },
  ClaimInput: {
    phone: { minLength: 1, maxLength: 30 },
    evidence: { minLength: 10, maxLength: 500 },
  },
  ListingInput: {
    name: { ...NAME_LIMITS, minLength: 2 },
    nameEn: NAME_LIMITS,
    nameRu: NAME_LIMITS,
    description: DESCRIPTION_LIMITS,
    descriptionTr: DESCRIPTION_LIMITS,
    descriptionRu: DESCRIPTION_LIMITS,
    address: { maxLength: 300 },
    phone: { maxLength: 30 },
    website: { maxLength: 300 },
    hours: { maxItems: 28 },
    photoIds: { maxItems: 10 },
    permitNumber: { maxLength: 40 },
  },
  OfferInput: {
    name: { minLength: 2, maxLength: 80 },
    capacity: { minimum: 1, maximum: 10 },
    quantity: { minimum: 1, maximum: 500 },
    price: { minimum: 1, maximum: 10_000_000 },
  },
  TaxiAcceptance: { plate: { minLength: 5, maxLength: 12 } },
  CommentInput: { text: { minLength: 1, maxLength: 500 } },
  GalleryPhotoInput: { caption: { maxLength: 200 } },
  LocationShareInput: { minutes: { enum: [15, 60, 480] } },
  MeetProfileInput: {
    displayName: { minLength: 1, maxLength: 30 },
    age: { minimum: 18, maximum: 99 },
    minAge: { minimum: 18, maximum: 99 },
    maxAge: { minimum: 18, maximum: 99 },
    interests: { maxItems: 5, items: { enum: MEET_INTERESTS } },
  },
  MessageInput: { text: { minLength: 1, maxLength: 2000 } },
  PostInput: { text: { maxLength: 2000 }, mediaIds: { maxItems: 10 } },
  ArticleInput: {
    slug: { maxLength: 80, pattern: '^[a-z][a-z0-9-]*$' },
    title: { minLength: 5, maxLength: 140 },
    summary: { minLength: 10, maxLength: 400 },
    body: { minLength: 20, maxLength: 20000 },
    tags: { maxItems: 30, items: { maxLength: 40 } },
    linkedListingIds: { maxItems: 20 },
  },
  BannerInput: { title: { minLength: 3, maxLength: 80 }, url: { maxLength: 500 } },
  BillReminderInput: {
    providerName: { minLength: 2, maxLength: 100 },
    subscriberNo: { minLength: 1, maxLength: 30 },
    dueDay: { minimum: 1, maximum: 28 },
  },
  ChannelInput: {
    name: { minLength: 2, maxLength: 80 },
    streamUrl: { maxLength: 500 },
    pageUrl: { minLength: 4, maxLength: 500 },
  },
  EventInput: {
    title: { minLength: 3, maxLength: 120 },
    locationName: { maxLength: 160 },
    description: { minLength: 10, maxLength: 3000 },
  },
  ProviderInput: {
    name: { minLength: 2, maxLength: 100 },
    serviceArea: { minLength: 2, maxLength: 160 },
    serviceAreaTr: { maxLength: 160 },
    serviceAreaRu: { maxLength: 160 },
    websiteUrl: { maxLength: 500 },
    paymentUrl: { maxLength: 500 },
  },
  TicketInput: {
    subject: { minLength: 3, maxLength: 100 },
    text: { minLength: 10, maxLength: 2000 },
  },
  TicketMessageInput: { text: { minLength: 1, maxLength: 2000 } },
};

export const MAX_SEARCH_LENGTH = 200;
