import { getSeverityTrend } from '../../domain/severity';
import { translate } from '../../i18n';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/Button';
import { Card } from '../common/Card';
import { StatusChip } from '../common/Chip';
import { Row } from '../common/Flex';
import { SeverityChart } from './SeverityChart';
import { CHANGE_APPEARANCE } from './changeAppearance';

export function SeverityCard({ points, lockedResultCount, onUnlock }) {
  const trend = getSeverityTrend(points);
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <AppText variant="bodyStrong" role="heading">
          {translate('bump.chartTitle')}
        </AppText>
        {trend && (
          <StatusChip label={translate(`changes.${trend}`)} {...CHANGE_APPEARANCE[trend]} />
        )}
      </Row>
      {points.length > 0 && <SeverityChart points={points} />}
      {points.length === 0 && lockedResultCount === 0 && (
        <AppText variant="callout">{translate('bump.chartEmpty')}</AppText>
      )}
      {lockedResultCount > 0 && (
        <TextButton
          label={translate('bump.unlockResults', { count: lockedResultCount })}
          onPress={onUnlock}
        />
      )}
    </Card>
  );
}
