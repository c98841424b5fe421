import { buildUser } from '@/dev/testing/factories/accounts';
import { buildConversation, buildMessage, buildMessages } from '@/dev/testing/factories/chat';

import { buildMessageRows } from './messageRows';
import { getLocalMessages } from './messages';

function buildRows(messages, readSequenceNumber = null) {
  const localMessages = getLocalMessages(buildConversation(), messages, [], buildUser());
  return buildMessageRows(localMessages, readSequenceNumber, 'Europe/Berlin');
}

it("starts a day at midnight in the company's time zone", () => {
  const rows = buildRows([
    buildMessage(1, { sentAt: '2027-01-10T22:59:00Z' }),
    buildMessage(2, { sentAt: '2027-01-10T23:00:00Z' }),
    buildMessage(3, { sentAt: '2027-01-11T09:00:00Z' }),
  ]);

  expect(rows.map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-11', null]);
});

it("keeps a delayed message in the server's order, under the day on which it was written", () => {
  const rows = buildRows([buildMessage(1), buildMessage(2, { sentAt: '2027-01-08T09:00:00Z' })]);

  expect(rows.map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-08']);
});

it('names a sender once for consecutive messages', () => {
  const rows = buildRows([...buildMessages(1, 2), buildMessage(3, { senderId: 'user-marek' })]);

  expect(rows.map(({ isFirstOfSender }) => isFirstOfSender)).toEqual([true, false, true]);
});

it("marks the first message after the cursor that is not the user's own", () => {
  const messages = [buildMessage(1), buildMessage(2, { senderId: 'user-jonas' }), buildMessage(3)];

  const rows = buildRows(messages, 1);

  expect(rows.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false, true]);
});

it('marks no message while the first unread one is not loaded', () => {
  const rows = buildRows(buildMessages(51, 52), 0);

  expect(rows.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false]);
});
