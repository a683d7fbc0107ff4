// Each import names one weight: a font package's root would bundle all of them.
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from '../utils/typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: CormorantGaramond_600SemiBold,
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  ...Ionicons.font,
};
