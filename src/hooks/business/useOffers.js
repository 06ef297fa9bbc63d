import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import * as offersApi from '../../api/offers';
import { OFFLINE_QUERY } from '../../services/offlineCache';

// An offer sets its listing's price and availability.
const meta = { invalidates: ['offers', 'listings'] };

/** @param {{ from: string, to: string }} [dates] Decide each offer's `isAvailable`. */
export function useOffers(listingId, dates) {
  return useQuery({
    queryKey: ['offers', 'list', listingId, dates],
    queryFn: () => offersApi.listOffers(listingId, dates),
    select: (data) => data.items,
    placeholderData: keepPreviousData,
    ...OFFLINE_QUERY,
  });
}

/** The result is not cached, so the editor never starts from outdated dates. */
export function useOfferCalendar({ listingId, offerId }) {
  return useQuery({
    queryKey: ['offers', 'calendar', offerId],
    queryFn: () => offersApi.getOfferCalendar({ listingId, offerId }),
    gcTime: 0,
  });
}

export function useSaveOffer() {
  return useMutation({ mutationFn: offersApi.saveOffer, meta });
}

export function useDeleteOffer() {
  return useMutation({ mutationFn: offersApi.deleteOffer, meta });
}

export function useSetBlockedDates() {
  return useMutation({ mutationFn: offersApi.setBlockedDates, meta });
}
