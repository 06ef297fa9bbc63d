export const channelRoutes = [];
