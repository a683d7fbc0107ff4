import { useRef } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { formatFullDate } from '../../utils/dateFormat';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Row } from '../common/Flex';
import { ChangeCard } from './ChangeCard';
import { SideBySide } from './SideBySide';

const addFullDate = (point) => ({ ...point, dateLabel: formatFullDate(point.takenAt) });

/**
 * The picture that "Share image" exports. It is drawn behind the screen, and calls
 * `onReady(viewRef)` once both photos are visible.
 */
export function ComparisonImage({ comparison, onReady }) {
  const styles = useStyles();
  const viewRef = useRef(null);
  const settledScanIdsRef = useRef(new Set());

  function handlePhotoSettled(scanId) {
    if (settledScanIdsRef.current.add(scanId).size === 2) onReady(viewRef);
  }

  return (
    // Android can capture only a view that is not collapsed into its parent.
    <View ref={viewRef} collapsable={false} aria-hidden style={styles.image}>
      <Row gap="sm">
        <BrandMark size={28} />
        <AppText variant="heading">{translate('appName')}</AppText>
      </Row>
      <SideBySide
        before={addFullDate(comparison.before)}
        after={addFullDate(comparison.after)}
        onPhotoSettled={handlePhotoSettled}
      />
      <ChangeCard comparison={comparison} />
      <AppText variant="caption" isCentered>
        {translate('compare.imageDisclaimer')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
