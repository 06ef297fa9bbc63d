export const meetRoutes = [];
