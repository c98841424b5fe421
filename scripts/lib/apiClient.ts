import { io } from 'socket.io-client';

import type { components } from '@/types/api';

export type Schemas = components['schemas'];
export type ApiClient = ReturnType<typeof createApiClient>;
export type UserClient = Awaited<ReturnType<typeof signIn>>;

/** A client of the public HTTP API. It returns the JSON body and throws on an error status. */
export function createApiClient(apiUrl: string, token?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? (undefined as Result) : response.json();
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result>(path: string, body?: object) => sendRequest<Result>('POST', path, body),
    put: <Result>(path: string, body: object) => sendRequest<Result>('PUT', path, body),
    patch: <Result>(path: string, body: object) => sendRequest<Result>('PATCH', path, body),
    delete: <Result>(path: string) => sendRequest<Result>('DELETE', path),
  };
}

export function createFileForm(fileName: string, content: Uint8Array | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}

/** Signs in to the app API, to act as that user without the app. */
export async function signIn(
  apiUrl: string,
  { email, password }: { email: string; password: string },
) {
  const { accessToken, user } = await createApiClient(apiUrl).post<Schemas['LoginResponse']>(
    '/auth/login',
    { email, password },
  );
  const client = createApiClient(apiUrl, accessToken);

  /** Returns the URL to put into a progress entry or a message. */
  async function uploadPhoto(jpeg: Uint8Array): Promise<string> {
    const form = createFileForm('photo.jpg', jpeg);
    form.append('id', crypto.randomUUID());
    return (await client.post<Schemas['MediaUpload']>('/media', form)).url;
  }

  /** Sends one socket event on a new connection and returns its acknowledgement. */
  async function emitEvent<Acknowledgement>(
    event: string,
    payload: object,
  ): Promise<Acknowledgement> {
    const socket = io(apiUrl, {
      transports: ['websocket'],
      auth: { token: accessToken },
      forceNew: true,
    });
    try {
      const acknowledgement = await socket.timeout(30_000).emitWithAck(event, payload);
      if (acknowledgement.error) {
        throw new Error(`${event} was refused: ${JSON.stringify(acknowledgement.error)}`);
      }
      return acknowledgement;
    } finally {
      socket.close();
    }
  }

  return { ...client, user, uploadPhoto, emitEvent };
}
