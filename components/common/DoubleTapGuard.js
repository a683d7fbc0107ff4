import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../../utils/theme';

/**
 * Covers its parent just after mounting, so that the second tap of a double tap does not press a
 * control that has only now appeared under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATIONS_MS.long);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
