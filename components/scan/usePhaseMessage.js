import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useScanPhase } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatRelativeDateTime } from '../../utils/dateFormat';
import { getErrorCodeMessage } from '../../utils/labels';
import { PHASE_APPEARANCE } from './phaseAppearance';

function describePhase(scan, phase, now) {
  if (phase === 'failed' || phase === 'retrying') {
    const { title, message } = translate(`failures.${scan.failureReason ?? 'skipped'}`);
    return {
      title,
      messages: [message, phase === 'retrying' && translate('phases.retrying.message')],
    };
  }
  const time = scan.nextAttemptAt && formatRelativeDateTime(scan.nextAttemptAt, now);
  return {
    title: translate(`phases.${phase}.title`),
    messages: [translate(`phases.${phase}.message`, { time })],
  };
}

/** Explains a scan without a result, as `{phase, isInProgress, icon, tone, title, messages}`. */
export function usePhaseMessage(scan) {
  const { analysisQueue } = useServices();
  const queueErrorCode = useStore(analysisQueue.store, (state) => state.errorCode);
  const phase = useScanPhase(scan);
  const now = useNow();
  const isInProgress = phase === 'queued' || phase === 'analyzing';

  if (isInProgress && queueErrorCode) {
    return {
      ...PHASE_APPEARANCE.retrying,
      phase: 'retrying',
      isInProgress: false,
      title: translate('phases.stoppedTitle'),
      messages: [getErrorCodeMessage(queueErrorCode)],
    };
  }
  return { ...PHASE_APPEARANCE[phase], ...describePhase(scan, phase, now), phase, isInProgress };
}
