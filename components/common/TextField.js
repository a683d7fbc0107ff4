import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { TEXT_STYLES } from '../../utils/typography';
import { AppText } from './AppText';
import { Column } from './Flex';

const COUNTER_THRESHOLD = 0.8;
const SELECTION_ALPHA = '55';

/** A text input. With `maxLength`, a counter appears near the limit. */
export function TextField({ label, value, maxLength, style, containerStyle, ...props }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs" style={containerStyle}>
      {value.length >= maxLength * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={value.length < maxLength ? 'textMuted' : 'severe'}
          style={styles.counter}
        >
          {translate('common.characterCount', { length: value.length, maxLength })}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        value={value}
        maxLength={maxLength}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        // Android draws the selection opaque, whereas iOS derives a tint from the caret's colour.
        selectionColor={
          Platform.OS === 'android' ? `${colors.primary}${SELECTION_ALPHA}` : colors.primary
        }
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        keyboardAppearance={scheme}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, style]}
        {...props}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input.
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.textPrimary,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.primary },
  counter: { alignSelf: 'flex-end', marginHorizontal: SPACING.sm },
}));
