import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { FREE_SCANS_PER_WEEK } from '../../domain/allowance';
import { useAllowance } from '../../hooks/useScans';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';

export function AllowanceCard({ onUpgrade }) {
  const styles = useStyles();
  const { data: allowance } = useAllowance();
  const { appState } = useServices();
  // The last successful check found a subscription, but it is over 72 hours old.
  const isUnverified = useStore(appState.store, (state) => state.isSubscriber);
  if (!allowance) return null;
  const count = allowance.remainingScanCount;
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {Array.from({ length: FREE_SCANS_PER_WEEK }, (_, index) => (
          <View key={index} style={[styles.segment, index < count && styles.remainingSegment]} />
        ))}
      </Row>
      <Row isWrapping style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="calloutStrong">{translate('home.scansLeft', { count })}</AppText>
          <AppText variant="caption">
            {translate(isUnverified ? 'home.unverifiedSubscription' : 'home.allowanceReset')}
          </AppText>
        </Column>
        <TextButton label={translate('home.goUnlimited')} onPress={onUpgrade} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  content: { flex: 1, columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  segment: { width: 10, height: 24, borderRadius: RADII.pill, backgroundColor: colors.border },
  remainingSegment: { backgroundColor: colors.primary },
}));
