import Svg, { Circle, Rect } from 'react-native-svg';
import { View } from 'react-native';
import { COLORS } from '../../utils/theme';

const { primary, onPrimary } = COLORS.light;

/** The app icon, which is the same in both schemes. */
export function BrandMark({ size = 64 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={primary} />
        <Circle cx={24} cy={38} r={11} fill={onPrimary} />
        <Circle cx={40} cy={23} r={7} fill={onPrimary} opacity={0.72} />
        <Circle cx={46} cy={40} r={4} fill={onPrimary} opacity={0.48} />
      </Svg>
    </View>
  );
}
