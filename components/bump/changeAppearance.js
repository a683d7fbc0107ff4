/** The icon and tone of each severity change. */
export const CHANGE_APPEARANCE = {
  improved: { icon: 'trending-down', tone: 'mild' },
  same: { icon: 'remove', tone: 'neutral' },
  worse: { icon: 'trending-up', tone: 'severe' },
};
