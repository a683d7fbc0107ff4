import { expect, test } from 'vitest';
import { hasRedFlag } from '../../src/safety/redFlags.js';
import { splitLines } from '../support/splitLines.js';

// All cases are model-labelled.
const FLAGGED = splitLines(`
  The bump under the nail is growing rapidly
  The lump in the beard grew rapidly
  Redness around the wart is spreading
  The redness from the cream spreads
  It doubled in size in a week
  It can cause a high temperature
  The redness is increasing
  Red lines run up the arm
  This is a mole. The border has changed.
  The nodule beside the toenail has enlarged quickly.
  A cyst within the stubble is getting bigger fast.
  It has tripled in size since last month.
  The lump is twice as big as it was three days ago.
  Redness near the cold sore keeps spreading.
  The redness caused by the lotion has spread.
  The area of redness is larger than yesterday.
  A red line extends from the bite toward the elbow.
  The surrounding redness has been getting worse.
  Chills and an elevated temperature can occur.
  Watch for a temperature of 38 or more.
  A flat brown mole. The colour looks different now.
  There is a mole here. Recently it has become darker.
  The spot weeps blood when rubbed.
  It ballooned in size over a few days.
  The bite is swelling rapidly.
  Redness is covering a larger area each day.
  The mole has developed new colors.
  It came up last week and has grown a lot in just 5 days.
  Warmth and redness are moving up the leg.
  A fast-growing nail tumor.
  Redness around the scar is spreading.`);

const NOT_FLAGGED = splitLines(`
  Molluscum spreads easily and may look pink
  Molluscum can spread; redness is mild
  Small pink bumps that can spread to nearby skin
  Scratching can spread the infection and increase redness
  A keloid expands beyond the wound and can look pink
  Mosquito bites swell quickly and itch
  Extra oil lets bacteria on the skin grow quickly
  It kills bacteria fast and limits their growth
  Impetigo spreads easily between children and forms red sores.
  Warts can spread to other fingers and look pink.
  The virus is spread by towels, and the bumps are pink.
  Picking may spread the infection and leave red marks.
  Hives swell fast and fade within hours.
  Yeast in the follicles grows quickly in humid weather.
  Benzoyl peroxide acts fast and stops bacterial growth.
  Nails grow quickly in summer.
  A raised pink scar that extends beyond the original cut.
  Wash towels at a high temperature.
  Heat can increase redness for a short time.
  Mild redness is normal and settles in a week.
  Beard hair grows fast and curls back into the skin.
  Flesh-colored or pink bumps, which may spread if scratched.
  The redness is limited to the bump.
  It should shrink within a week.
  Pat dry, spread a pea-sized amount, and expect slight redness.
  Sudden changes in temperature can trigger flushing.
  A harmless growth that is quick to remove.
  Folliculitis can spread with shaving and causes small red bumps.`);

test.each(FLAGGED)('flags "%s"', (text) => {
  expect(hasRedFlag(text)).toBe(true);
});

test.each(NOT_FLAGGED)('does not flag "%s"', (text) => {
  expect(hasRedFlag(text)).toBe(false);
});
