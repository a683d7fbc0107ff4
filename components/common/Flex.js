import { View } from 'react-native';
import { SPACING } from '../../utils/theme';

/** Vertical layout. `gap` is a key of SPACING. */
export function Column({ gap, isFlexible, style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Horizontal layout. `gap` is a key of SPACING. */
export function Row({ gap, align = 'center', justify, isWrapping, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
