import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '../../hooks/useTheme';
import { DURATIONS_MS } from '../../utils/theme';
import { Icon } from '../common/Icon';

const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 10;
const RETURN_TIMING = { duration: DURATIONS_MS.short };

/**
 * Calls `onDelete` after a swipe to the left, and slides back. `onSwipingChange(isSwiping)` brackets
 * the movement. The row never stays open, so it needs far less than gesture-handler's Swipeable,
 * whose setup slows the first rows of a list.
 */
export function SwipeToDelete({ testID, onDelete, onSwipingChange, children }) {
  const styles = useStyles();
  const translateX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  // Only a drag to the left activates, which leaves the rest to scrolling and iOS's back gesture.
  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => translateX.set(clamp(translationX, -ACTION_WIDTH, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -ACTION_WIDTH / 2) scheduleOnRN(onDelete);
      translateX.set(withTiming(0, RETURN_TIMING, () => scheduleOnRN(onSwipingChange, false)));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={rowStyle}>
        {children}
        <View style={styles.action}>
          <Icon name="trash-outline" size={22} color="onPrimary" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Beyond the row's right edge, where the list slice clips it until the row moves.
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.severe,
  },
}));
