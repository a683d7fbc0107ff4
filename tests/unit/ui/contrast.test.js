import { COLORS, TONES } from '../../../utils/theme';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5;

const TONE_FOREGROUNDS = Object.values(TONES).map(({ foreground }) => foreground);
const TONE_TINTS = Object.values(TONES).map(({ tint }) => tint);

const pairAll = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

/** Each `[foreground, background]` of text in the components. */
const TEXT_PAIRS = [
  // Pages, cards and sheets
  ...pairAll(['textPrimary', 'textBody', ...TONE_FOREGROUNDS], ['background', 'surface']),
  // Chips, tinted buttons and the titles of notices
  ...Object.values(TONES).map(({ foreground, tint }) => [foreground, tint]),
  // The messages of notices
  ...pairAll(['textBody'], TONE_TINTS),
  // Filled and destructive buttons, the user's chat messages and the urgent banner
  ...pairAll(['onPrimary'], ['primary', 'severe']),
  // Neutral buttons
  ['textPrimary', 'surfaceMuted'],
  // Toasts
  ['background', 'textPrimary'],
];

const parseHexColor = (color) => color.match(/\w\w/g).map((digits) => parseInt(digits, 16));

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOverWhite(rgbaColor) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

test('the formula gives the known ratio of #767676 on white', () => {
  expect(getContrast(parseHexColor('#767676'), parseHexColor('#FFFFFF'))).toBeCloseTo(4.54, 2);
});

test('both schemes define the same tokens', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});

describe.each(Object.entries(COLORS))('in the %s scheme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has enough contrast', (foreground, background) => {
    const contrast = getContrast(
      parseHexColor(colors[foreground]),
      parseHexColor(colors[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a badge on a white photo has enough contrast', () => {
    const contrast = getContrast(parseHexColor(colors.onPhoto), blendOverWhite(colors.photoScrim));

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
