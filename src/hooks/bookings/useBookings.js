import { useMutation, useQuery } from '@tanstack/react-query';
import * as bookingsApi from '../../api/bookings';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { queryClient } from '../../services/queryClient';
import { getMember } from '../../stores/sessionStore';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['bookings', 'offers', 'myListings'] };

// As a default, it also applies to the details that `fetchBookingPage` stores.
queryClient.setQueryDefaults(['bookings'], OFFLINE_QUERY);

function getDetailKey(bookingId) {
  return ['bookings', 'detail', bookingId];
}

/** Also stores each own booking, so its voucher opens offline even if only the list was loaded. */
async function fetchBookingPage(params) {
  const page = await bookingsApi.listBookings(params);
  for (const booking of page.items.filter(({ userId }) => userId === getMember()?.id)) {
    queryClient.setQueryData(getDetailKey(booking.id), booking);
  }
  return page;
}

export function useBookings(params) {
  return usePagedQuery({ queryKey: ['bookings', 'list'], fetchPage: fetchBookingPage, params });
}

export function useBooking(bookingId) {
  return useQuery({
    queryKey: getDetailKey(bookingId),
    queryFn: () => bookingsApi.getBooking(bookingId),
  });
}

export function useCreateBooking() {
  return useMutation({ mutationFn: bookingsApi.createBooking, meta });
}

export function useChangeBookingStatus() {
  return useMutation({ mutationFn: bookingsApi.changeBookingStatus, meta });
}
