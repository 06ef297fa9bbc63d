export const communityTargets = {};
