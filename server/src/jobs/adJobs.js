import { expireAds } from '../services/adService.js';

export const adJobs = [expireAds];
