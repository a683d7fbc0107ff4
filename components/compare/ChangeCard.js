import { StyleSheet } from 'react-native';
import { translate } from '../../i18n';
import { SPACING, TONES } from '../../utils/theme';
import { CHANGE_APPEARANCE } from '../bump/changeAppearance';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { SeverityChip } from '../scan/SeverityChip';

export function ChangeCard({ comparison: { before, after, dayCount, change } }) {
  return (
    <Card style={styles.card}>
      <AppText variant="eyebrow" isCentered>
        {translate('compare.daysApart', { count: dayCount })}
      </AppText>
      <AppText variant="title" color={TONES[CHANGE_APPEARANCE[change].tone].foreground} isCentered>
        {translate(`changes.${change}`)}
      </AppText>
      <Row gap="md" justify="center" isWrapping>
        <SeverityChip severity={before.severity} />
        <Icon name="arrow-forward" size={16} color="textBody" />
        <SeverityChip severity={after.severity} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
