export type TimeTabParams = { week?: string } | undefined;

export type TimeRoutes = {};
