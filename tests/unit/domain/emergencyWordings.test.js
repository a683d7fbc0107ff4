import { isEmergencyMessage } from '../../../domain/emergency';

// All cases are model-labelled.
const EMERGENCY_MESSAGES = [
  'my face is swollen after a bee sting',
  'my face is swollen and I feel dizzy',
  'my neck is swelling fast',
  'my throat hurts and is swelling',
  "it's bleeding very heavily",
  'bleeding really badly',
  "there's so much blood",
  'blood keeps coming out',
  'my son is not waking up',
  "she isn't waking up",
  "he's not responding",
  'This is an emergency',
  'I need emergency help',
  'fever of 104',
  "high fever and I'm confused",
  'my baby is limp and has a rash',
  "I got acid in my eye and can't see",
  'my skin is peeling off in sheets',
  'I keep cutting myself with my razor',
  'I want to cut myself with my shaving razor',
  'I drank tea tree oil',
  'a wasp got me and my face is puffing up',
  'ate shrimp and now my face is all swollen',
  "my neck has swollen up and it's getting worse",
  'throat is scratchy and getting tight',
  'the cut is bleeding like crazy',
  'there is blood all over the towel and it keeps going',
  "I can't wake my daughter",
  "my husband won't respond",
  'the baby has gone floppy',
  "please help it's an emergency",
  'her temperature is 40.5',
  'I have a 105 degree fever',
  "he has a fever and isn't making sense",
  'splashed chemical peel into my eyes',
  'big pieces of skin are coming off and my mouth is blistered',
  "I can't get enough air",
  'my kid drank the wart remover',
  'I feel like ending my life',
  'my speech is slurred and my face is drooping',
  'I cut it off and blood is squirting out',
  "the bleeding from my acne won't stop",
  'I swallowed about two ounces of the benzoyl peroxide',
];

const ORDINARY_MESSAGES = [
  'Is the Drunk Elephant moisturizer good for acne?',
  'I drank green tea, does tea tree oil help?',
  "I take blood pressure pills and the acne won't stop",
  'Can heat and a temperature change cause a rash?',
  'I keep cutting myself with my razor when I shave',
  'When I shave I keep cutting myself',
  'My skin is not breathing under this foundation',
  'My acne is unresponsive despite treatment',
  'Is Drunk Elephant serum worth it?',
  'I drank a bottle of water and used my toner',
  'I drank wine last night, can oil cleansing help?',
  "my blood test was fine but the pimples won't stop",
  'Does a temperature drop give you a rash?',
  "my pores aren't breathing with this sunscreen",
  'The wart has been unresponsive so far',
  'My skin is not responding to the cream',
  'My son is not responding to benzoyl peroxide',
  'I want to not wake up with pimples',
  'The pimple on the back of my neck is swelling',
  'Can I use hyaluronic acid in my eye cream?',
  'My skin is peeling after a sunburn',
  'I need an emergency fix for a zit',
  "I'm confused about fever blisters",
  'I see a lot of blood vessels on my nose',
  "It's not bleeding much",
  'my hair is limp and my scalp is oily',
  "I can't see any difference after two weeks",
  'Is this an emergency or can it wait?',
  "I can't wake up early to wash my face",
  'this is not a medical emergency',
  'It is not bleeding badly',
];

test.each(EMERGENCY_MESSAGES)('reports an emergency for %j', (text) => {
  expect(isEmergencyMessage(text)).toBe(true);
});

test.each(ORDINARY_MESSAGES)('reports no emergency for %j', (text) => {
  expect(isEmergencyMessage(text)).toBe(false);
});

test('an ordinary sentence before or after an emergency does not hide it', () => {
  const hiddenMessages = ORDINARY_MESSAGES.flatMap((ordinary) =>
    EMERGENCY_MESSAGES.flatMap((emergency) => [
      `${ordinary}. ${emergency}`,
      `${emergency}. ${ordinary}`,
    ]),
  ).filter((text) => !isEmergencyMessage(text));

  expect(hiddenMessages).toEqual([]);
});
