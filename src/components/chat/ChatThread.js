import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMarkRead, useMessages } from '../../hooks/chat/useMessages';
import { formatMessageDay } from '../../utils/chatText';
import { getTurkeyDate } from '../../utils/dates';
import { Button, Column, EmptyState, QueryView, ScrollContent, Spinner, Text } from '../ui';
import { ChatComposer } from './ChatComposer';
import { EnquirySubject } from './EnquirySubject';
import { MessageRow } from './MessageRow';
import { ThreadSkeleton } from './ThreadSkeleton';

function HistoryStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Spinner />;
  }
  return (
    query.hasNextPage && (
      <Button variant="link" label={t('chat:loadEarlier')} onPress={query.fetchNextPage} />
    )
  );
}

function MessageList({ ref, conversation, query, messages }) {
  const { t } = useTranslation('chat');

  function loadEarlierMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderMessage({ item: message, index }) {
    const earlierMessage = messages[index + 1];
    const startsDay =
      !earlierMessage ||
      getTurkeyDate(earlierMessage.createdAt) !== getTurkeyDate(message.createdAt);
    return (
      <View>
        {startsDay && (
          <Text variant="caption" color="textMuted" align="center" style={styles.day}>
            {formatMessageDay(message.createdAt)}
          </Text>
        )}
        <MessageRow message={message} peerReadMessageId={conversation.peerReadMessageId} />
      </View>
    );
  }

  if (messages.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          artwork="messages"
          title={t('emptyThread.title')}
          message={t(`emptyThread.${conversation.kind}`)}
        />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={(message) => message.clientKey ?? message.id}
      renderItem={renderMessage}
      initialNumToRender={20}
      ListFooterComponent={<HistoryStatus query={query} />}
      onEndReached={loadEarlierMessages}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.messages}
    />
  );
}

export function ChatThread({ conversation }) {
  const listRef = useRef(null);
  const { query, messages } = useMessages(conversation.id);
  useMarkRead(conversation.id, messages);

  return (
    <>
      {conversation.subject && <EnquirySubject conversation={conversation} />}
      <Column fill>
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {() => (
            <MessageList
              ref={listRef}
              conversation={conversation}
              query={query}
              messages={messages}
            />
          )}
        </QueryView>
      </Column>
      <ChatComposer
        conversation={conversation}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: 16, paddingVertical: 12 },
  day: { paddingTop: 12, paddingBottom: 4 },
});
