import { useMutation, useQuery } from '@tanstack/react-query';
import * as billsApi from '../../api/bills';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['billReminders'] };

export const REMINDERS_QUERY = {
  queryKey: ['billReminders'],
  queryFn: billsApi.listReminders,
  select: (data) => data.items,
  ...OFFLINE_QUERY,
};

export function useProviders(city) {
  return usePagedQuery({
    queryKey: ['providers'],
    fetchPage: billsApi.listProviders,
    params: { city, limit: 100 },
    ...OFFLINE_QUERY,
  });
}

export function useReminders() {
  return useQuery(REMINDERS_QUERY);
}

export function useSaveReminder() {
  return useMutation({ mutationFn: billsApi.saveReminder, meta });
}

export function useDeleteReminder() {
  return useMutation({ mutationFn: billsApi.deleteReminder, meta });
}
