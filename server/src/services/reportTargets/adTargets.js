export const adTargets = {};
