import { buildUser } from '@/dev/testing/factories/accounts';
import {
  buildConversation,
  buildMember,
  buildMessage,
  buildMessages,
  buildSendPayload,
} from '@/dev/testing/factories/chat';
import { buildOutboxItem } from '@/dev/testing/factories/orders';

import { appendMessage, getLocalMessages, joinMessages } from './messages';

const user = buildUser();
const ownMessage = buildMessage(1, { senderId: user.id });

function getOwnMessage(members) {
  return getLocalMessages(buildConversation({ members }), [ownMessage], [], user)[0];
}

describe('joinMessages', () => {
  it('keeps each message of overlapping runs once', () => {
    expect(joinMessages(buildMessages(1, 3), buildMessages(2, 4))).toEqual(buildMessages(1, 4));
  });

  it('drops the older run if messages are missing in between', () => {
    expect(joinMessages(buildMessages(1, 2), buildMessages(4, 5))).toEqual(buildMessages(4, 5));
  });
});

describe('appendMessage', () => {
  it('keeps the newest 200', () => {
    expect(appendMessage(buildMessages(1, 200), buildMessage(201))).toEqual(buildMessages(2, 201));
  });

  it('does not append after a gap', () => {
    expect(appendMessage(buildMessages(1, 2), buildMessage(4))).toEqual(buildMessages(1, 2));
  });
});

describe('getLocalMessages', () => {
  const reader = buildMember('Anna', { readSequenceNumber: 1 });

  it('is sent while a member has not read it, and names the readers', () => {
    const message = getOwnMessage([reader, buildMember('Marek'), buildMember('Jonas')]);

    expect(message).toMatchObject({ status: 'sent', readerNames: ['Anna'] });
  });

  it('is read when all other members have read it', () => {
    expect(getOwnMessage([reader, buildMember('Jonas')]).status).toBe('read');
  });

  it('does not wait for a deactivated member', () => {
    expect(getOwnMessage([reader, buildMember('Paul', { active: false })]).status).toBe('read');
  });

  it('is not read when there is no other member', () => {
    expect(getOwnMessage([buildMember('Jonas')]).status).toBe('sent');
  });

  it.each([
    ['waiting', 'sending'],
    ['unconfirmed', 'failed'],
    ['refused', 'failed'],
  ])('shows a %s item as %s', (state, status) => {
    const item = buildOutboxItem('chat.send', buildSendPayload(), state);

    expect(getLocalMessages(buildConversation(), [], [item], user)).toMatchObject([{ status }]);
  });

  it('shows a message once that is both stored and still queued', () => {
    const item = buildOutboxItem('chat.send', buildSendPayload(), 'unconfirmed');
    const messages = [{ ...ownMessage, id: item.id }];

    const result = getLocalMessages(buildConversation(), messages, [item], user);

    expect(result).toMatchObject([{ status: 'sent' }]);
  });

  it("omits another conversation's items", () => {
    const item = buildOutboxItem('chat.send', buildSendPayload({ conversationId: 'order-1' }));

    expect(getLocalMessages(buildConversation(), [], [item], user)).toEqual([]);
  });
});
