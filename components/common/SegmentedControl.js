import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { RADII, SHADOWS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among a few `options`, each `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  // Segments are equally wide, and wrap when a label needs more.
  const minWidth = `${Math.floor(96 / options.length)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <AppText
              variant="calloutStrong"
              color={isSelected ? 'textPrimary' : 'textMuted'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,

    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.thumbnail,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
