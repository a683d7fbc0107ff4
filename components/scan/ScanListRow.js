import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { DeleteScanSheet } from './DeleteScanSheet';
import { ScanRow } from './ScanRow';
import { SwipeToDelete } from './SwipeToDelete';

/** A ScanRow as one slice of a card in a virtualized list, with swipe to delete. */
export const ScanListRow = memo(function ScanListRow({ isFirst, isLast, ...rowProps }) {
  const styles = useStyles();
  const sheet = useSheet();
  const [isSwiping, setIsSwiping] = useState(false);
  const confirmDeletion = () => sheet.open(<DeleteScanSheet scanId={rowProps.scan.id} />);

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <SwipeToDelete
        testID={`swipe-${rowProps.scan.id}`}
        onDelete={confirmDeletion}
        onSwipingChange={setIsSwiping}
      >
        <ScanRow
          {...rowProps}
          // The end of a swipe must not open the scan.
          ignoresPress={isSwiping}
          accessibilityActions={[{ name: 'delete', label: translate('common.delete') }]}
          onAccessibilityAction={confirmDeletion}
        />
      </SwipeToDelete>
      {!isLast && <View style={styles.separator} />}
    </View>
  );
});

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
  separator: {
    height: 1,
    marginLeft: SIZES.thumbnail + SPACING.md * 2,
    backgroundColor: colors.border,
  },
}));
