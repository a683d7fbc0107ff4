import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS } from '../utils/theme';

const THEMES = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export const ThemeContext = createContext(THEMES.light);

/** Follows the system's colour scheme, with one subscription for all components. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
