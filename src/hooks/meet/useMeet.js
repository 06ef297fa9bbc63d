import { useMutation, useQuery } from '@tanstack/react-query';
import * as meetApi from '../../api/meet';
import { queryClient } from '../../services/queryClient';
import { useOptimisticMutation } from '../useOptimisticMutation';
import { usePagedQuery } from '../usePagedQuery';

const PROFILE_QUERY_KEY = ['meetProfile'];
const CARDS_QUERY_KEY = ['meet', 'cards'];
const meta = { invalidates: ['meetProfile', 'meet', 'matches', 'conversations'] };

/** Its data is null until the member has created a profile. */
export function useMeetProfile() {
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: meetApi.getProfile,
    select: (data) => data.profile,
  });
}

export function useSaveMeetProfile() {
  return useMutation({
    mutationFn: meetApi.saveProfile,
    onSuccess: (data) => queryClient.setQueryData(PROFILE_QUERY_KEY, data),
    meta,
  });
}

export function useDeleteMeetProfile(onSuccess) {
  return useMutation({ mutationFn: meetApi.deleteProfile, onSuccess, meta });
}

/** The server omits swiped cards, so refetching the first page refills the deck. */
export function useMeetCards() {
  return useQuery({
    queryKey: CARDS_QUERY_KEY,
    queryFn: meetApi.listCards,
    select: (data) => data.items,
  });
}

/** `onMatch` receives the conversation's id when a like is mutual. */
export function useSwipe(onMatch) {
  return useOptimisticMutation({
    queryKey: CARDS_QUERY_KEY,
    async mutationFn(swipe) {
      const { conversationId } = await meetApi.recordSwipe(swipe);
      if (conversationId) {
        onMatch(conversationId);
      }
    },
    updateData: (page, { profileId }) => ({
      ...page,
      items: page.items.filter((card) => card.id !== profileId),
    }),
  });
}

export function useMatches() {
  return usePagedQuery({ queryKey: ['matches'], fetchPage: meetApi.listMatches });
}

export function useDeleteMatch(onSuccess) {
  return useMutation({ mutationFn: meetApi.deleteMatch, onSuccess, meta });
}
