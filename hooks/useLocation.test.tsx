import { act, renderHook } from '@testing-library/react-native';

import { createTestPhone } from '@/dev/testing/phone';

import { useLocation } from './useLocation';
import { ServicesContext } from './useServices';

async function renderLocation(phone, options = {}) {
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>{children}</ServicesContext>
  );
  const hook = renderHook(() => useLocation(options), { wrapper });
  await act(async () => {});
  return hook;
}

function returnToForeground(phone) {
  const { calls } = phone.adapters.device.subscribeToForeground.mock;
  return act(async () => calls.forEach(([listener]) => listener()));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no permission is requested while disabled', async () => {
  const phone = createTestPhone();

  await renderLocation(phone, { enabled: false });

  expect(phone.adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('a denied permission gives the denied status', async () => {
  const phone = createTestPhone();
  phone.adapters.location.getAccess.mockResolvedValue('denied');

  const { result } = await renderLocation(phone);

  expect(result.current).toEqual({ status: 'denied', fix: null });
});

test.each([
  [120_000, 'found'],
  [120_001, 'searching'],
])('a last known fix of age %d ms gives the status %s', async (ageMs, expected) => {
  const phone = createTestPhone();
  phone.adapters.location.emitFix({ timestamp: Date.now() - ageMs });

  const { result } = await renderLocation(phone);

  expect(result.current.status).toBe(expected);
});

test('a fix is dropped after two minutes without a newer one', async () => {
  const phone = createTestPhone();
  phone.adapters.location.emitFix();
  const { result } = await renderLocation(phone);

  act(() => jest.advanceTimersByTime(120_001));

  expect(result.current).toEqual({ status: 'searching', fix: null });
});

test('a fix that aged while the phone slept is dropped on return', async () => {
  const phone = createTestPhone();
  phone.adapters.location.emitFix();
  const { result } = await renderLocation(phone);

  jest.setSystemTime(Date.now() + 600_000);
  await returnToForeground(phone);

  expect(result.current.fix).toBeNull();
});

test('a permission granted in the settings takes effect without a second prompt', async () => {
  const phone = createTestPhone();
  const { location } = phone.adapters;
  location.getAccess.mockResolvedValueOnce('denied');
  location.emitFix();
  const { result } = await renderLocation(phone);

  await returnToForeground(phone);

  expect(result.current.status).toBe('found');
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

test('a receiver that cannot start gives the unavailable status', async () => {
  const phone = createTestPhone();
  jest.spyOn(phone.adapters.location, 'watchPosition').mockRejectedValue(new Error('No provider'));

  const { result } = await renderLocation(phone);

  expect(result.current.status).toBe('unavailable');
});

test('the receiver stops on unmount', async () => {
  const phone = createTestPhone();
  const { unmount } = await renderLocation(phone);

  unmount();
  await act(async () => {});

  expect(phone.adapters.location.isWatched()).toBe(false);
});
