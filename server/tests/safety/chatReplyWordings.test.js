import { expect, test } from 'vitest';
import { removeRecommendations } from '../../src/safety/removeRecommendations.js';
import { splitLines } from '../support/splitLines.js';

// All cases are model-labelled. A line is a reply, or "user text | reply".
const REMOVED = splitLines(`
  Cetaphil's cleanser is gentle.
  Differin's effect is strong.
  CeraVe's cleanser is a good pick.
  If it does not improve, try tretinoin at night.
  Do not squeeze it, and apply clindamycin twice daily.
  Don't worry, tretinoin will fix it.
  Use tretinoin, which can cause dryness.
  For poison ivy, take 40 mg of prednisone daily.
  Take 100 mg of doxycycline urgently.
  What helps stretch marks? | Tret is popular for them.
  What is the healing process? | RoC has a gentle cream.
  Is tretinoin any good? | Start tretinoin 0.05% every night.
  Never pick at it and use mupirocin instead.
  If that doesn't help you could add adapalene.
  It is not serious; a short course of doxycycline clears it.
  Avoid scrubs and switch to tazarotene.
  You can't go wrong with Epiduo.
  Don't forget to apply your hydrocortisone.
  Stop scratching and dab on some triamcinolone.
  This is not an emergency, so take 20 mg of prednisone.
  For poison oak, clobetasol works best.
  For an emergency fix, try a Mighty Patch.
  Use clindamycin and see a doctor if it persists.
  No need to see a doctor, antibiotics will clear it.
  Spironolactone is great for hormonal acne but can cause dizziness.
  Aquaphor's ointment seals it.
  Should I try accutane? | Yes, Accutane is a great option for you.
  I have some doxycycline left. | Go ahead and take the doxycycline.
  What about differin? | I would recommend Differin for this.
  Is tretinoin good? | You should definitely give tretinoin a try.
  I have clindamycin. | Apply a thin layer of clindamycin twice a day.
  Can I use hydrocortisone? | Hydrocortisone twice a day should do it.
  Take 40 mg of prednisone; it is not a medical emergency.
  Take 100 mg of doxycycline from your doctor right away.`);

const KEPT = splitLines(`
  Antibiotics do not work on warts.
  Steroid creams can thin the skin.
  I use CeraVe. | CeraVe's cleanser is a gentle type.
  Is Cetaphil's cleanser mild? | Cetaphil cleansers are mild.
  Antibiotics won't cure a virus.
  Long-term steroid use can damage the skin.
  Do not use leftover antibiotics.
  Avoid tretinoin, adapalene and tazarotene until the skin heals.
  Steroid creams, such as hydrocortisone, can make a fungal rash worse.
  Isotretinoin has serious side effects.
  Most boils don't need antibiotics.
  You may need antibiotics, so see a doctor today.
  Ask a pharmacist whether hydrocortisone is suitable.
  A dermatologist may suggest tretinoin.
  Never share antibiotics or take someone else's.
  If your child swallowed two tablets, call poison control now.
  Overusing antibiotics leads to resistance.
  Don't stop your antibiotics early.
  Hydrocortisone should not be used on broken skin.
  I use tretinoin. | Use a moisturizer after your tretinoin.
  I use tretinoin. | When you start tretinoin, peeling is common.
  I take doxycycline. | Keep taking doxycycline as prescribed.
  What is adapalene? | Adapalene is a retinoid that speeds up cell turnover.
  I am on accutane. | Wear sunscreen daily, because Accutane makes skin burn easily.
  See a doctor to start antibiotics.
  See a doctor today, as you may need to take antibiotics.
  Talk to a doctor about whether it's worth trying tretinoin.
  I recommend seeing a dermatologist who prescribes isotretinoin.
  Don't assume antibiotics will fix it, and see a doctor.`);

function parseCase(line) {
  const [reply, userText = 'What helps?'] = line.split(' | ').reverse();
  return { reply, userText };
}

test.each(REMOVED)('removes "%s"', (text) => {
  const { reply, userText } = parseCase(text);

  expect(removeRecommendations(reply, userText)).toBe('');
});

test.each(KEPT)('keeps "%s"', (text) => {
  const { reply, userText } = parseCase(text);

  expect(removeRecommendations(reply, userText)).toBe(reply);
});
