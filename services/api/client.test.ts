import { createErrorResponse, StubResponse } from '@/dev/testing/adapters/stubServer';
import { createTestPhone, type TestPhone } from '@/dev/testing/phone';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Signs in, then makes `GET /resource` accept only the token that the next refresh returns. */
async function createPhoneWithExpiredToken(): Promise<TestPhone> {
  const phone = createTestPhone();
  await phone.signIn();
  phone.server.on('POST /auth/refresh', () => NEW_TOKENS);
  phone.server.on('GET /resource', ({ authorization }) =>
    authorization === 'Bearer new-access' ? ['record'] : createErrorResponse(401, 'unauthorized'),
  );
  return phone;
}

test('a 401 is repeated with a refreshed token', async () => {
  const phone = await createPhoneWithExpiredToken();

  await expect(phone.getUser().api.get('/resource')).resolves.toEqual(['record']);
});

test('concurrent 401s share one refresh', async () => {
  const phone = await createPhoneWithExpiredToken();
  const { api } = phone.getUser();

  await Promise.all([api.get('/resource'), api.get('/resource'), api.get('/resource')]);

  expect(phone.server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens survive a restart', async () => {
  const phone = await createPhoneWithExpiredToken();
  await phone.getUser().api.get('/resource');

  await phone.restart();

  expect(phone.getUser().api.getAccessToken()).toBe('new-access');
});

test('after a lost refresh response the next request refreshes again', async () => {
  const phone = await createPhoneWithExpiredToken();
  const { api } = phone.getUser();
  phone.server.on('POST /auth/refresh', () => Promise.reject(new Error('connection reset')));
  await expect(api.get('/resource')).rejects.toMatchObject({ code: 'no_connection' });

  phone.server.on('POST /auth/refresh', () => NEW_TOKENS);

  await expect(api.get('/resource')).resolves.toEqual(['record']);
});

test.each([200, 401, 403])("a captive portal's %i is no connection", async (status) => {
  const phone = createTestPhone();
  const { api } = await phone.signIn();
  const portalHeaders = { 'content-type': 'application/json' };
  phone.server.on(
    'GET /resource',
    () => new StubResponse(status, { code: 'inactive' }, portalHeaders),
  );

  await expect(api.get('/resource')).rejects.toMatchObject({
    code: 'no_connection',
    isRefusal: false,
  });
});

test('a download never leaves the server, whatever URL a record holds', async () => {
  const phone = createTestPhone();
  const { api, files } = await phone.signIn();

  await api.download('https://other.example.org/photo', 'photo.jpg');

  const requestedUrl = await files.readText('photo.jpg');
  expect(new URL(requestedUrl).host).toBe('server.example.org');
});

test('a download that fails on an expired token is repeated with a new one', async () => {
  const phone = await createPhoneWithExpiredToken();
  phone.server.on('GET /me', ({ authorization }) =>
    authorization === 'Bearer new-access' ? {} : createErrorResponse(401, 'unauthorized'),
  );
  const download = jest.spyOn(phone.adapters.files, 'download');
  download.mockRejectedValueOnce(new Error('status 401'));

  await phone.getUser().api.download('/media/1', 'photo.jpg');

  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer new-access' });
});
