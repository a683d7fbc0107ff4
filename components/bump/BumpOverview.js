import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { getBumpAdvice } from '../../domain/careWarning';
import { getComparisonAvailability } from '../../domain/comparison';
import { useNow } from '../../hooks/useNow';
import { translate } from '../../i18n';
import { getBumpAreaCaption, getBumpName, joinCaption } from '../../utils/labels';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/Button';
import { ListCard } from '../common/Card';
import { Column } from '../common/Flex';
import { Notice } from '../common/Notice';
import { PageTitle, SectionTitle } from '../common/Titles';
import { DoctorReportRow } from './DoctorReportRow';
import { ReminderRow } from './ReminderRow';
import { SeverityCard } from './SeverityCard';

function describeTracking(bump, now) {
  if (bump.archived) return translate('bump.healed');
  const count = Math.max(0, differenceInCalendarDays(now, bump.firstScanAt));
  return translate('bump.trackedFor', { count });
}

/** Everything on Bump detail above the timeline's rows. */
export function BumpOverview({ overview: { bump, points, lockedResultCount }, onUnlock }) {
  const now = useNow();
  const advice = getBumpAdvice(bump, points, now);
  const availability = getComparisonAvailability({ points, lockedResultCount });
  const canCompare = availability === 'available';
  const compareHint = translate(
    availability === 'locked' ? 'compare.needsUnlock' : 'compare.needsTwoScans',
  );

  return (
    <Column gap="md" style={styles.container}>
      <PageTitle
        eyebrow={joinCaption(getBumpAreaCaption(bump), describeTracking(bump, now))}
        title={getBumpName(bump)}
      />
      {advice && (
        <Notice
          tone="moderate"
          icon="medkit"
          title={translate('bump.advice.title')}
          messages={[translate(`bump.advice.${advice}`)]}
        />
      )}
      <SeverityCard points={points} lockedResultCount={lockedResultCount} onUnlock={onUnlock} />
      <ButtonRow
        buttons={[
          {
            label: translate('bump.addScan'),
            icon: 'camera-outline',
            onPress: () => router.navigate({ pathname: '/capture', params: { bumpId: bump.id } }),
          },
          {
            label: translate('compare.title'),
            icon: 'git-compare-outline',
            variant: 'tinted',
            disabled: !canCompare,
            accessibilityHint: canCompare ? undefined : compareHint,
            onPress: () => router.navigate(`/compare/${bump.id}`),
          },
        ]}
      />
      {!canCompare && (
        <AppText variant="caption" isCentered>
          {compareHint}
        </AppText>
      )}
      <ListCard>
        {!bump.archived && <ReminderRow bump={bump} />}
        <DoctorReportRow bumpId={bump.id} />
      </ListCard>
      <SectionTitle title={translate('bump.timeline')} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.xs } });
