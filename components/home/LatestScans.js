import { router } from 'expo-router';
import { useNow } from '../../hooks/useNow';
import { useLatestScans } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatRelativeDate } from '../../utils/dateFormat';
import { getBumpName, getScanTitle, joinCaption } from '../../utils/labels';
import { TextButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { QueryFallback } from '../common/QueryFallback';
import { StateView } from '../common/StateView';
import { SectionTitle } from '../common/Titles';
import { ScanRow } from '../scan/ScanRow';

export function LatestScans({ openPaywall }) {
  const query = useLatestScans();
  const now = useNow();
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <StateView
        icon="scan-outline"
        title={translate('home.empty.title')}
        message={translate('home.empty.message')}
        action={{
          label: translate('home.empty.action'),
          variant: 'tinted',
          onPress: () => router.navigate('/capture'),
        }}
      />
    );
  }
  return (
    <Column gap="xs">
      <SectionTitle
        title={translate('home.latestScans')}
        trailing={
          <TextButton
            label={translate('home.seeAll')}
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <Column gap="md">
        {query.data.map((scan) => (
          <Card key={scan.id} isPadded={false}>
            <ScanRow
              scan={scan}
              title={getScanTitle(scan)}
              subtitle={joinCaption(getBumpName(scan.bump), formatRelativeDate(scan.takenAt, now))}
              openPaywall={openPaywall}
            />
          </Card>
        ))}
      </Column>
    </Column>
  );
}
