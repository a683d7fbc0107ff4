import { router } from 'expo-router';
import { useServices } from '../../contexts/ServicesContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNow } from '../../hooks/useNow';
import { translate } from '../../i18n';
import { formatShortDate } from '../../utils/dateFormat';
import { getBumpName } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/Titles';

const MAX_ROW_COUNT = 5;

/** The bumps whose reminder has come due, longest overdue first. */
export function DueBumps() {
  const { reminders } = useServices();
  const now = useNow();
  const { data: bumps = [] } = useLocalQuery(['dueBumps'], reminders.listDueBumps);
  if (bumps.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle title={translate('home.dueTitle')} />
      <ListCard>
        {bumps.slice(0, MAX_ROW_COUNT).map((bump) => (
          <ListRow
            key={bump.id}
            icon="notifications-outline"
            title={getBumpName(bump)}
            subtitle={translate('bump.lastScan', { date: formatShortDate(bump.lastScanAt, now) })}
            onPress={() => router.navigate(`/bump/${bump.id}`)}
          />
        ))}
      </ListCard>
      {bumps.length > MAX_ROW_COUNT && (
        <AppText variant="caption" isCentered>
          {translate('home.moreDue', { count: bumps.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </Column>
  );
}
