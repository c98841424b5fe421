import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("NetInfo's reachability check calls no third party", () => {
  createNetwork('https://server.example.org');

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityUrl).toBe('https://server.example.org/health');
});

test.each([
  ['Wi-Fi', { isConnected: true, details: { isConnectionExpensive: false } }, true, true],
  ['mobile data', { isConnected: true, details: { isConnectionExpensive: true } }, true, false],
  ['no signal', { isConnected: false, details: null }, false, false],
  ['an unknown state', { isConnected: null, details: null }, true, false],
])('%s is reported', (_name, state, hasNetwork, isUnmetered) => {
  const listener = jest.fn();
  createNetwork('https://server.example.org').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state as never);

  expect(listener).toHaveBeenCalledWith({ hasNetwork, isUnmetered });
});
