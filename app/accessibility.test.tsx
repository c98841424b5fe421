import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/adapters/stubServer';
import { stubChat } from '@/dev/testing/chat';
import { buildColleague, buildUser } from '@/dev/testing/factories/accounts';
import { buildMessage } from '@/dev/testing/factories/chat';
import { buildDocument, buildOrderMap } from '@/dev/testing/factories/maps';
import { buildOrder, buildProgressEntry } from '@/dev/testing/factories/orders';
import {
  buildInstant,
  buildInterval,
  buildTimeEntry,
  buildTimer,
} from '@/dev/testing/factories/time';
import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { renderApp } from '@/dev/testing/renderApp';
import { createTimePhone } from '@/dev/testing/timePhone';
import { createUploadedPhoto } from '@/domain/photos';

import { authScreens } from './auth/screens';
import DashboardScreen from './dashboard/DashboardScreen';
import { signedInScreens } from './navigation/screens';

const week = '2027-W02';
const order = buildOrder({
  status: 'in_progress',
  assigneeIds: ['user-jonas', 'user-anna'],
  meetingPoint: { lat: 51, lng: 9 },
});
const orderId = order.id;
const entry = buildTimeEntry(buildInterval('01:00', '02:00'));
const photoUrls = ['/media/photo-1', '/media/photo-2'];

/** `buttons` are pressed on the screen, to open its sheets and dialogs. */
const SIGNED_IN_CASES = [
  ...['Dashboard', 'Orders', 'Time', 'Chats', 'Profile'].map((tab) => ({
    route: 'Tabs',
    params: { screen: tab },
  })),
  { route: 'Tabs', params: { screen: 'Dashboard' }, buttons: ['Stop'], opensSheet: true },
  { route: 'Tabs', params: { screen: 'Time' }, buttons: ['Submit week'] },
  ...['overview', 'documents', 'map', 'progress'].map((tab) => ({
    route: 'OrderDetail',
    params: { orderId, tab },
  })),
  {
    route: 'OrderDetail',
    params: { orderId, tab: 'map' },
    buttons: ['Emergency'],
    opensSheet: true,
  },
  { route: 'NewOrder' },
  { route: 'NewOrder', buttons: ['Pick on map'] },
  { route: 'EditOrder', params: { orderId } },
  { route: 'AddProgress', params: { orderId, orderTitle: order.title }, buttons: ['Library'] },
  { route: 'AddProgress', params: { orderId, orderTitle: order.title }, buttons: ['Camera'] },
  {
    route: 'PhotoViewer',
    params: { orderId, photos: photoUrls.map(createUploadedPhoto), initialIndex: 0 },
  },
  { route: 'Document', params: { document: buildDocument() } },
  { route: 'NewTimeEntry', params: { week }, buttons: ['Enter a duration instead'] },
  { route: 'NewTimeEntry', params: { week }, buttons: [/^Order: /], opensSheet: true },
  { route: 'TimeEntry', params: { week, entryId: entry.id } },
  { route: 'TimeEntryRepair', openWith: ['Pending 1', 'Edit'] },
  { route: 'TeamTime', params: { week }, buttons: [/^Anna Keller/] },
  { route: 'TeamTime', params: { week }, buttons: ['Return: Anna Keller'], opensSheet: true },
  { route: 'Conversation', params: { conversationId: 'team-north' } },
  { route: 'NewChat' },
  { route: 'EmergencyContact' },
  { route: 'ChangePassword' },
  { route: 'Diagnostics' },
  { route: 'Sync' },
];

const SIGNED_OUT_CASES = [
  { route: 'SignIn', buttons: [] },
  { route: 'ForgotPassword', buttons: ['Forgot password'] },
];

/** An icon is a character of the private use area, and so no part of a name. */
const WORD_PATTERN = /[\p{L}\p{N}]/u;

beforeEach(() => jest.useFakeTimers({ now: new Date(buildInstant('16:00')), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

/** A lead with content on every screen, a 13 h timer and a refused entry. */
async function createLeadPhone() {
  const phone = await createTimePhone({
    user: buildUser({ role: 'lead' }),
    orders: [order],
    entries: [entry, buildTimer({ start: buildInstant('03:00') })],
  });
  const { server } = phone;
  const { outbox, sync } = phone.getUser();
  const submittedEntries = [buildTimeEntry({ status: 'submitted' })];
  stubChat(phone, [buildMessage(1), buildMessage(2, { photoUrl: photoUrls[0] })]);
  server.on('GET /colleagues', () => [buildColleague()]);
  server.on('GET /orders/*/progress', () => [buildProgressEntry({ photoUrls })]);
  server.on('GET /orders/*/documents', () => [buildDocument()]);
  server.on('GET /orders/*/map', () => buildOrderMap());
  server.on('GET /team/time', () => [
    {
      user: buildColleague(),
      entries: submittedEntries,
      lastSyncedAt: null,
      previousWorkEnd: null,
    },
  ]);
  server.on('POST /time-entries', () => createErrorResponse(409, 'time_entry_overlap'));
  await outbox.enqueue('time.change', { action: 'create', entry: buildTimeEntry() });
  await sync.refresh();
  return phone;
}

function navigateTo(route, params) {
  const { navigation } = screen.UNSAFE_getByType(DashboardScreen).props;
  return act(async () => navigation.navigate(route, params));
}

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

/** A sheet's backdrop is hidden from screen readers, which use the sheet's Close button. */
function isControl({ type, props }) {
  if (typeof type !== 'string' || props.accessible === false) return false;
  return type === 'TextInput' || Boolean(props.onClick ?? props.onPress ?? props.onValueChange);
}

function expectAccessibleControls() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  expect(controls).not.toHaveLength(0);
  for (const control of controls) {
    const { role, accessibilityRole } = control.props;
    const hasRole = control.type === 'TextInput' || Boolean(role ?? accessibilityRole);
    if (!hasRole) expect(control).toHaveProp('role');
    expect(control).toHaveAccessibleName(WORD_PATTERN);
  }
}

test('every route has a case', () => {
  const routes = [...SIGNED_IN_CASES, ...SIGNED_OUT_CASES].map(({ route }) => route);

  expect(new Set(routes)).toEqual(new Set(Object.keys({ ...signedInScreens, ...authScreens })));
});

test.each(SIGNED_IN_CASES.map((testCase) => ({ params: {}, buttons: [], ...testCase })))(
  'each control has a role and a label: $route $params $buttons',
  async ({ route, params, openWith, buttons, opensSheet }) => {
    await renderApp(await createLeadPhone());

    await (openWith ? pressButtons(openWith) : navigateTo(route, params));
    await pressButtons(buttons);
    if (opensSheet) await screen.findByRole('button', { name: 'Close' });

    expect(screen.UNSAFE_queryByType(signedInScreens[route])).not.toBeNull();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expectAccessibleControls();
  },
);

test.each(SIGNED_OUT_CASES)(
  'each control has a role and a label: $route',
  async ({ route, buttons }) => {
    await renderApp(createTestPhone());

    await pressButtons(buttons);

    expect(screen.UNSAFE_queryByType(authScreens[route])).not.toBeNull();
    expectAccessibleControls();
  },
);
