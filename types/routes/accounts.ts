export type AuthRoutes = {};

export type AccountRoutes = {};
