export const taxiRoutes = [];
