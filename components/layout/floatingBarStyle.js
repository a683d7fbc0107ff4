import { RADII, SHADOWS, SIZES } from '../../utils/theme';

/** The pill shape that the header and the tab bar share. */
export function getFloatingBarStyle(colors) {
  return {
    position: 'absolute',
    zIndex: 1,
    left: SIZES.floatingInset,
    right: SIZES.floatingInset,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  };
}
