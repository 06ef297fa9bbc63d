export const helpQueues = [];
