import { router } from 'expo-router';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useRecordCounts } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { StateView } from '../common/StateView';

export function HistoryEmptyState({ severity, onClearFilter }) {
  const { isSubscriber } = useEntitlement();
  const { data: counts } = useRecordCounts();
  if (severity && counts?.scanCount !== 0) {
    return (
      <StateView
        icon="funnel-outline"
        title={translate(`history.noMatches.titles.${severity}`)}
        message={translate(
          isSubscriber ? 'history.noMatches.message' : 'history.noMatches.freeMessage',
        )}
        action={{
          label: translate('history.noMatches.action'),
          variant: 'tinted',
          onPress: onClearFilter,
        }}
      />
    );
  }
  return (
    <StateView
      icon="time-outline"
      title={translate('history.empty.title')}
      message={translate('history.empty.message')}
      action={{
        label: translate('home.newScan'),
        icon: 'camera-outline',
        onPress: () => router.navigate('/capture'),
      }}
    />
  );
}
