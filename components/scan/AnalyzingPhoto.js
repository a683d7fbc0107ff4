import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { Photo } from '../common/Photo';

const SWEEP_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: '-64%' }] },
    to: { transform: [{ translateY: '75%' }] },
  },
  animationDuration: '2s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** The photo under a looping light sweep. */
export function AnalyzingPhoto({ uri }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Photo uri={uri} label={translate('photo.label')} style={styles.photo}>
      {!isMotionReduced && (
        <Animated.View style={[StyleSheet.absoluteFill, SWEEP_ANIMATION]}>
          <View style={StyleSheet.absoluteFill} aria-hidden>
            <Svg width="100%" height="100%">
              <Defs>
                <LinearGradient id="sweep" x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0.25" stopColor={colors.onPhoto} stopOpacity={0} />
                  <Stop offset="0.6" stopColor={colors.onPhoto} stopOpacity={0.5} />
                  <Stop offset="0.64" stopColor={colors.onPhoto} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill="url(#sweep)" />
            </Svg>
          </View>
        </Animated.View>
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1 } });
