export const GUIDE_LIMITS = {};
