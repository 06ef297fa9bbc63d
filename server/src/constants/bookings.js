/** The listing categories that take bookings. A booking's `kind` is its listing's category. */
export const BOOKABLE_CATEGORIES = ['hotel', 'housing', 'rental'];

export const OPEN_BOOKING_STATUSES = ['requested', 'confirmed'];

export const OPEN_TAXI_STATUSES = ['sent', 'accepted', 'arrived'];
