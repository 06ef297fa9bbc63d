export const bookingJobs = [];
