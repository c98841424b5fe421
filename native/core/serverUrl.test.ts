import { getServerUrl } from './serverUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'metro.example.org:8081' } }));

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('the configured address is used without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://server.example.org/';

  expect(getServerUrl()).toBe('https://server.example.org');
});

test('a development build defaults to the machine that runs Metro', () => {
  expect(getServerUrl()).toBe('http://metro.example.org:8000');
});
