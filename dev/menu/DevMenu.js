import { useStore } from 'zustand';
import { Button, TextButton } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/Chip';
import { LabeledGroup, PageTitle } from '../../components/common/Titles';
import { ScrollView } from 'react-native';
import { useContentPadding } from '../../hooks/useScreenInsets';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { devSettings } from '../devSettings';
import { seedHistory } from '../sampleData/seedHistory';

function Choice({ label, values, value, onChange }) {
  const options = values.map((option) => ({ value: option, label: String(option ?? 'none') }));
  return (
    <LabeledGroup label={label}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </LabeledGroup>
  );
}

export function DevMenu({ services, fixtureNames, onClose }) {
  const { billing, launcher, notifications } = services;
  const { colors } = useTheme();
  const padding = useContentPadding({});
  const settings = useStore(devSettings);

  function updateSettings(changes) {
    devSettings.setState(changes);
    launcher.refresh();
  }
  const bindSetting = (key) => ({
    value: settings[key],
    onChange: (value) => updateSettings({ [key]: value }),
  });
  const bindBilling = (key) => ({
    value: billing.getState()[key],
    onChange: (value) => billing.setState({ [key]: value }),
  });

  function loadSampleHistory() {
    onClose();
    seedHistory(services);
  }

  function tapNextReminder() {
    onClose();
    notifications.tapNext();
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[padding, { gap: SPACING.lg }]}
    >
      <PageTitle
        eyebrow="Development only"
        title="Dev menu"
        trailing={<TextButton label="Close" onPress={onClose} />}
      />
      <Button label="Load sample history" onPress={loadSampleHistory} />
      {notifications.tapNext && (
        <Button label="Tap the next reminder" variant="tinted" onPress={tapNextReminder} />
      )}
      {fixtureNames.length > 0 && (
        <Choice label="Model fixture" values={fixtureNames} {...bindSetting('fixtureName')} />
      )}
      <Choice
        label="Subscription"
        values={['none', 'active', 'pending', 'expired', 'restorable']}
        {...bindBilling('subscription')}
      />
      <Choice
        label="Purchase result"
        values={['purchased', 'pending']}
        {...bindBilling('purchaseResult')}
      />
      <Choice
        label="Store failure"
        values={[null, 'cancelled', 'unavailable', 'network']}
        {...bindBilling('failureCode')}
      />
      <Choice label="Store delay (ms)" values={[0, 2000, 15000]} {...bindBilling('delayMs')} />
      <Choice
        label="Denied permission"
        values={[null, 'camera', 'library', 'notifications']}
        value={settings.deniedPermissions[0] ?? null}
        onChange={(permission) =>
          updateSettings({ deniedPermissions: permission ? [permission] : [] })
        }
      />
      <Choice
        label="Clock offset (days)"
        values={[0, 1, 3, 7, 14, 30]}
        {...bindSetting('clockOffsetDays')}
      />
      <Choice label="Disk is full" values={[false, true]} {...bindSetting('isDiskFull')} />
      <Choice
        label="Authentication (browser)"
        values={['success', 'failure', 'no_passcode']}
        {...bindSetting('authenticationResult')}
      />
    </ScrollView>
  );
}
