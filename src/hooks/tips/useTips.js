import { useMutation } from '@tanstack/react-query';
import { createTip, deleteTip, listTips } from '../../api/tips';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

// A tip changes its listing's rating.
const meta = { invalidates: ['tips', 'listings', 'favorites', 'home'] };

export function useTips(params) {
  return usePagedQuery({ queryKey: ['tips'], fetchPage: listTips, params, ...OFFLINE_QUERY });
}

export function useCreateTip() {
  return useMutation({ mutationFn: createTip, meta });
}

export function useDeleteTip() {
  return useMutation({ mutationFn: deleteTip, meta });
}
