import { useMutation, useQuery } from '@tanstack/react-query';
import * as adsApi from '../../api/ads';
import { findListedItem } from '../../services/listCache';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { queryClient } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['ads'] };

export function useAds(params) {
  return usePagedQuery({
    queryKey: ['ads', 'list'],
    fetchPage: adsApi.listAds,
    params,
    ...(!params.q && OFFLINE_QUERY),
  });
}

export function useOwnAds() {
  return usePagedQuery({
    queryKey: ['ads', 'own'],
    fetchPage: adsApi.listOwnAds,
    ...OFFLINE_QUERY,
  });
}

export function useAd(adId) {
  return useQuery({
    queryKey: ['ads', 'detail', adId],
    queryFn: () => adsApi.getAd(adId),
    initialData: () => findListedItem('ads', adId),
    ...OFFLINE_QUERY,
  });
}

export function useSaveAd(onSuccess) {
  return useMutation({
    mutationFn: adsApi.saveAd,
    onSuccess(ad) {
      queryClient.setQueryData(['ads', 'detail', ad.id], ad);
      onSuccess();
    },
    meta,
  });
}

export function useMarkAdSold() {
  return useMutation({ mutationFn: adsApi.markAdSold, meta });
}

export function useRenewAd() {
  return useMutation({ mutationFn: adsApi.renewAd, meta });
}

export function useDeleteAd() {
  return useMutation({ mutationFn: adsApi.deleteAd, meta });
}
