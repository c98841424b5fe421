export type MapRoutes = {};
