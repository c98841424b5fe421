import axios, { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { SERVER_HEADER } from '@/services/api/request';
import type { Schemas } from '@/types/models';

import type { TestNetwork } from './network';

export interface StubRequest {
  /** Method and path without the query, for example `GET /orders`. */
  route: string;
  params: Record<string, unknown>;
  /** The parsed JSON, or the FormData. */
  body: Record<string, unknown> & FormData;
  authorization: unknown;
}

/** A response other than a 200 of our server. */
export class StubResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly headers: Record<string, string> = { [SERVER_HEADER]: '1' },
  ) {}
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode'], extra = {}) {
  return new StubResponse(status, { code, detail: code, ...extra });
}

/** Returns the JSON of a 200, or a StubResponse. Throwing means that the connection failed. */
type Responder = (request: StubRequest) => unknown;

/** Canned responses by route. It holds no rules: those are tested against the real server. */
export interface StubServer {
  http: AxiosInstance;
  requests: StubRequest[];
  /** `route` may contain `*` for one path segment. The latest matching call wins. */
  on(route: string, responder: Responder): void;
  getRequests(route: string): StubRequest[];
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

export function createStubServer(network: TestNetwork): StubServer {
  const responders: { route: string; responder: Responder }[] = [];
  const requests: StubRequest[] = [];

  async function respond(config: InternalAxiosRequestConfig) {
    if (!network.getState().hasNetwork) throw new AxiosError('Network Error');
    const request: StubRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const match = responders.findLast(({ route }) => matchesRoute(route, request.route));
    const result = match ? await match.responder(request) : createErrorResponse(404, 'not_found');
    const { status, body, headers } =
      result instanceof StubResponse ? result : new StubResponse(200, result);
    return { status, statusText: '', headers, data: JSON.stringify(body), config };
  }

  return {
    http: axios.create({ baseURL: 'https://server.example.org', adapter: respond }),
    requests,
    on: (route, responder) => void responders.push({ route, responder }),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request.route)),
  };
}
