import type { Schemas } from '@/types/models';

export type MapRoutes = { Document: { document: Schemas['Document'] } };
