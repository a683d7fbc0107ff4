import { usePaywall } from '../../hooks/usePaywall';
import { translate } from '../../i18n';
import { StateView } from '../common/StateView';

export function LockedScanState() {
  const openPaywall = usePaywall();
  return (
    <StateView
      icon="lock-closed-outline"
      title={translate('states.locked.title')}
      message={translate('states.locked.message')}
      action={{ label: translate('states.locked.action'), onPress: openPaywall }}
    />
  );
}
