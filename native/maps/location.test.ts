import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 51, longitude: 9, accuracy: 8 }, timestamp: 1000 };

test.each([
  [false, true, 'denied'],
  [true, false, 'unavailable'],
  [true, true, 'granted'],
])('permission %s and services %s give the access %s', async (granted, isEnabled, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await location.getAccess()).toBe(expected);
});

test.each([
  [true, 0],
  [false, 1],
])('with the permission granted: %s, it is requested %i times', async (granted, expectedCount) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockClear();

  await location.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('watching starts with the last known position and its original time', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  const listener = jest.fn();

  await location.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith({ lat: 51, lng: 9, accuracyM: 8, timestamp: 1000 });
});

test('the stop function removes the subscription', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatching = await location.watchPosition(jest.fn());

  stopWatching();

  expect(remove).toHaveBeenCalled();
});
