import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { usePhaseMessage } from './usePhaseMessage';

/** Why a saved scan has no result, and the action that gets it one. */
export function UnanalyzedStatus({ scan, openPaywall }) {
  const { scanEditor, scanReader } = useServices();
  const { phase, icon, tone, title, messages } = usePhaseMessage(scan);
  useAnnouncement(title);

  const [retry] = useAction(() => scanEditor.retryAnalysis(scan.id));
  const [analyze] = useAction(async () => {
    const { canAnalyze } = await scanReader.getAllowance();
    if (canAnalyze) await retry();
    else openPaywall(retry);
  });

  return (
    <>
      <Notice icon={icon} tone={tone} title={title} messages={messages} />
      {phase === 'failed' && scan.failureReason !== 'photo_missing' && (
        <Button label={translate('capture.analyze')} icon="sparkles" onPress={analyze} />
      )}
      {phase === 'retrying' && (
        <Button label={translate('common.retry')} icon="refresh" onPress={analyze} />
      )}
      {phase === 'over_allowance' && (
        <Button label={translate('home.goUnlimited')} onPress={openPaywall} />
      )}
    </>
  );
}
