export const COMMUNITY_LIMITS = {};
