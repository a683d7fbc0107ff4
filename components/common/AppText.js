import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { LIMITED_FONT_SCALE, TEXT_STYLES } from '../../utils/typography';

const LARGE_VARIANTS = ['display', 'title'];
const DEFAULT_COLORS = {
  body: 'textBody',
  callout: 'textMuted',
  caption: 'textMuted',
  eyebrow: 'primary',
};

/** `variant` is a key of TEXT_STYLES, and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color, isCentered, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
