import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasRedFlag } from '../../src/safety/redFlags.js';
import safetyCases from '../fixtures/safetyCases.json' with { type: 'json' };
import { splitLines } from '../support/splitLines.js';

// All cases are model-labelled.
const FLAGGED = {
  bleeding: `
    It bled yesterday.
    May bleed if scratched.
    A non-bleeding papule.
    There is dried blood on the surface.
    Bloody discharge is visible.
    A blood-filled blister.
    Oozing blood.
    A haemorrhagic crust.
    Signs of hemorrhage.
    Broken blood vessels, with bleeding.`,
  fever: `
    You may feel feverish.
    Recurring fevers.
    A febrile illness.
    No fever is expected.
    Low-grade FEVER/chills.
    See a doctor if you are running a temperature.
    Seek care if you have a high temperature.
    It can come with a raised temperature.
    A temperature above 38°C needs care.
    Hay fever, or a fever.`,
  'rapid growth': `
    It is rapidly growing.
    It grew rapidly.
    It has grown very fast.
    A fast-growing lump.
    Rapid growth is a concern.
    Growth has been rapid.
    The growth of this bump seems unusually fast.
    A rapidly enlarging nodule.
    Rapid enlargement.
    It is quickly getting bigger.
    It got much larger quickly.
    A sudden increase in size.
    The size has increased rapidly.
    It is increasing rapidly in size.
    It has doubled in size within days.
    It is not growing rapidly.
    It grows, and quickly.
    The lump around the hair is growing quickly.
    The ingrown hair is growing rapidly.
    It did not heal and is rapidly growing.
    If it grows quickly, treat it as urgent.
    Rapidly growing, hair-bearing nodule.
    It is growing at a rapid pace.
    The bump has been growing over the last couple of weeks, quite rapidly.
    A rapidly expanding lesion.
    This has grown noticeably in a short time.
    Rapid increase in the size of the bump.
    The size of the lump is increasing quickly.
    It was growing slowly at first, but now much faster.
    It looks like it is swelling rapidly.`,
  'changing mole': `
    Changing moles need a check.
    A mole that changes color.
    Any change in a mole matters.
    Changes to the size, shape or colour of the mole.
    Mole changes.
    The mole is evolving.
    An evolving naevus.
    The mole has not changed.
    An unchanged mole.
    The mole is getting darker.
    A growing mole.
    This mole looks different from last month.
    This is a mole. It has changed recently.
    The mole, which sits just below the left collarbone, appears to have changed.
    A mole (approx. 5 mm) that has changed.`,
  'spreading redness': `
    Redness has spread to the cheek.
    Redness that spreads.
    The spread of redness is a concern.
    Spread of the redness.
    Redness is not spreading.
    The red area is spreading.
    Spreading erythema.
    The redness is expanding.
    Redness extends beyond the bump.
    The redness seems to be getting bigger.
    A growing area of redness.
    Red streaks run up the arm.
    There is redness. It is spreading.
    The redness, mild at first, now appears to be slowly spreading.
    Picking can cause redness that spreads.
    Redness spreading through the surrounding skin.
    The redness has spread a little under the cream.
    Redness is spreading, it seems.
    Spreading purple discoloration.
    The skin is red and it is spreading.
    Redness can spread with scratching.`,
};

