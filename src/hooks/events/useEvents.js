import { useQuery } from '@tanstack/react-query';
import { getEvent, listEventDates, listEvents } from '../../api/events';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { usePagedQuery } from '../usePagedQuery';

export function useEvents(params, options) {
  return usePagedQuery({
    queryKey: ['events', 'list'],
    fetchPage: listEvents,
    params,
    ...(!params.q && OFFLINE_QUERY),
    ...options,
  });
}

/** Returns the dates of `month` (YYYY-MM) on which `city` has an event. */
export function useEventDates(params) {
  const { data } = useQuery({
    queryKey: ['events', 'dates', params],
    queryFn: () => listEventDates(params),
    ...OFFLINE_QUERY,
  });
  return data?.items ?? [];
}

export function useEventDetail(eventId) {
  return useQuery({
    queryKey: ['events', 'detail', eventId],
    queryFn: () => getEvent(eventId),
    ...OFFLINE_QUERY,
  });
}
