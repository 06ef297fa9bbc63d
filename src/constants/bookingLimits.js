export const BOOKING_LIMITS = {};
