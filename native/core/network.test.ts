import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const NO_SIGNAL = { isConnected: false, details: null };

function subscribeToNetwork() {
  const listener = jest.fn();
  createNetwork('https://server.example.org').subscribe(listener);
  const [emitNetInfoState] = NetInfo.addEventListener.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return { listener, emitNetInfoState, emitAppState };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test("NetInfo's reachability check calls no third party", () => {
  createNetwork('https://server.example.org');

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityUrl).toBe('https://server.example.org/health');
});

test.each([
  ['Wi-Fi', { isConnected: true, details: { isConnectionExpensive: false } }, true, true],
  ['mobile data', { isConnected: true, details: { isConnectionExpensive: true } }, true, false],
  ['no signal', NO_SIGNAL, false, false],
  ['an unknown state', { isConnected: null, details: null }, true, false],
])('%s is reported', (_name, state, hasNetwork, isUnmetered) => {
  const { listener, emitNetInfoState } = subscribeToNetwork();

  emitNetInfoState(state);

  expect(listener).toHaveBeenCalledWith({ hasNetwork, isUnmetered });
});

test('no signal stops being reported when the app leaves the foreground', () => {
  const { listener, emitNetInfoState, emitAppState } = subscribeToNetwork();
  emitNetInfoState(NO_SIGNAL);

  emitAppState('background');

  expect(listener).toHaveBeenLastCalledWith({ hasNetwork: true, isUnmetered: false });
});

test('signal that is lost in the background is not reported', () => {
  const { listener, emitNetInfoState } = subscribeToNetwork();
  AppState.currentState = 'background';

  emitNetInfoState(NO_SIGNAL);

  expect(listener).toHaveBeenLastCalledWith({ hasNetwork: true, isUnmetered: false });
});
