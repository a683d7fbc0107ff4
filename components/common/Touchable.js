import { Pressable, StyleSheet } from 'react-native';
import { SIZES } from '../../utils/theme';

/** The base of every control: a role, a minimum size, and pressed and disabled states. */
export function Touchable({ style, onPress, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // The press event is dropped, so that a handler's optional parameters stay unset.
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
