/** Synthetic drawings of one bump over four weeks, on three skin tones. */
export const SAMPLE_PHOTOS = {
  light_week_1: require('../photos/light_week_1.jpg'),
  light_week_2: require('../photos/light_week_2.jpg'),
  light_week_3: require('../photos/light_week_3.jpg'),
  light_week_4: require('../photos/light_week_4.jpg'),
  medium_week_1: require('../photos/medium_week_1.jpg'),
  medium_week_2: require('../photos/medium_week_2.jpg'),
  medium_week_3: require('../photos/medium_week_3.jpg'),
  medium_week_4: require('../photos/medium_week_4.jpg'),
  dark_week_1: require('../photos/dark_week_1.jpg'),
  dark_week_2: require('../photos/dark_week_2.jpg'),
  dark_week_3: require('../photos/dark_week_3.jpg'),
  dark_week_4: require('../photos/dark_week_4.jpg'),
};
