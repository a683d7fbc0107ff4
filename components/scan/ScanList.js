import { FlashList } from '@shopify/flash-list';

const DRAW_DISTANCE = 250;

// Keeping the position would hide a new scan that arrives above the first visible row.
const POSITION_OPTIONS = { disabled: true };

/** The virtualized list of History and Bump detail. */
export function ScanList(props) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      {...props}
    />
  );
}
