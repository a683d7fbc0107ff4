import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { translate } from '../../i18n';
import { DURATIONS_MS } from '../../utils/theme';
import { Photo } from '../common/Photo';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: DURATIONS_MS.short };

/** A full-screen photo with pinch, pan and double tap. */
export function ZoomablePhoto({ uri }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  /** Moves the photo, but no further than its enlarged frame still covers the window. */
  function moveBy(deltaX, deltaY) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    translateX.set(clamp(translateX.get() + deltaX, -width * overflow, width * overflow));
    translateY.set(clamp(translateY.get() + deltaY, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = nextScale / scale.get() - 1;
    scale.set(nextScale);
    // Keeps the point between the fingers where it is.
    moveBy(
      (translateX.get() + width / 2 - focalX) * growth,
      (translateY.get() + height / 2 - focalY) * growth,
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, TIMING));
      translateX.set(withTiming(0, TIMING));
      translateY.set(withTiming(0, TIMING));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} collapsable={false}>
        <Animated.View testID="zoomable-photo" style={[StyleSheet.absoluteFill, transformStyle]}>
          <Photo
            uri={uri}
            label={translate('photo.label')}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
});
