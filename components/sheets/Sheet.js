import { useEffect, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useSheet } from '../../contexts/SheetContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Column, Row } from '../common/Flex';

/**
 * A floating sheet, shown with `useSheet().open`.
 *
 * @param {object} props
 * @param {boolean} [props.isDismissible] False while closing would lose input: only a control in
 *   the sheet closes it then.
 * @param {import('react').ReactNode} [props.list] A virtualized list, in place of `children`.
 * @param {import('react').ReactNode} [props.footer] Stays visible while the content scrolls.
 */
export function Sheet({ title, message, isDismissible = true, list, footer, children }) {
  const styles = useStyles();
  const sheet = useSheet();
  const { headerTop, bottomInset } = useScreenInsets();
  const dismiss = () => (isDismissible ? sheet.close() : Keyboard.dismiss());
  useHardwareBack(dismiss);
  useAnnouncement(title);

  // A sheet can hold content that a lapse of the subscription locks.
  const { isSubscriber } = useEntitlement();
  const [wasSubscriber] = useState(isSubscriber);
  const shouldClose = wasSubscriber && !isSubscriber && isDismissible;
  useEffect(() => {
    if (shouldClose) sheet.close();
  }, [shouldClose, sheet]);

  const heading = (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {!footer && (
          <IconButton
            label={translate('common.close')}
            icon="close"
            color="textMuted"
            onPress={sheet.close}
            style={styles.close}
          />
        )}
      </Row>
      {message && <AppText variant="callout">{message}</AppText>}
    </Column>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(DURATIONS_MS.short)} style={styles.backdrop}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SIZES.floatingInset - bottomInset}
        style={[styles.container, { paddingTop: headerTop }]}
      >
        <Animated.View
          entering={FadeInDown.duration(DURATIONS_MS.short)}
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { marginBottom: bottomInset }]}
        >
          {list ? (
            <>
              <View style={styles.listHeading}>{heading}</View>
              {list}
            </>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {heading}
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

/** Widens ListRows inside a Sheet, so that their content lines up with the title. */
export function SheetRows(props) {
  return <View style={useStyles().rows} {...props} />;
}

const SHEET_PADDING = 20;

const useStyles = createStylesHook((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: SIZES.floatingInset,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: SHEET_PADDING, paddingBottom: SPACING.lg, gap: SPACING.md },
  listHeading: { padding: SHEET_PADDING, paddingBottom: SPACING.sm },
  title: { flex: 1 },
  close: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  rows: { marginHorizontal: -SPACING.md },
  footer: { padding: SHEET_PADDING, paddingTop: SPACING.xs },
}));
