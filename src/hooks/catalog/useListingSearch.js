import { useState } from 'react';
import { useArea } from './useArea';
import { useListings } from './useListings';

/** Searches the chosen city, or all of Turkey if the user asks for it or the city has no match. */
export function useListingSearch(q, { enabled = true } = {}) {
  const { city } = useArea();
  const [isNationwide, setIsNationwide] = useState(false);
  const cityQuery = useListings({ q, city }, { enabled });
  const hasNoCityMatch = cityQuery.data?.length === 0;
  const showsNationwide = isNationwide || hasNoCityMatch;
  const nationwideQuery = useListings({ q }, { enabled: enabled && showsNationwide });
  return {
    query: showsNationwide ? nationwideQuery : cityQuery,
    scope: { city, showsNationwide, hasNoCityMatch, setIsNationwide },
  };
}
