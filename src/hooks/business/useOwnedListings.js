import { useMutation, useQuery } from '@tanstack/react-query';
import * as businessApi from '../../api/business';
import { queryClient } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['myListings', 'listings'] };

function storeListing(listing) {
  queryClient.setQueryData(['myListings', 'detail', listing.id], listing);
}

export function useOwnedListings() {
  return usePagedQuery({
    queryKey: ['myListings', 'list'],
    fetchPage: businessApi.listOwnedListings,
  });
}

export function useOwnedListing(listingId) {
  return useQuery({
    queryKey: ['myListings', 'detail', listingId],
    queryFn: () => businessApi.getOwnedListing(listingId),
  });
}

export function useSaveOwnedListing() {
  return useMutation({ mutationFn: businessApi.saveOwnedListing, onSuccess: storeListing, meta });
}

export function useDiscardRevision() {
  return useMutation({ mutationFn: businessApi.discardRevision, onSuccess: storeListing, meta });
}

export function useUpdateListingAvailability() {
  return useMutation({
    mutationFn: businessApi.updateListingAvailability,
    onSuccess: storeListing,
    meta,
  });
}

export function useDeleteOwnedListing() {
  return useMutation({ mutationFn: businessApi.deleteOwnedListing, meta });
}

export function useOwnClaims() {
  return usePagedQuery({
    queryKey: ['myListings', 'claims'],
    fetchPage: businessApi.listOwnClaims,
  });
}

export function useCreateClaim() {
  return useMutation({ mutationFn: businessApi.createClaim, meta });
}

export function useWithdrawClaim() {
  return useMutation({ mutationFn: businessApi.withdrawClaim, meta });
}
