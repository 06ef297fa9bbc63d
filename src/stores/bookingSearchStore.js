import { getTurkeyDate } from '../utils/dates';
import { createMemberStore } from './persistedStore';

const useBookingSearchStore = createMemberStore('bookingSearch', () => ({}));

/**
 * Returns the dates and guests that lists, listings and the booking form share.
 * @returns {{ dates?: { from: string, to: string }, guests?: number }} Past dates are left out.
 */
export function useBookingSearch() {
  const { dates, guests } = useBookingSearchStore();
  return { dates: dates?.from >= getTurkeyDate() ? dates : undefined, guests };
}

export function updateBookingSearch(changes) {
  useBookingSearchStore.setState(changes);
}
