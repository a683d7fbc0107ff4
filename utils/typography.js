/** One family per weight. A style sets no `fontWeight`, which would make iOS synthesize one. */
export const FONT_FAMILIES = {
  display: 'CormorantGaramond-SemiBold',
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
};

/** The text scale limit for bars of fixed height, and for display text that is already large. */
export const LIMITED_FONT_SCALE = 1.3;

const display = { fontFamily: FONT_FAMILIES.display, fontVariant: ['lining-nums'] };
const regular = { fontFamily: FONT_FAMILIES.regular };
const semibold = { fontFamily: FONT_FAMILIES.semibold };

export const TEXT_STYLES = {
  display: { ...display, fontSize: 34, lineHeight: 40 },
  title: { ...display, fontSize: 28, lineHeight: 34 },
  heading: { ...display, fontSize: 22, lineHeight: 28 },
  bodyStrong: { ...semibold, fontSize: 16, lineHeight: 22 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  calloutStrong: { ...semibold, fontSize: 15, lineHeight: 20 },
  callout: { ...regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { ...semibold, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    ...semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  tab: { ...semibold, fontSize: 11, lineHeight: 14 },
};
