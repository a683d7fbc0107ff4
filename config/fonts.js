import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from '../utils/typography';

export const FONT_ASSETS = {
  // Subset to Latin script with lining numerals. Other scripts fall back to the system font.
  [FONT_FAMILIES.display]: require('../assets/fonts/CormorantGaramond-SemiBold.ttf'),
  [FONT_FAMILIES.regular]: require('../assets/fonts/Figtree-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Figtree-SemiBold.ttf'),
  ...Ionicons.font,
};
