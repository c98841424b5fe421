export type ChatRoutes = {};
