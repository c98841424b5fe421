import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildColleague } from '@/dev/testing/factories/accounts';
import { buildOrderMap } from '@/dev/testing/factories/maps';
import { buildOrder } from '@/dev/testing/factories/orders';
import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';

const ORDER = buildOrder({
  status: 'in_progress',
  meetingPoint: { lat: 51, lng: 9 },
  assigneeIds: ['user-jonas', 'user-anna', 'user-paul'],
});
const RESCUE_POINTS = [
  { number: 'MR-1', description: 'Car park', lat: 51.005, lng: 9 },
  { number: 'MR-2', description: 'Barrier', lat: 50.99, lng: 9 },
];

function createPhone({ order = ORDER, map = buildOrderMap() } = {}) {
  const phone = createTestPhone({ orders: [order] });
  phone.server.on('GET /orders/*/map', () => map);
  return phone;
}

async function openOrder(phone) {
  await (await phone.signIn()).offlineFiles.prefetch();
  await renderApp(phone);
  await userEvent.press(await screen.findByText(ORDER.title));
}

async function openMapTab(phone) {
  await openOrder(phone);
  await userEvent.press(screen.getByRole('tab', { name: 'Map' }));
  const layout = { width: 390, height: 600 };
  await act(async () =>
    fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } }),
  );
}

async function openEmergencySheet(phone) {
  await openMapTab(phone);
  await pressButton('Emergency');
  await screen.findByText('Call 112');
}

describe('map', () => {
  test('opening an order does not ask for the location', async () => {
    const phone = createPhone();

    await openOrder(phone);

    expect(phone.adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  test('a position at the meeting point gets no direction', async () => {
    const phone = createPhone();
    phone.adapters.location.emitFix({ lat: 51.00005, lng: 9 });

    await openMapTab(phone);

    expect(screen.getByText(/You are here/)).toBeOnTheScreen();
  });

  test('Navigate hands the meeting point to the maps app', async () => {
    const phone = createPhone();
    await openMapTab(phone);

    await pressButton('Navigate to meeting point');

    expect(phone.adapters.linking.openUrl).toHaveBeenCalledWith('maps://?daddr=51.000000,9.000000');
  });

  test('Navigate on a phone without a maps app says so', async () => {
    const phone = createPhone();
    phone.adapters.linking.openUrl.mockRejectedValue(new Error('No activity found'));
    await openMapTab(phone);

    await pressButton('Navigate to meeting point');

    expect(await screen.findByText('No maps app found on this phone')).toBeOnTheScreen();
  });

  test('with location denied, the position button leads to the settings', async () => {
    const phone = createPhone();
    phone.adapters.location.getAccess.mockResolvedValue('denied');
    await openMapTab(phone);

    await pressButton('Show my position');
    await pressButton('Open settings');

    expect(phone.adapters.linking.openSettings).toHaveBeenCalled();
  });

  test('tiles that failed to download are not called saved', async () => {
    const phone = createPhone();
    jest.spyOn(phone.adapters.files, 'download').mockRejectedValue(new Error('Connection reset'));

    await openMapTab(phone);

    expect(screen.getByText('Map not saved')).toBeOnTheScreen();
  });

  test('an order without a meeting point offers Emergency and no navigation', async () => {
    await openMapTab(createPhone({ order: { ...ORDER, meetingPoint: null } }));

    expect(screen.getByRole('button', { name: 'Emergency' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Navigate to meeting point' })).toBeNull();
  });
});

describe('emergency sheet', () => {
  test('the call button dials 112', async () => {
    const phone = createPhone();
    await openEmergencySheet(phone);

    await pressButton('Call 112');

    expect(phone.adapters.linking.openUrl).toHaveBeenCalledWith('tel:112');
  });

  test('rescue points are ordered by their distance from the user', async () => {
    const phone = createPhone({ map: buildOrderMap({ rescuePoints: RESCUE_POINTS }) });
    phone.adapters.location.emitFix({ lat: 50.992, lng: 9 });

    await openEmergencySheet(phone);

    const numbers = screen.getAllByText(/^MR-\d$/).map((text) => text.props.children);
    expect(numbers).toEqual(['MR-2', 'MR-1']);
  });

  test('without a fix, the coordinates are labelled as the meeting point', async () => {
    await openEmergencySheet(createPhone());

    expect(screen.getByText('Meeting point, not your position')).toBeOnTheScreen();
  });

  test('only active members of the crew can be called', async () => {
    const phone = createPhone();
    phone.server.on('GET /colleagues', () => [
      buildColleague(),
      buildColleague({ id: 'user-paul', displayName: 'Paul Roth', active: false }),
      buildColleague({ id: 'user-lena', displayName: 'Lena Hahn' }),
    ]);

    await openEmergencySheet(phone);

    expect(screen.getByRole('button', { name: 'Call Anna Keller' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Call (Paul|Lena)/ })).toBeNull();
  });
});
