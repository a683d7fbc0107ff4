import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../utils/theme';
import { AssistantMessage, UserMessage } from './MessageBubble';

/** `messages` are newest first. An inverted list opens at the newest without measuring the rest. */
export function MessageList({ messages, canRetry, onRetry, onLoadEarlier }) {
  const listRef = useRef(null);
  const [newest] = messages;
  const [initialNewestId] = useState(newest.id);
  useAnnouncement(newest.role === 'assistant' && newest.id !== initialNewestId && newest.text);

  useEffect(() => {
    if (newest.status === 'sending') listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newest.status]);

  const renderMessage = ({ item: message }) => (
    <View style={styles.message} testID="chat-message">
      {message.role === 'user' ? (
        <UserMessage message={message} canRetry={canRetry} onRetry={() => onRetry(message)} />
      ) : (
        <AssistantMessage message={message} />
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      onEndReached={onLoadEarlier}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android's clipping of offscreen rows breaks text selection.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end places a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  message: { paddingVertical: 6 },
});
