import { View } from 'react-native';
import { createStylesHook, useToneColors } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { RADII, SPACING, TONES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Flex';
import { Touchable } from './Touchable';

/** A tinted, non-interactive label with an optional icon or `leading` element. */
export function StatusChip({ label, tone, icon, leading }) {
  const styles = useStyles();
  const { tint } = useToneColors(tone);
  const color = TONES[tone].foreground;
  return (
    <View style={[styles.status, { backgroundColor: tint }]}>
      {leading ?? (icon && <Icon name={icon} size={14} color={color} />)}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChoiceChip({ label, isSelected, onPress, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.choice, isSelected && styles.selected]}
      {...props}
    >
      <AppText variant="calloutStrong" color={isSelected ? 'onPrimary' : 'textBody'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice among `options`, each `{value, label}`. `children` follow the last chip. */
export function ChipGroup({ label, options, value, onChange, children }) {
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  choice: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
