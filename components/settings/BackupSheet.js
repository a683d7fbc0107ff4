import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useToast } from '../../contexts/ToastContext';
import { BACKUP_MAX_BYTES } from '../../domain/backup';
import { useAction } from '../../hooks/useAction';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { getErrorMessage } from '../../utils/labels';
import { RADII } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/Button';
import { Column } from '../common/Flex';
import { Notice } from '../common/Notice';
import { Sheet } from '../sheets/Sheet';

const MAX_GIGABYTES = BACKUP_MAX_BYTES / 1e9;

export function ExportSheet() {
  const { backup } = useServices();
  const sheet = useSheet();
  async function exportBackup(options) {
    await backup.exportBackup(options);
    sheet.close();
  }
  return (
    <TransferSheet catalogKey="backup.export" transfer={exportBackup}>
      <Notice
        icon="eye-outline"
        title={translate('backup.export.noticeTitle')}
        messages={[translate('backup.export.notice')]}
      />
    </TransferSheet>
  );
}

export function ImportSheet() {
  const { backup } = useServices();
  const sheet = useSheet();
  const toast = useToast();
  async function importBackup(options) {
    const counts = await backup.importBackup(options);
    if (!counts) return;
    sheet.close();
    if (counts.scanCount + counts.messageCount === 0) {
      toast.showInfo(translate('backup.import.nothingNew'));
      return;
    }
    const scans = translate('counts.scans', { count: counts.scanCount });
    const messages = translate('counts.messages', { count: counts.messageCount });
    const key = counts.messageCount > 0 ? 'backup.import.done' : 'backup.import.doneWithoutChat';
    toast.showSuccess(translate(key, { scans, messages }));
  }
  return <TransferSheet catalogKey="backup.import" transfer={importBackup} />;
}

/** Runs `transfer({onProgress, signal})` with a progress bar. Closing the sheet cancels it. */
function TransferSheet({ catalogKey, transfer, children }) {
  const sheet = useSheet();
  const [abortController, setAbortController] = useState(null);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);
  useEffect(() => () => abortController?.abort(), [abortController]);

  const [start, isRunning] = useAction(() => {
    const controller = new AbortController();
    setAbortController(controller);
    setProgress(0);
    setError(null);
    return transfer({ onProgress: setProgress, signal: controller.signal });
  }, setError);

  const buttons = [
    { label: translate('common.cancel'), variant: 'neutral', onPress: sheet.close },
    { label: translate(`${catalogKey}.confirm`), isLoading: isRunning, onPress: start },
  ];

  return (
    <Sheet
      title={translate(`${catalogKey}.title`)}
      message={translate(`${catalogKey}.message`)}
      isDismissible={!isRunning}
      footer={<ButtonRow buttons={buttons} />}
    >
      {isRunning && <ProgressBar label={translate(`${catalogKey}.progress`)} progress={progress} />}
      {error && (
        <Notice
          role="alert"
          tone="moderate"
          icon="alert-circle"
          title={translate(`${catalogKey}.failed`)}
          messages={[getErrorMessage(error, { maxGigabytes: MAX_GIGABYTES })]}
        />
      )}
      {!isRunning && !error && children}
    </Sheet>
  );
}

function ProgressBar({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption">{translate('backup.progress', { label, percent })}</AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
