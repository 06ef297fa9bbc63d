import { completeEndedBookings, declineExpiredBookings } from '../services/bookingStatusService.js';
import { expireTaxiRequests } from '../services/taxiStatusService.js';

export const bookingJobs = [declineExpiredBookings, completeEndedBookings, expireTaxiRequests];
