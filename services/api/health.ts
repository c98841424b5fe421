import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/models';

import { sendRequest } from './request';

export async function measureServerHealth(http: AxiosInstance) {
  const startedAt = Date.now();
  const health = await sendRequest<Schemas['Health']>(http, { url: '/health' });
  return { ...health, responseTimeMs: Date.now() - startedAt };
}
