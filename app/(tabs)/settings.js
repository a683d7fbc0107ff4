import Constants from 'expo-constants';
import { router } from 'expo-router';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { LabeledGroup, PageTitle } from '../../components/common/Titles';
import { ScrollScreen } from '../../components/layout/Screen';
import { AppLockRow } from '../../components/settings/AppLockRow';
import { ExportSheet, ImportSheet } from '../../components/settings/BackupSheet';
import { DeleteAllSheet } from '../../components/settings/DeleteAllSheet';
import { SubscriptionGroup } from '../../components/settings/SubscriptionGroup';
import { useSheet } from '../../contexts/SheetContext';
import { translate } from '../../i18n';

const TOPIC_ICONS = {
  method: 'bulb-outline',
  disclaimer: 'school-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export default function SettingsScreen() {
  const sheet = useSheet();
  return (
    <ScrollScreen hasTabBar gap="xl">
      <PageTitle eyebrow={translate('settings.eyebrow')} title={translate('tabs.settings')} />
      <SubscriptionGroup />
      <LabeledGroup label={translate('settings.data')}>
        <ListCard>
          <AppLockRow />
          <ListRow
            icon="share-outline"
            title={translate('backup.export.title')}
            subtitle={translate('backup.export.hint')}
            onPress={() => sheet.open(<ExportSheet />)}
          />
          <ListRow
            icon="download-outline"
            title={translate('backup.import.title')}
            onPress={() => sheet.open(<ImportSheet />)}
          />
          <ListRow
            icon="trash-outline"
            tone="severe"
            title={translate('deleteAll.action')}
            onPress={() => sheet.open(<DeleteAllSheet />)}
          />
        </ListCard>
      </LabeledGroup>
      <LabeledGroup label={translate('settings.about')}>
        <ListCard>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={translate(`about.${topic}.name`)}
              onPress={() => router.navigate(`/about/${topic}`)}
            />
          ))}
        </ListCard>
      </LabeledGroup>
      <AppText variant="caption" isCentered>
        {translate('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScreen>
  );
}
