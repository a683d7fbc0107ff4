/** Colours over a photo, which are the same in both schemes. */
const PHOTO_COLORS = {
  onPhoto: '#FFFFFF',
  photoBackground: '#171312',
  photoScrim: 'rgba(23, 19, 18, 0.72)',
  backdrop: 'rgba(23, 19, 18, 0.45)',
};

export const COLORS = {
  light: {
    background: '#FAF6F2',
    surface: '#FFFFFF',
    surfaceMuted: '#F2EBE5',
    border: '#E7DED7',
    textPrimary: '#1E1917',
    textBody: '#403835',
    textMuted: '#6B615C',
    primary: '#7F4A58',
    onPrimary: '#FFFFFF',
    primaryTint: '#F5E9EA',
    mild: '#286B47',
    mildTint: '#E6F0E8',
    moderate: '#8A5200',
    moderateTint: '#F8EDDB',
    severe: '#B3261A',
    severeTint: '#FBE9E6',
    info: '#2B5A9B',
    infoTint: '#E8EDF5',
    ...PHOTO_COLORS,
  },
  dark: {
    background: '#171312',
    surface: '#231D1B',
    surfaceMuted: '#2E2724',
    border: '#3B322F',
    textPrimary: '#F6F0EB',
    textBody: '#DDD3CC',
    textMuted: '#ABA099',
    primary: '#E2AEB9',
    onPrimary: '#2A151B',
    primaryTint: '#38272B',
    mild: '#8FD0A8',
    mildTint: '#1E3027',
    moderate: '#EDBB6E',
    moderateTint: '#382B17',
    severe: '#FF9D90',
    severeTint: '#3F201C',
    info: '#9FC0F0',
    infoTint: '#1F2A3A',
    ...PHOTO_COLORS,
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

/** A tone names a foreground colour and the tint behind it. */
export const TONES = {
  primary: { foreground: 'primary', tint: 'primaryTint' },
  neutral: { foreground: 'textMuted', tint: 'surfaceMuted' },
  info: { foreground: 'info', tint: 'infoTint' },
  mild: { foreground: 'mild', tint: 'mildTint' },
  moderate: { foreground: 'moderate', tint: 'moderateTint' },
  severe: { foreground: 'severe', tint: 'severeTint' },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  tile: 10,
  thumbnail: 12,
  button: 14,
  card: 16,
  photo: 24,
  sheet: 28,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  button: 52,
  row: 52,
  header: 48,
  tabBar: 62,
  floatingInset: 12,
  iconTile: 34,
  thumbnail: 56,
};

export const SHADOWS = {
  card: '0 2px 8px rgba(61, 40, 30, 0.05)',
  floating: '0 4px 16px rgba(61, 40, 30, 0.12)',
};

export const DURATIONS_MS = { short: 200, long: 320 };
