import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/models';

import type { ApiClient } from './client';
import { sendRequest } from './request';

export function requestLogin(
  http: AxiosInstance,
  data: { email: string; password: string },
): Promise<Schemas['LoginResponse']> {
  return sendRequest(http, { method: 'post', url: '/auth/login', data });
}

export function requestLogout(http: AxiosInstance, refreshToken: string): Promise<unknown> {
  return sendRequest(http, { method: 'post', url: '/auth/logout', data: { refreshToken } });
}

export function requestPasswordReset(http: AxiosInstance, email: string): Promise<unknown> {
  return sendRequest(http, { method: 'post', url: '/auth/reset', data: { email } });
}

export function requestPasswordChange(
  api: ApiClient,
  data: Schemas['PasswordChange'],
): Promise<unknown> {
  return api.post('/auth/password', data);
}