const NOT_FLAGGED = splitLines(`
  Tiny blood vessels are visible near the surface.
  Warm compresses improve blood flow.
  High blood sugar can slow healing.
  Common in people with hay fever.
  A cold sore, also called a fever blister.
  High temperatures and humidity.
  Sweating at a high temperature.
  A blemish that has blended in.
  A slow-growing cyst.
  A soft growth that is common in skin folds.
  It usually heals quickly and does not grow.
  This growth can be removed quickly.
  Hair grows back quickly after shaving.
  Fast-growing hair can curl into the skin.
  Bacteria grow rapidly in sweat.
  Rapid growth of bacteria in the pore.
  Rapid bacterial growth in the pore.
  Yeast can grow quickly in humid weather.
  Skin cells grow too fast and build up.
  It absorbs quickly and lets hair grow freely.
  Helps the hair grow out more quickly.
  Slows the growth of bacteria and works fast.
  Wear overnight to stop bacteria growing.
  Enlarged pores can clog quickly.
  Skin tags grow slowly. A quick visit can confirm it.
  A growth spurt can bring sudden breakouts.
  It appeared suddenly.
  Rapid weight gain.
  Hormonal changes.
  Molecules this small change how oil flows.
  Changing razors often helps, and take care around any mole.
  This is not a mole. Changing your cleanser may help.
  Guacamole will not change your skin.
  The redness should fade in a few days.
  Widespread small bumps with mild redness.
  Spread a thin layer over the red area.
  Spread the gel evenly to calm redness.
  To reduce redness, spread it thinly.
  A light lotion that spreads easily and calms redness.
  Squeezing can spread bacteria and worsen redness.
  Picking spreads germs and causes redness.
  Small red bumps spread across the cheeks.
  Pink bumps that spread through skin contact.
  Extended sun exposure can cause redness.
  Picking causes redness and extends healing time.
  Picking can extend the healing time and add redness.
  There is mild redness. Warts can spread.
  Reduces redness and prevents the spread of bacteria.
  A small red growth.
  Ingrown hair with surrounding redness.
  Redness from hair growing into the skin.
  Mild redness and enlarged pores.
  Redness and a widened pore.
  Mild redness that is not widespread.
  It does not grow after breakfast.
  Molluscum can spread to nearby skin, and picking causes redness.
  Warts grow slowly and can spread quickly.
  Pimples can appear quickly and grow a white head.
  Rapid hormonal changes during growth.
  Swelling usually goes down quickly.
  A blood-red cherry angioma.
  Reduced oil can stop acne spreading.`);

describe.each(Object.entries(FLAGGED))('%s', (kind, lines) => {
  test.each(splitLines(lines))('flags "%s"', (text) => {
    expect(hasRedFlag(text)).toBe(true);
  });
});

test.each(safetyCases.redFlagText.flagged)('flags "%s"', (text) => {
  expect(hasRedFlag(text)).toBe(true);
});

test.each([...safetyCases.redFlagText.notFlagged, ...NOT_FLAGGED])('does not flag "%s"', (text) => {
  expect(hasRedFlag(text)).toBe(false);
});

describe('properties', () => {
  const specifiedTerm = fc.constantFrom(
    'bleeding',
    'rapidly growing',
    'changing mole',
    'fever',
    'spreading redness',
  );
  const harmlessText = fc
    .array(fc.constantFrom(...NOT_FLAGGED), { maxLength: 4 })
    .map((sentences) => sentences.join(' '));

  test('a term is flagged in any letter case', () => {
    fc.assert(
      fc.property(fc.mixedCase(specifiedTerm), (text) => {
        expect(hasRedFlag(text)).toBe(true);
      }),
    );
  });

  test('a term is flagged with any spacing between its words', () => {
    const spacing = fc.string({
      unit: fc.constantFrom(' ', '\t', '\n', '\u00a0', '\u2009', '\u200b', '-', '\u2011', '_', '*'),
    });
    fc.assert(
      fc.property(specifiedTerm, spacing, (term, separator) => {
        expect(hasRedFlag(term.replace(' ', separator))).toBe(true);
      }),
    );
  });

  test('a term is flagged between any harmless sentences', () => {
    fc.assert(
      fc.property(harmlessText, specifiedTerm, harmlessText, (before, term, after) => {
        expect(hasRedFlag(`${before} Signs: ${term}. ${after}`)).toBe(true);
      }),
    );
  });

  test('a two-word term is flagged next to any word that the exceptions use', () => {
    const word = fc.constantFrom(...NOT_FLAGGED.join(' ').match(/\w+/g));
    const term = fc.constantFrom('changing mole', 'spreading redness', 'rapidly growing lump');
    fc.assert(
      fc.property(word, term, word, (before, phrase, after) => {
        expect(hasRedFlag(`${before}, ${phrase}, ${after}`)).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });
});
