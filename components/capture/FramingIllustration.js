import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../utils/theme';

const VIEWFINDER_PATH =
  'M116 56V42a12 12 0 0 1 12-12h14M198 30h14a12 12 0 0 1 12 12v14' +
  'M224 112v14a12 12 0 0 1-12 12h-14M142 138h-14a12 12 0 0 1-12-12v-14';

/** A bump centred in a viewfinder. */
export function FramingIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 340 168">
        <G fill={colors.primary}>
          <Circle cx={170} cy={84} r={32} opacity={0.14} />
          <Circle cx={170} cy={84} r={19} opacity={0.3} />
          <Circle cx={170} cy={84} r={8} />
          <Circle cx={292} cy={42} r={22} opacity={0.1} />
          <Circle cx={268} cy={120} r={7} opacity={0.2} />
          <Circle cx={50} cy={122} r={15} opacity={0.12} />
          <Circle cx={72} cy={52} r={5} opacity={0.22} />
        </G>
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 2,
    borderRadius: RADII.photo,
    backgroundColor: colors.primaryTint,
  },
}));
