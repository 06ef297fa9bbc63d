export const communityQueues = [];
