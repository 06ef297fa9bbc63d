import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as favoritesApi from '../../api/favorites';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { useMember } from '../../stores/sessionStore';
import { useOptimisticMutation } from '../useOptimisticMutation';
import { usePagedQuery } from '../usePagedQuery';

const KEYS_QUERY_KEY = ['favorites', 'keys'];
// Every heart reads the keys, so they are not refetched whenever one mounts.
const KEYS_STALE_TIME_MS = 5 * 60 * 1000;

function isSameTarget(first, second) {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}

export function useIsFavorite(target) {
  const { data } = useQuery({
    queryKey: KEYS_QUERY_KEY,
    queryFn: favoritesApi.listFavoriteKeys,
    select: ({ items }) => items.some((key) => isSameTarget(key, target)),
    enabled: Boolean(useMember()),
    staleTime: KEYS_STALE_TIME_MS,
    ...OFFLINE_QUERY,
  });
  return data ?? false;
}

export function useSetFavorite() {
  return useOptimisticMutation({
    queryKey: KEYS_QUERY_KEY,
    mutationFn: ({ target, isFavorite }) =>
      isFavorite ? favoritesApi.addFavorite(target) : favoritesApi.removeFavorite(target),
    updateData({ items }, { target, isFavorite }) {
      const otherItems = items.filter((key) => !isSameTarget(key, target));
      return { items: isFavorite ? [...otherItems, target] : otherItems };
    },
  });
}

export function useFavoriteListings() {
  return usePagedQuery({
    queryKey: ['favorites', 'listings'],
    fetchPage: favoritesApi.listFavoriteListings,
    ...OFFLINE_QUERY,
  });
}

export function useFavoriteEvents() {
  return usePagedQuery({
    queryKey: ['favorites', 'events'],
    fetchPage: favoritesApi.listFavoriteEvents,
    ...OFFLINE_QUERY,
  });
}

/** Clears the update badge of a favorite whenever its screen shows a version of it. */
export function useMarkFavoriteSeen({ targetType, targetId, updatedAt }) {
  const isFavorite = useIsFavorite({ targetType, targetId });
  const { mutate } = useMutation({
    mutationFn: favoritesApi.markFavoriteSeen,
    scope: { id: 'favorites' },
    meta: { isSilent: true, invalidates: ['favorites'] },
  });

  useEffect(() => {
    if (isFavorite) {
      mutate({ targetType, targetId });
    }
  }, [isFavorite, mutate, targetType, targetId, updatedAt]);
}
