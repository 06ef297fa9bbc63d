/** The listing categories that take bookings. A booking's `kind` is its listing's category. */
export const BOOKABLE_CATEGORIES = ['hotel', 'housing', 'rental'];

export const MAX_NIGHT_COUNT = 30;

export const MAX_TAXI_DAYS_AHEAD = 7;
