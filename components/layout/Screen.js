import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentPadding, useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { SIZES, SPACING } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../common/AppText';
import { DoubleTapGuard } from '../common/DoubleTapGuard';

/** The page, with an optional floating `header` and a `footer` pinned above the safe area. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const { statusBarHeight, headerTop, bottomInset } = useScreenInsets();
  // Scrolled content disappears behind the status bar, or behind the middle of the header.
  const maskHeight = header ? headerTop + SIZES.header / 2 : statusBarHeight;
  return (
    <View style={styles.page}>
      {header}
      {children}
      <View style={[styles.topMask, { height: maskHeight }]} />
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      <DoubleTapGuard />
    </View>
  );
}

/**
 * A Screen whose content scrolls, clears the bars and keeps a focused field above the keyboard.
 * It scrolls to the top when `scrollResetKey` changes to a truthy value.
 */
export function ScrollScreen({ header, footer, hasTabBar, gap = 'md', scrollResetKey, children }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (scrollResetKey) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [scrollResetKey]);

  const padding = useContentPadding({
    hasHeader: Boolean(header),
    hasFooter: Boolean(footer),
    hasTabBar,
  });
  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding, { gap: SPACING[gap] }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

/** A line of small print in a footer. Its growth is limited, as the footer does not scroll. */
export function FooterCaption(props) {
  return (
    <AppText
      variant="caption"
      isCentered
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      testID="footer-caption"
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  topMask: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
