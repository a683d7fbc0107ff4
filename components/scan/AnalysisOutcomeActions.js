import { router } from 'expo-router';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { usePaywall } from '../../hooks/usePaywall';
import { translate } from '../../i18n';
import { Button, TextButton } from '../common/Button';

/** Failures that sending the same photo again would repeat. */
const PHOTO_FAILURE_REASONS = ['not_skin', 'photo_missing', 'too_large'];

/** The Analyzing screen's buttons once the scan has stopped without a result. */
export function AnalysisOutcomeActions({ scan, phase }) {
  const { scanEditor } = useServices();
  const openPaywall = usePaywall();
  const showScan = () => router.replace(`/scan/${scan.id}`);

  const [retry] = useAction(() => scanEditor.retryAnalysis(scan.id));
  const [saveWithoutAnalysis] = useAction(async () => {
    await scanEditor.skipAnalysis(scan.id);
    showScan();
  });
  const [retake] = useAction(async () => {
    await scanEditor.deleteScan(scan.id);
    // Deleting a bump's only scan deletes the bump, so its details start the next one.
    const { id: bumpId, scanCount, label, bodyArea } = scan.bump;
    const bumpParams = scanCount > 1 ? { bumpId } : { label: label ?? '', bodyArea };
    const params = { ...bumpParams, warningSigns: scan.warningSigns.join() };
    router.replace({ pathname: '/capture', params });
  });

  if (phase === 'over_allowance') {
    return (
      <>
        <Button label={translate('home.goUnlimited')} onPress={openPaywall} />
        <TextButton label={translate('common.done')} onPress={showScan} />
      </>
    );
  }
  if (phase === 'offline' || phase === 'rate_limited') {
    return <Button label={translate('common.done')} onPress={showScan} />;
  }
  const needsNewPhoto = PHOTO_FAILURE_REASONS.includes(scan.failureReason);
  return (
    <>
      {needsNewPhoto ? (
        <Button label={translate('capture.retake')} icon="camera-outline" onPress={retake} />
      ) : (
        <Button label={translate('common.retry')} icon="refresh" onPress={retry} />
      )}
      <TextButton label={translate('capture.saveWithoutAnalysis')} onPress={saveWithoutAnalysis} />
    </>
  );
}
