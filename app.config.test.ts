import createConfig from './app.config';

const originalEnvironment = { ...process.env };

// Expo's Babel preset keeps a reference to process.env, so the object is changed in place.
function createConfigWith(variables) {
  const defaults = { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: '' };
  Object.assign(process.env, originalEnvironment, defaults, variables);
  return createConfig();
}

it.each([{ APP_VARIANT: 'production' }, { APP_VARIANT: 'preview' }, { NODE_ENV: 'production' }])(
  'refuses a cleartext server address with %j',
  (variables) => {
    expect(() =>
      createConfigWith({ ...variables, EXPO_PUBLIC_API_URL: 'http://api.example.org' }),
    ).toThrow(/must start with https:.*"http:\/\/api.example.org"/);
  },
);

it('refuses a release without a server address', () => {
  expect(() => createConfigWith({ APP_VARIANT: 'production' })).toThrow('EXPO_PUBLIC_API_URL');
});

it('refuses an unknown variant', () => {
  expect(() => createConfigWith({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT must be one of');
});

it('builds the development variant without a server address', () => {
  expect(createConfigWith({}).android.package).toBe('de.waldtakt.app.dev');
});

it('allows no cleartext traffic on iOS in production', () => {
  const config = createConfigWith({
    APP_VARIANT: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example.org',
  });

  expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});
