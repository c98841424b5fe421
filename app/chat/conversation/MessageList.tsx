import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type RefObject } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ListCell from '@/components/ListCell';
import { spacing } from '@/constants/theme';
import { getReadSequenceNumber } from '@/domain/conversations';
import { buildMessageRows, type MessageRow } from '@/domain/messageRows';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { MessageHistory } from '@/hooks/useMessages';
import { useReadCursor } from '@/hooks/useReadCursor';
import type { Conversation, LocalMessage } from '@/types/chat';

import HistoryStatus from './HistoryStatus';
import MessageBubble from './MessageBubble';
import { DaySeparator, UnreadDivider } from './Separators';
import ShowNewestButton from './ShowNewestButton';

type Props = {
  conversation: Conversation;
  messages: LocalMessage[];
  history: MessageHistory;
  listRef: RefObject<FlashListRef<MessageRow> | null>;
};

/** Within this share of its height from the end, the list follows new messages and marks them read. */
const END_THRESHOLD = 0.3;

/** Lifts the messages by as much as the keyboard lifts the composer. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

const renderScrollView = (props: ScrollViewProps) => <ChatScrollView {...props} />;

export default function MessageList({ conversation, messages, history, listRef }: Props) {
  const { id: userId, timeZone } = useCurrentUser();
  // The divider keeps the position and count that it had when the conversation opened.
  const [{ unreadCount, readSequenceNumber }] = useState({
    unreadCount: conversation.unreadCount,
    readSequenceNumber: getReadSequenceNumber(conversation, userId),
  });
  const rows = useMemo(
    () => buildMessageRows(messages, unreadCount > 0 ? readSequenceNumber : null, timeZone),
    [messages, readSequenceNumber, timeZone, unreadCount],
  );
  const [firstUnreadIndex] = useState(rows.findIndex((row) => row.isFirstUnread));
  const [isEndVisible, setIsEndVisible] = useState(firstUnreadIndex === -1);
  useReadCursor(conversation, messages, isEndVisible);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsEndVisible(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
  }

  function renderRow({ item: row }: { item: MessageRow }) {
    return (
      <View style={styles.row}>
        {row.date && <DaySeparator date={row.date} />}
        {row.isFirstUnread && <UnreadDivider count={unreadCount} />}
        <MessageBubble
          message={row.message}
          conversation={conversation}
          isFirstOfSender={row.isFirstOfSender}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => (message.photo ? 'photo' : 'text')}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={history.hasOlder ? <HistoryStatus history={history} /> : null}
        initialScrollIndex={firstUnreadIndex === -1 ? undefined : firstUnreadIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: END_THRESHOLD,
        }}
        onStartReached={history.loadOlder}
        onStartReachedThreshold={1}
        // A list that fits on the screen sends no scroll event.
        onEndReached={() => setIsEndVisible(true)}
        onEndReachedThreshold={END_THRESHOLD}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
      />
      {!isEndVisible && (
        <ShowNewestButton
          unreadCount={conversation.unreadCount}
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
