const NAME_LIMITS = { maxLength: 160 };
const DESCRIPTION_LIMITS = { maxLength: 2000 };

export const BOOKING_LIMITS = {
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
};
