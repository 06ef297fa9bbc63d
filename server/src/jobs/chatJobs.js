import { expireLocationShares } from '../services/locationShareService.js';

export const chatJobs = [expireLocationShares];
