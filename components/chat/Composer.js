import { useState } from 'react';
import { useSheet } from '../../contexts/SheetContext';
import { MESSAGE_MAX_LENGTH } from '../../domain/chat';
import { isEmergencyMessage } from '../../domain/emergency';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Flex';
import { TextField } from '../common/TextField';
import { EmergencyNotice } from './EmergencyNotice';
import { AttachScanSheet, AttachedScan } from './ScanAttachment';

/** `onSend(text, onStored)` calls `onStored` once the message is saved, which clears the field. */
export function Composer({ attachedScan, isAwaitingReply, onSend }) {
  const styles = useStyles();
  const sheet = useSheet();
  const [text, setText] = useState('');

  const openScanPicker = () => sheet.open(<AttachScanSheet selectedId={attachedScan?.id} />);

  return (
    <Column gap="sm" style={styles.composer}>
      {/* A message that cannot be sent yet must not delay the notice. */}
      {isAwaitingReply && isEmergencyMessage(text) && <EmergencyNotice role="alert" />}
      {attachedScan && <AttachedScan scan={attachedScan} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          label={translate('chat.attachScan')}
          icon="add"
          color="primary"
          onPress={openScanPicker}
          style={[styles.button, styles.attachButton]}
        />
        <TextField
          label={translate('chat.messageField')}
          placeholder={translate('chat.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MESSAGE_MAX_LENGTH}
          multiline
          style={styles.input}
          containerStyle={styles.inputContainer}
        />
        <IconButton
          label={translate('chat.send')}
          icon="arrow-up"
          color="onPrimary"
          disabled={isAwaitingReply || text.trim() === ''}
          onPress={() => onSend(text, () => setText(''))}
          style={[styles.button, styles.sendButton]}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  inputContainer: { flex: 1 },
  input: { maxHeight: 120, borderRadius: RADII.photo },
  button: { width: SIZES.header, height: SIZES.header, borderRadius: RADII.pill },
  attachButton: { backgroundColor: colors.primaryTint },
  sendButton: { backgroundColor: colors.primary },
}));
