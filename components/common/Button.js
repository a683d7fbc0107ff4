import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  destructive: { background: 'severe', foreground: 'onPrimary' },
  neutral: { background: 'surfaceMuted', foreground: 'textPrimary' },
};

export function Button({ label, icon, variant = 'filled', isLoading, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.rowButton} {...button} />
      ))}
    </View>
  );
}

export function TextButton({ label, color = 'primary', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <AppText variant="calloutStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, color, size = 22, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  rowButton: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
