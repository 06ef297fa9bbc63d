import { expireAds } from '../services/adService.js';
import { completeEndedBookings, declineExpiredBookings } from '../services/bookingStatusService.js';
import { expireLocationShares } from '../services/locationShareService.js';
import { deleteUnattachedMedia } from '../services/mediaService.js';
import { deliverOutbox } from '../services/outboxService.js';
import { expireTaxiRequests } from '../services/taxiStatusService.js';
import { deleteExpiredCodes } from '../services/verificationService.js';

/** Every process runs every job, so each job claims its rows with a lock or is idempotent. */
export const JOBS = [
  deliverOutbox,
  deleteUnattachedMedia,
  deleteExpiredCodes,
  expireAds,
  declineExpiredBookings,
  completeEndedBookings,
  expireTaxiRequests,
  expireLocationShares,
];
