import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeContext } from '../contexts/ThemeContext';
import { TONES } from '../utils/theme';

/** Returns `{scheme, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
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
