import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { MyBookingsScreen } from '../../screens/bookings/MyBookingsScreen';
import { NewBookingScreen } from '../../screens/bookings/NewBookingScreen';
import { VoucherScreen } from '../../screens/bookings/VoucherScreen';

export const bookingRoutes = [
  { name: 'NewBooking', path: 'listings/:listingId/book', component: NewBookingScreen },
  {
    name: 'MyBookings',
    path: 'bookings',
    component: MyBookingsScreen,
    titleKey: 'bookings:myBookings',
  },
  { name: 'BookingDetail', path: 'bookings/:bookingId', component: BookingDetailScreen },
  { name: 'Voucher', path: 'bookings/:bookingId/voucher', component: VoucherScreen },
].map((route) => ({ access: 'member', titleKey: 'bookings:booking', ...route }));
