import { useState } from 'react';
import { BOOKABLE_CATEGORIES } from '../../constants/bookings';
import { updateBookingSearch, useBookingSearch } from '../../stores/bookingSearchStore';

const DEFAULT_SORTS = { housing: 'price' };

/** The filters of a category's list, as query parameters of `GET /listings`. */
export function useListingFilters(category) {
  const defaultFilters = { sort: DEFAULT_SORTS[category] };
  const [chipFilters, setChipFilters] = useState(defaultFilters);
  const { dates, guests } = useBookingSearch();
  const isBookable = BOOKABLE_CATEGORIES.includes(category);
  const filters = isBookable ? { ...chipFilters, ...dates, guests } : chipFilters;
  const { sort, lat, lng, ...narrowingFilters } = filters;

  function changeFilters(changes) {
    setChipFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  function clearFilters() {
    setChipFilters(defaultFilters);
    if (isBookable) {
      updateBookingSearch({ dates: undefined, guests: undefined });
    }
  }

  return {
    filters,
    hasFilters: Object.values(narrowingFilters).some(Boolean),
    changeFilters,
    clearFilters,
  };
}
