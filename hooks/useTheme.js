import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS, TONES } from '../utils/theme';

const THEMES = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns the `{foreground, tint}` colour values of a tone. */
export function useToneColors(tone) {
  const { colors } = useTheme();
  return { foreground: colors[TONES[tone].foreground], tint: colors[TONES[tone].tint] };
}

/** Returns a hook for the styles that `getStyles(colors)` defines, created once per scheme. */
export function createStylesHook(getStyles) {
  const stylesByScheme = {};
  const getSchemeStyles = ({ scheme, colors }) =>
    (stylesByScheme[scheme] ??= StyleSheet.create(getStyles(colors)));

  return function useStyles() {
    return getSchemeStyles(useTheme());
  };
}
