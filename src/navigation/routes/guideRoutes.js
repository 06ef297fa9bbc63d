export const guideRoutes = [];
