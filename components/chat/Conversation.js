import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useConversation } from '../../hooks/useConversation';
import { useScan } from '../../hooks/useScans';
import { useContentPadding, useScreenInsets } from '../../hooks/useScreenInsets';
import { translate } from '../../i18n';
import { SPACING } from '../../utils/theme';
import { IconButton } from '../common/Button';
import { Column } from '../common/Flex';
import { QueryFallback } from '../common/QueryFallback';
import { PageTitle } from '../common/Titles';
import { Screen } from '../layout/Screen';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { StarterQuestions } from './StarterQuestions';

export function Conversation() {
  const { chat } = useServices();
  const sheet = useSheet();
  const { tabBarTop } = useScreenInsets();
  const { paddingTop } = useContentPadding({ hasTabBar: true });
  const { query, isAwaitingReply, sendMessage, retryMessage } = useConversation();
  const { data: attachedScan } = useScan(useStore(chat.store, (state) => state.attachedScanId));
  const messages = query.data;

  const clearButton = messages?.length > 0 && (
    <IconButton
      label={translate('chat.clear')}
      icon="trash-outline"
      color="textMuted"
      onPress={() =>
        sheet.open(
          <ConfirmSheet catalogKey="chat.clearConfirmation" onConfirm={chat.clearConversation} />,
        )
      }
    />
  );

  function renderMessages() {
    if (!messages) {
      return (
        <View style={styles.inset}>
          <QueryFallback query={query} />
        </View>
      );
    }
    if (messages.length === 0)
      return <StarterQuestions hasAttachedScan={Boolean(attachedScan)} onSelect={sendMessage} />;
    return (
      <MessageList
        messages={messages}
        canRetry={!isAwaitingReply}
        onRetry={retryMessage}
        onLoadEarlier={query.loadNextPage}
      />
    );
  }

  return (
    <Screen>
      {/* The keyboard covers the tab bar, so the space left for the bar counts toward its height. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-tabBarTop}
        style={styles.container}
      >
        <View style={[styles.inset, { paddingTop }]}>
          <PageTitle
            eyebrow={translate('chat.eyebrow')}
            title={translate('tabs.chat')}
            trailing={clearButton}
          />
        </View>
        <Column isFlexible>{renderMessages()}</Column>
        <Composer
          attachedScan={attachedScan}
          isAwaitingReply={isAwaitingReply}
          onSend={sendMessage}
        />
        <View style={{ height: tabBarTop }} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
