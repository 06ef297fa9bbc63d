export const adJobs = [];
