import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSheet } from '../../contexts/SheetContext';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { DeleteScanSheet } from './DeleteScanSheet';
import { ScanRow } from './ScanRow';

/** A ScanRow as one slice of a card in a virtualized list, with swipe to delete. */
export function ScanListRow({ isFirst, isLast, ...rowProps }) {
  const styles = useStyles();
  const sheet = useSheet();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function confirmDeletion() {
    swipeableRef.current?.close();
    sheet.open(<DeleteScanSheet scanId={rowProps.scan.id} />);
  }

  const renderDeleteAction = () => (
    <View style={styles.deleteAction}>
      <Icon name="trash-outline" size={22} color="onPrimary" />
    </View>
  );

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        // A drag to the right is left to iOS's back gesture.
        dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
        renderRightActions={renderDeleteAction}
        onSwipeableWillOpen={confirmDeletion}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        childrenContainerStyle={styles.surface}
      >
        <ScanRow
          {...rowProps}
          // The end of a swipe must not open the scan.
          ignoresPress={isSwiping}
          accessibilityActions={[{ name: 'delete', label: translate('common.delete') }]}
          onAccessibilityAction={confirmDeletion}
        />
      </Swipeable>
      {!isLast && <View style={styles.separator} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  surface: { backgroundColor: colors.surface },
  separator: {
    height: 1,
    marginLeft: SIZES.thumbnail + SPACING.md * 2,
    backgroundColor: colors.border,
  },
  deleteAction: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.severe,
  },
}));
