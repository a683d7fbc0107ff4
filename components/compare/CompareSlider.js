import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SHADOWS, SIZES } from '../../utils/theme';
import { Icon } from '../common/Icon';
import { Photo, PhotoBadge } from '../common/Photo';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;

/** The earlier photo left of a draggable divider, and the later one right of it. */
export function CompareSlider({ before, after }) {
  const styles = useStyles();
  const width = useSharedValue(0);
  const percent = useSharedValue(INITIAL_PERCENT);
  // React learns the position only when a drag ends, for the screen reader's value.
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => percent.set(clamp((x / width.get()) * 100, 0, 100)))
    .onEnd(() => scheduleOnRN(setSettledPercent, Math.round(percent.get())));

  function adjustPosition({ nativeEvent: { actionName } }) {
    const direction = actionName === 'increment' ? 1 : -1;
    const nextPercent = Math.min(
      100,
      Math.max(0, settledPercent + direction * ACCESSIBILITY_STEP_PERCENT),
    );
    percent.set(nextPercent);
    setSettledPercent(nextPercent);
  }

  // The clip moves left and its photo moves right by as much, so no frame needs a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100 - 1) * width.get() }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - percent.get() / 100) * width.get() }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * width.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        // iOS makes a view adjustable only for this prop, and not for role="slider".
        accessibilityRole="adjustable"
        aria-label={translate('compare.sliderLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={translate('compare.sliderValue', { percent: settledPercent })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustPosition}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <Photo uri={after.photoUri} label={translate('compare.afterPhoto')} style={styles.photo} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, clippedPhotoStyle]}>
            <Photo
              uri={before.photoUri}
              label={translate('compare.beforePhoto')}
              style={styles.photo}
            />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="swap-horizontal" color="photoBackground" />
          </View>
        </Animated.View>
        <PhotoBadge label={before.dateLabel} />
        <PhotoBadge label={after.dateLabel} side="right" />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.photo },
  photo: { ...StyleSheet.absoluteFill, borderRadius: 0, pointerEvents: 'none' },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    backgroundColor: colors.onPhoto,
  },
  // The handle sits below the centre, where it does not cover the bump.
  handle: {
    top: '68%',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onPhoto,
    boxShadow: SHADOWS.floating,
  },
}));
