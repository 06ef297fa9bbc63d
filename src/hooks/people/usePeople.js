import { useMutation, useQuery } from '@tanstack/react-query';
import * as peopleApi from '../../api/people';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { invalidateResource } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

/** The resources in which a block hides a member. */
export const BLOCK_RESOURCES = [
  'people',
  'posts',
  'comments',
  'gallery',
  'tips',
  'ads',
  'home',
  'meet',
  'matches',
  'conversations',
  'notifications',
];

/** Without `q`, it lists suggested members. */
export function useMemberSearch(q) {
  return usePagedQuery({
    queryKey: ['people', 'search'],
    fetchPage: q ? peopleApi.searchMembers : peopleApi.listSuggestedMembers,
    params: { q },
  });
}

export function useRelatedMembers(relation) {
  return usePagedQuery({
    queryKey: ['people', 'related'],
    fetchPage: peopleApi.listRelatedMembers,
    params: { relation },
    ...OFFLINE_QUERY,
  });
}

export function useMemberProfile(memberId) {
  return useQuery({
    queryKey: ['people', 'profile', memberId],
    queryFn: () => peopleApi.getMemberProfile(memberId),
    ...OFFLINE_QUERY,
  });
}

export function useBlocks() {
  return usePagedQuery({ queryKey: ['people', 'blocks'], fetchPage: peopleApi.listBlocks });
}

/** It stays pending until the members are refetched, so a button never shows its previous state. */
function useRelationshipMutation(mutationFn) {
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateResource('people'),
    meta: { invalidates: ['posts', 'conversations'] },
  });
}

export function useAddFriend() {
  return useRelationshipMutation(peopleApi.addFriend);
}

export function useRemoveFriend() {
  return useRelationshipMutation(peopleApi.removeFriend);
}

export function useToggleFollowing() {
  return useRelationshipMutation(({ id, isFollowing }) =>
    isFollowing ? peopleApi.unfollowMember(id) : peopleApi.followMember(id),
  );
}

export function useDeleteBlock() {
  return useMutation({ mutationFn: peopleApi.deleteBlock, meta: { invalidates: BLOCK_RESOURCES } });
}
