import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** A decorative icon. `color` is a key of the theme's colours. */
export function Icon({ name, size = 20, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
