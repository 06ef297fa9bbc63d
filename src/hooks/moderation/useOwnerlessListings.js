import { useMutation, useQuery } from '@tanstack/react-query';
import * as moderationApi from '../../api/moderation';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['listings', 'favorites', 'home'] };

export function useOwnerlessListings(params) {
  return usePagedQuery({
    queryKey: ['listings', 'ownerless'],
    fetchPage: moderationApi.listOwnerlessListings,
    params,
  });
}

/** The result is not cached, so the editor never starts from outdated fields. */
export function useOwnerlessListing(listingId) {
  return useQuery({
    queryKey: ['listingEditor', listingId],
    queryFn: () => moderationApi.getOwnerlessListing(listingId),
    gcTime: 0,
  });
}

export function useSaveOwnerlessListing() {
  return useMutation({ mutationFn: moderationApi.saveOwnerlessListing, meta });
}

export function useDeleteOwnerlessListing() {
  return useMutation({ mutationFn: moderationApi.deleteOwnerlessListing, meta });
}
