import { buildConversation, buildMember, buildMessage } from '@/dev/testing/factories/chat';

import { applyMessage, applyReadCursor, getReadSequenceNumber } from './conversations';

const USER_ID = 'user-jonas';
const conversation = buildConversation({ lastMessage: buildMessage(3), unreadCount: 3 });

function buildCursor(userId, sequenceNumber) {
  return { conversationId: conversation.id, userId, sequenceNumber };
}

describe('applyMessage', () => {
  it("counts another member's message as unread", () => {
    expect(applyMessage(conversation, buildMessage(4), USER_ID).unreadCount).toBe(4);
  });

  it("does not count the user's own message", () => {
    const message = buildMessage(4, { senderId: USER_ID });

    expect(applyMessage(conversation, message, USER_ID).unreadCount).toBe(3);
  });

  it('ignores a message that it has seen', () => {
    expect(applyMessage(conversation, buildMessage(3), USER_ID)).toBe(conversation);
  });
});

describe('applyReadCursor', () => {
  it("leaves the messages after the user's cursor unread", () => {
    expect(applyReadCursor(conversation, buildCursor(USER_ID, 2), USER_ID).unreadCount).toBe(1);
  });

  it("keeps the unread count for another member's cursor", () => {
    expect(applyReadCursor(conversation, buildCursor('user-anna', 3), USER_ID).unreadCount).toBe(3);
  });

  it('never moves a cursor back', () => {
    const members = [buildMember('Anna', { readSequenceNumber: 3 })];

    const result = applyReadCursor(
      { ...conversation, members },
      buildCursor('user-anna', 1),
      USER_ID,
    );

    expect(getReadSequenceNumber(result, 'user-anna')).toBe(3);
  });
});
