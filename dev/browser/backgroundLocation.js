export const backgroundLocation = {};
