export const adRoutes = [];
