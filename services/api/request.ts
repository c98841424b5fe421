import { AxiosError, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/sync';
import { AppError, createResponseError } from '@/services/errors';

/** The server sets this header on every response. A captive portal or a failing proxy does not. */
export const SERVER_HEADER = 'waldtakt-api';

/** Sends one request and returns its JSON. Every failure is an AppError. */
export async function sendRequest<Result>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<Result> {
  const response = await http
    .request({
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
      validateStatus: null,
      ...config,
    })
    .catch((error: unknown) => {
      const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      throw new AppError(isTimeout ? 'timeout' : 'no_connection', `${config.url}: ${error}`);
    });

  if (!response.headers[SERVER_HEADER] || response.data === '') {
    throw new AppError('no_connection', `${config.url}: response is not the server's JSON`);
  }
  if (response.status >= 400) throw createResponseError(response.status, response.data);
  return response.data;
}
