import { useMutation, useQuery } from '@tanstack/react-query';
import * as billsApi from '../../api/bills';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { tokenizeText } from '../../utils/searchText';
import { useArea } from '../catalog/useArea';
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

function normalizeName(name) {
  return tokenizeText(name).join(' ');
}

/** Returns the listed provider that a reminder names, in any city but preferably the chosen one. */
export function useReminderProvider({ providerName, utility }) {
  const { city } = useArea();
  const { data: providers = [] } = usePagedQuery({
    queryKey: ['providers'],
    fetchPage: billsApi.listProviders,
    params: { q: providerName, limit: 100 },
  });
  const matches = providers.filter(
    (provider) =>
      provider.utility === utility && normalizeName(provider.name) === normalizeName(providerName),
  );
  return matches.find((provider) => provider.city === city) ?? matches[0];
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
