import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { Connectivity } from '@/services/connectivity';
import { getErrorCode } from '@/services/errors';
import type { FileStore } from '@/types/adapters/core';
import type { Schemas } from '@/types/models';

import { sendRequest } from './request';

type TokenPair = Schemas['TokenPair'];

export type SessionEndReason = 'inactive' | 'expired';

/** The server's API under one user's session. */
export interface ApiClient {
  get<Result>(path: string, params?: object, config?: { timeout: number }): Promise<Result>;
  post<Result>(path: string, data: unknown, config?: { timeout: number }): Promise<Result>;
  patch<Result>(path: string, data: unknown): Promise<Result>;
  delete<Result>(path: string): Promise<Result>;
  /** Saves the server's `url` (a path such as `/media/…`) to `filePath` in the file store. */
  download(url: string, filePath: string, onProgress?: (bytes: number) => void): Promise<void>;
  getAccessToken(): string;
  refreshTokens(): Promise<void>;
}

interface Dependencies {
  http: AxiosInstance;
  files: FileStore;
  connectivity: Connectivity;
  initialTokens: TokenPair;
  /** Aborted at sign-out, so that nothing is sent under a session that has ended. */
  signal: AbortSignal;
  onTokensRefreshed(tokens: TokenPair): void;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createApiClient(dependencies: Dependencies): ApiClient {
  const { http, files, connectivity, signal, onTokensRefreshed, onSessionEnd } = dependencies;
  let tokens = dependencies.initialTokens;
  let runningRefresh: Promise<void> | null = null;

  const getHeaders = () => ({ Authorization: `Bearer ${tokens.accessToken}` });

  async function send<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      // Without allowAbsoluteUrls: false, a URL in a record could send the token to another host.
      const result = await sendRequest<Result>(http, {
        ...config,
        signal,
        allowAbsoluteUrls: false,
      });
      connectivity.setState({ isServerReachable: true });
      return result;
    } catch (error) {
      const code = getErrorCode(error);
      connectivity.setState({ isServerReachable: code !== 'no_connection' && code !== 'timeout' });
      if (code === 'inactive') onSessionEnd('inactive');
      throw error;
    }
  }

  async function requestNewTokens(): Promise<void> {
    const data = { refreshToken: tokens.refreshToken };
    try {
      tokens = await send<TokenPair>({ method: 'post', url: '/auth/refresh', data });
    } catch (error) {
      if (getErrorCode(error) === 'unauthorized') onSessionEnd('expired');
      throw error;
    }
    onTokensRefreshed(tokens);
  }

  function refreshTokens(): Promise<void> {
    runningRefresh ??= requestNewTokens().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  async function sendAuthorized<Result>(config: AxiosRequestConfig): Promise<Result> {
    const usedTokens = tokens;
    try {
      return await send({ ...config, headers: getHeaders() });
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') throw error;
      if (tokens === usedTokens) await refreshTokens();
      return send({ ...config, headers: getHeaders() });
    }
  }

  const download: ApiClient['download'] = async (url, filePath, onProgress) => {
    const absoluteUrl = http.getUri({ url, allowAbsoluteUrls: false });
    const saveFile = () =>
      files.download(absoluteUrl, filePath, { headers: getHeaders(), signal, onProgress });
    const usedTokens = tokens;
    try {
      await saveFile();
    } catch (error) {
      // A native download reports no status. A JSON request tells a lost connection from an
      // expired token, and refreshes the latter.
      await sendAuthorized({ url: '/me' });
      if (tokens === usedTokens) throw error;
      await saveFile();
    }
  };

  return {
    get: (url, params, config) => sendAuthorized({ url, params, ...config }),
    post: (url, data, config) => sendAuthorized({ method: 'post', url, data, ...config }),
    patch: (url, data) => sendAuthorized({ method: 'patch', url, data }),
    delete: (url) => sendAuthorized({ method: 'delete', url }),
    download,
    getAccessToken: () => tokens.accessToken,
    refreshTokens,
  };
}
