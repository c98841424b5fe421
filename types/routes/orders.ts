export type OrderRoutes = {};
