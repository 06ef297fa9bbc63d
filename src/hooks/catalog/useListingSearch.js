import { useArea } from './useArea';
import { useListings } from './useListings';

/** Searches the chosen city, or all of Turkey if `isNationwide` is true or the city has no match. */
export function useListingSearch({ q, isNationwide = false }) {
  const { city } = useArea();
  const cityQuery = useListings({ q, city });
  const hasNoCityMatch = cityQuery.data?.length === 0;
  const showsNationwide = isNationwide || hasNoCityMatch;
  const nationwideQuery = useListings({ q }, { enabled: showsNationwide });
  return {
    query: showsNationwide ? nationwideQuery : cityQuery,
    city,
    showsNationwide,
    hasNoCityMatch,
  };
}
