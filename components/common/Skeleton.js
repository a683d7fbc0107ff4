import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../utils/theme';
import { Card } from './Card';
import { Column, Row } from './Flex';

// The delay keeps a skeleton from flashing during a read that takes a few milliseconds.
const ENTERING = FadeIn.delay(DURATIONS_MS.short).duration(DURATIONS_MS.short);

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = RADII.tile }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

function Skeleton({ children }) {
  const styles = useStyles();
  return (
    <Animated.View
      entering={ENTERING}
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.container}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {['60%', '45%', '55%'].map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <Row gap="md">
            <SkeletonBlock width={SIZES.thumbnail} height={SIZES.thumbnail} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={titleWidth} />
              <SkeletonBlock width="30%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} borderRadius={RADII.photo} />
      <SkeletonBlock width="30%" height={10} />
      <SkeletonBlock width="65%" height={30} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.md },
  block: { backgroundColor: colors.surfaceMuted },
  row: { padding: SPACING.md },
}));
