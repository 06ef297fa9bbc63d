import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import * as taxiApi from '../../api/taxi';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['taxi', 'myListings'] };

export function useTaxiOperators({ lat, lng }, { isKeptOffline = false } = {}) {
  return useQuery({
    queryKey: ['listings', 'taxiOperators', lat, lng],
    queryFn: () => taxiApi.listTaxiOperators({ lat, lng }),
    select: (data) => data.items.map(({ listing, phone }) => ({ ...listing, phone })),
    placeholderData: keepPreviousData,
    ...(isKeptOffline && OFFLINE_QUERY),
  });
}

export function useTaxiRequests(params) {
  return usePagedQuery({ queryKey: ['taxi', 'list'], fetchPage: taxiApi.listTaxiRequests, params });
}

export function useTaxiRequest(requestId) {
  return useQuery({
    queryKey: ['taxi', 'detail', requestId],
    queryFn: () => taxiApi.getTaxiRequest(requestId),
  });
}

export function useCreateTaxiRequest() {
  return useMutation({
    mutationFn: taxiApi.createTaxiRequest,
    // A refusal can mean that the operator has gone off duty.
    meta: { invalidates: ['taxi', 'listings'] },
  });
}

export function useChangeTaxiStatus() {
  return useMutation({ mutationFn: taxiApi.changeTaxiStatus, meta });
}
