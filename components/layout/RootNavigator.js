import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../hooks/useTheme';

// On iOS 26 a swipe anywhere goes back, which would take over a screen's own horizontal drag.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Every route but the disclaimer is listed inside the guard, which also applies to deep links. */
export function RootNavigator() {
  const { appState } = useServices();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasAccepted = useStore(appState.store, (state) => state.disclaimerAcceptedAt !== null);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
  };
  // These screens slide up but are not native modals, which would sit above the app lock.
  const slideUpOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom' };
  const fadeOptions = { animation: isMotionReduced ? 'none' : 'fade' };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={hasAccepted}>
          <Stack.Screen name="(tabs)" options={fadeOptions} />
          <Stack.Screen name="capture" options={{ ...slideUpOptions, gestureEnabled: false }} />
          <Stack.Screen name="camera" options={fadeOptions} />
          <Stack.Screen name="analyzing/[id]" options={fadeOptions} />
          <Stack.Screen name="scan/[id]" />
          <Stack.Screen name="photo/[id]" options={{ ...fadeOptions, ...EDGE_SWIPE_OPTIONS }} />
          <Stack.Screen name="bump/[id]" />
          <Stack.Screen name="compare/[id]" options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="paywall" options={slideUpOptions} />
          <Stack.Screen name="about/[topic]" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!hasAccepted}>
          <Stack.Screen name="disclaimer" options={fadeOptions} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
