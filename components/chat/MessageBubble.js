import { ActivityIndicator, View } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { isEmergencyMessage } from '../../domain/emergency';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton, TextButton } from '../common/Button';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ReportSheet } from '../sheets/ReportSheet';
import { EmergencyNotice } from './EmergencyNotice';

export function UserMessage({ message, canRetry, onRetry }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View>
        <View style={[styles.bubble, styles.userBubble]}>
          <AppText color="onPrimary" selectable>
            {message.text}
          </AppText>
        </View>
        {message.status === 'failed' && (
          <Row gap="xs" justify="flex-end" isWrapping>
            <Icon name="alert-circle" size={16} color="severe" />
            <AppText variant="caption" color="severe">
              {translate('chat.notSent')}
            </AppText>
            <TextButton
              label={translate('common.retry')}
              color="severe"
              disabled={!canRetry}
              onPress={onRetry}
            />
          </Row>
        )}
      </View>
      {isEmergencyMessage(message.text) && <EmergencyNotice />}
      {message.status === 'sending' && <ThinkingIndicator />}
    </Column>
  );
}

export function AssistantMessage({ message }) {
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <Row align="flex-end">
      <Column gap="sm" style={[styles.bubble, styles.assistantBubble]}>
        <AppText selectable>{message.text}</AppText>
        <AppText variant="caption">{translate('chat.disclaimer')}</AppText>
      </Column>
      <IconButton
        label={translate('contentReport.action')}
        icon="flag-outline"
        size={16}
        color="textMuted"
        onPress={() => sheet.open(<ReportSheet contentType="chat_message" />)}
      />
    </Row>
  );
}

function ThinkingIndicator() {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(translate('chat.thinking'));
  return (
    <Row gap="sm" style={[styles.bubble, styles.assistantBubble]}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <AppText variant="callout">{translate('chat.thinking')}</AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  userBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  assistantBubble: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
