import { deleteUnattachedMedia } from '../services/mediaService.js';
import { deliverOutbox } from '../services/outboxService.js';
import { deleteExpiredCodes } from '../services/verificationService.js';

export const accountJobs = [deliverOutbox, deleteUnattachedMedia, deleteExpiredCodes];
