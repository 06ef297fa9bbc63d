export const chatJobs = [];
