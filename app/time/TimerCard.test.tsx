import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';

import { TAP_COOLDOWN_MS } from '@/constants/time';
import { buildOrder } from '@/dev/testing/factories/orders';
import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { createTimePhone, getQueuedPayloads, pickValue } from '@/dev/testing/timePhone';

import * as RunningTimerModule from './timer/RunningTimer';

const fridayEntry = buildTimeEntry(buildInterval('07:00', '12:00', '2027-01-08'));

beforeEach(() =>
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:20+01:00'), advanceTimers: true }),
);
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function renderOffline(options) {
  const phone = await createTimePhone(options);
  phone.goOffline();
  await renderApp(phone);
  return phone;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('after 72 h offline the last order is offered and its timer starts', async () => {
  const phone = await createTimePhone({ entries: [fridayEntry] });
  phone.goOffline();
  jest.setSystemTime(new Date(buildInstant('12:00', '2027-01-14')));
  await phone.restart();
  await renderApp(phone);

  await pressButton('Start timer: Work');

  expect(await screen.findByText('since 12:00')).toBeOnTheScreen();
});

test('a done order is not offered', async () => {
  await renderOffline({ entries: [fridayEntry], orders: [buildOrder({ status: 'done' })] });

  expect(screen.queryByRole('button', { name: /^Start timer/ })).toBeNull();
});

test('two taps in one frame start one timer', async () => {
  const phone = await renderOffline({ entries: [fridayEntry] });
  const button = screen.getByRole('button', { name: 'Start timer: Work' });

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  expect(getQueuedPayloads(phone)).toHaveLength(1);
});

test('the second tap of a double tap on Stop starts no new timer', async () => {
  const phone = await renderOffline({ entries: [buildTimer()] });
  jest.useFakeTimers({ now: Date.now(), advanceTimers: false });

  await pressButton('Stop');
  await pressButton('Start timer: Work');

  expect(getQueuedPayloads(phone)).toMatchObject([{ action: 'stop' }]);
});

test('Stop within the start minute says that nothing was booked', async () => {
  await renderOffline({ entries: [buildTimer({ start: buildInstant('12:00') })] });

  await pressButton('Stop');

  expect(await screen.findByText(/Nothing was booked/)).toBeOnTheScreen();
});

test('Stop during a break names the deducted minutes', async () => {
  await renderOffline({ entries: [buildTimer({ breakStartedAt: buildInstant('09:30') })] });

  await pressButton('Stop');

  expect(await screen.findByText('1:30 h booked · 150 min break')).toBeOnTheScreen();
});

test('Resume adds the minutes of the break', async () => {
  const timer = buildTimer({ breakMin: 10, breakStartedAt: buildInstant('11:40') });
  const phone = await renderOffline({ entries: [timer] });

  await pressButton('Resume');

  expect(getQueuedPayloads(phone)).toMatchObject([
    { changes: { breakMin: 30, breakStartedAt: null } },
  ]);
});

test('changing to a machine stops the timer and starts one in the same minute', async () => {
  const phone = await renderOffline({ entries: [buildTimer({ type: 'work' })] });
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, pick) => pick(options.indexOf('Harvester 1')));

  await pressButton('Work, change');

  expect(getQueuedPayloads(phone)).toMatchObject([
    { action: 'stop', changes: { end: buildInstant('12:00') } },
    {
      action: 'create',
      entry: { start: buildInstant('12:00'), type: 'machine', machineId: 'machine-1' },
    },
  ]);
});

test('a timer on a paused order offers to resume the order', async () => {
  const phone = await renderOffline({
    entries: [fridayEntry],
    orders: [buildOrder({ status: 'paused' })],
  });

  await pressButton('Start timer: Work');
  await pressButton('Resume order');

  expect(getQueuedPayloads(phone)).toMatchObject([
    { action: 'create' },
    { changes: { status: 'in_progress' } },
  ]);
});

test('a stop that cannot be stored is reported, and the timer runs on', async () => {
  const phone = await renderOffline({ entries: [buildTimer()] });
  jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressButton('Stop');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  expect(screen.getByText('since 08:00')).toBeOnTheScreen();
});

test('booked today adds the running timer to the finished entries', async () => {
  await renderOffline({ entries: [buildTimeEntry(buildInterval('06:00', '07:30')), buildTimer()] });

  expect(screen.getByRole('button', { name: 'Booked today: 5:30 of 8:00 h' })).toBeOnTheScreen();
});

test('a tick renders the clock and not the card around it', async () => {
  const renderSpy = jest.spyOn(RunningTimerModule, 'default');
  await renderOffline({ entries: [buildTimer()] });
  await advanceTime(TAP_COOLDOWN_MS);
  const renderCount = renderSpy.mock.calls.length;

  await advanceTime(40_000);

  expect(screen.getByText(/^4:01:\d\d$/)).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

describe('a stop that overlaps an entry', () => {
  const entries = [buildTimer(), buildTimeEntry(buildInterval('11:00', '13:00'))];

  test('opens the correction sheet with the cause and stores nothing', async () => {
    const phone = await renderOffline({ entries });

    await pressButton('Stop');

    expect(await screen.findByText('Overlaps an existing entry')).toBeOnTheScreen();
    expect(getQueuedPayloads(phone)).toEqual([]);
  });

  test('is stored with the corrected end', async () => {
    const phone = await renderOffline({ entries });
    await pressButton('Stop');

    await pickValue('End', '11:00');
    await pressButton('Stop and save');

    expect(getQueuedPayloads(phone)).toMatchObject([
      { action: 'stop', changes: buildInterval('08:00', '11:00') },
    ]);
  });

  test('can be discarded, which leaves no entry', async () => {
    const phone = await renderOffline({ entries });
    await pressButton('Stop');

    await pressButton('Discard timer');
    await pressButton('Discard');

    expect(getQueuedPayloads(phone)).toMatchObject([
      { action: 'stop', changes: buildInterval('08:00', '08:00') },
    ]);
  });
});
