import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../utils/theme';

/** The positions of the floating bars, and the space that content leaves for them. */
export function useScreenInsets() {
  const { top, bottom } = useSafeAreaInsets();
  const headerTop = Math.max(top, SPACING.md) + SPACING.xs;
  const bottomInset = Math.max(bottom, SIZES.floatingInset);
  return {
    statusBarHeight: top,
    headerTop,
    headerBottom: headerTop + SIZES.header,
    bottomInset,
    tabBarTop: bottomInset + SIZES.tabBar,
  };
}

/**
 * Returns the padding of a screen's scrolling content.
 *
 * @param {{hasHeader?: boolean, hasFooter?: boolean, hasTabBar?: boolean}} bars
 */
export function useContentPadding({ hasHeader, hasFooter, hasTabBar }) {
  const { headerTop, headerBottom, bottomInset, tabBarTop } = useScreenInsets();
  const bottomBarHeight = hasTabBar ? tabBarTop : bottomInset;
  return {
    paddingTop: (hasHeader ? headerBottom : headerTop) + SPACING.md,
    paddingBottom: (hasFooter ? 0 : bottomBarHeight) + SPACING.lg,
    paddingHorizontal: SPACING.lg,
  };
}
