export const businessQueues = [];
