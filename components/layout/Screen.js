import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentPadding, useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';

/** The page, with an optional floating `header` and a `footer` pinned above the safe area. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const { statusBarHeight, bottomInset } = useScreenInsets();
  return (
    <View style={styles.page}>
      {header}
      {children}
      <View style={[styles.statusBarBackground, { height: statusBarHeight }]} />
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </View>
  );
}

/** A Screen whose content scrolls, clears the bars and keeps a focused field above the keyboard. */
export function ScrollScreen({ header, footer, hasTabBar, gap = 'md', children }) {
  const styles = useStyles();
  const padding = useContentPadding({
    hasHeader: Boolean(header),
    hasFooter: Boolean(footer),
    hasTabBar,
  });
  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding, { gap: SPACING[gap] }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  statusBarBackground: {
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
