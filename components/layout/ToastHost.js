import { useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useToast, useToastState } from '../../contexts/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { DURATIONS_MS, RADII, SHADOWS, SIZES, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICONS = { success: 'checkmark-circle', info: 'information-circle', error: 'alert-circle' };
const VISIBLE_DURATIONS_MS = { success: 3000, info: 5000, error: 6000 };

export function ToastHost() {
  const styles = useStyles();
  const { toast } = useToastState();
  const { hide } = useToast();
  const { headerBottom } = useScreenInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hide, VISIBLE_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, hide]);

  if (!toast) return null;
  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(DURATIONS_MS.short)}
      role="alert"
      style={[styles.toast, { top: headerBottom + SPACING.sm }]}
    >
      <Icon name={ICONS[toast.kind]} color="background" />
      <AppText variant="calloutStrong" color="background" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SIZES.floatingInset,
    right: SIZES.floatingInset,
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.photo,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
