import { setTimeout as sleep } from 'node:timers/promises';

import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';

import { SERVER_HEADER } from '@/services/api/request';

import type { AppProcess } from './appProcess';
import type { Link } from './link';

type CannedResponse = Pick<AxiosResponse<string>, 'status' | 'data' | 'headers'>;

const PORTAL_RESPONSES: CannedResponse[] = [
  { status: 200, data: '<html>Accept the terms of use</html>', headers: {} },
  { status: 200, data: '{"captive":true}', headers: {} },
  { status: 401, data: '{"code":"unauthorized"}', headers: {} },
  { status: 403, data: '{"code":"forbidden"}', headers: {} },
];

const ERROR_RESPONSES: CannedResponse[] = [
  { status: 500, data: '{"code":"internal_error"}', headers: { [SERVER_HEADER]: '1' } },
  { status: 503, data: '{"code":"service_unavailable"}', headers: { [SERVER_HEADER]: '1' } },
  { status: 502, data: '<html>Bad Gateway</html>', headers: {} },
];

const sendWithNode = axios.getAdapter('http');

function pickResponse(link: Link, config: RequestConfig, responses: CannedResponse[]) {
  return { ...link.random.pickItem(responses)!, statusText: '', config };
}

function createTransportError(link: Link): AxiosError {
  const code = link.random.pickItem([AxiosError.ERR_NETWORK, AxiosError.ETIMEDOUT]);
  return new AxiosError('Injected transport error', code);
}

async function sendToServer(link: Link, config: RequestConfig): Promise<AxiosResponse> {
  const token = config.headers.Authorization?.toString().replace('Bearer ', '');
  if (token) config.headers.Authorization = `Bearer ${link.applyTokenExpiry(token)}`;
  const response = await sendWithNode(config);

  const isRefresh = config.url === '/auth/refresh';
  if (isRefresh || config.url === '/auth/login') link.isAccessTokenExpired = false;
  const isInactive = response.status === 403 && JSON.parse(response.data).code === 'inactive';
  if (isInactive || (isRefresh && response.status === 401)) link.hasServerEndedSession = true;
  return response;
}

async function sendWithFaults(link: Link, config: RequestConfig): Promise<AxiosResponse> {
  if (!link.network.getState().hasNetwork) throw createTransportError(link);
  if (link.isBehindCaptivePortal) {
    link.counters.increment('fault http captivePortal');
    return pickResponse(link, config, PORTAL_RESPONSES);
  }

  const fault = link.drawFault('http');
  if (fault === 'droppedRequest') throw createTransportError(link);
  if (fault === 'errorBeforeCommit') return pickResponse(link, config, ERROR_RESPONSES);
  const response = await sendToServer(link, config);
  if (fault === 'droppedResponse') throw createTransportError(link);
  if (fault === 'errorAfterCommit') return pickResponse(link, config, ERROR_RESPONSES);
  if (fault === 'delayedResponse') await sleep(link.drawDelayMs());
  return response;
}

/** The app's HTTP client, with the faults of `link` between axios and the real server. */
export function createFaultyHttp(link: Link, appProcess: AppProcess): AxiosInstance {
  return axios.create({
    baseURL: link.apiUrl,
    proxy: false,
    adapter: (config) => appProcess.runStep(() => link.trackRequest(sendWithFaults(link, config))),
  });
}
