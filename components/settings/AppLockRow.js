import { Switch, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { ListRow } from '../common/ListRow';

/** The whole row is the switch, which gives it a full-size touch target. */
export function AppLockRow() {
  const { appLock, appState } = useServices();
  const { colors } = useTheme();
  const isEnabled = useStore(appState.store, (state) => state.isAppLockEnabled);
  const [toggle] = useAction(() => appLock.setEnabled(!isEnabled));
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="finger-print-outline"
      title={translate('lock.setting')}
      subtitle={translate('lock.settingHint')}
      onPress={toggle}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isEnabled}
            thumbColor={colors.onPhoto}
            trackColor={{ false: colors.textMuted, true: colors.primary }}
          />
        </View>
      }
    />
  );
}
